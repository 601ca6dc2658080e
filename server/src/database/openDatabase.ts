import { CamelCasePlugin, Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { StartupError } from '../errors';
import * as accounts from './migrations/001Accounts';
import * as recordsAndMedia from './migrations/002RecordsAndMedia';
import * as teams from './migrations/003Teams';
import type { Database, Tables } from './tables';

/** Applied in the order of their names. A released migration never changes. */
const MIGRATIONS = { '001Accounts': accounts, '002RecordsAndMedia': recordsAndMedia, '003Teams': teams };

const CONNECTION_TIMEOUT_MS = 10_000;

/** Connects to `databaseUrl` and applies pending migrations. Throws a StartupError if it is unreachable. */
export async function openDatabase(databaseUrl: string): Promise<Database> {
  const pool = await connectPool(databaseUrl);
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  return database;
}

export async function connectPool(databaseUrl: string): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: createTypeParsers(),
  });
  // A lost connection rejects its own query and leaves the pool. Without these listeners it would also end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  await pool.query('SELECT 1').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(`Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}`);
  });
  return pool;
}

/** Reads columns in the API's formats: dates and timestamps as ISO 8601 strings, bigint as a number. */
function createTypeParsers(): pg.CustomTypesConfig {
  const { DATE, TIMESTAMPTZ, INT8 } = pg.types.builtins;
  const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);
  const parsers = new pg.TypeOverrides();
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(TIMESTAMPTZ, (value: string) => parseTimestamp(value).toISOString());
  parsers.setTypeParser(INT8, Number);
  return parsers;
}
