import { randomBytes } from 'node:crypto';
import { connectPool } from '@primed/server/database/openDatabase';
import pg from 'pg';
import { DATABASE_URL } from './environment';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates the database that DATABASE_URL names, unless it exists. */
export async function createDevelopmentDatabase(): Promise<void> {
  const name = decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1));
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await createDatabase(name);
}

/** Creates an empty database on the server of DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `primed_test_${randomBytes(8).toString('hex')}`;
  await createDatabase(name);
  return {
    url: getDatabaseUrl(name),
    async drop() {
      await runMaintenanceQuery(`DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}

async function createDatabase(name: string): Promise<void> {
  // A cluster that was initialized under the C locale defaults to SQL_ASCII.
  await runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`,
  );
}

function getDatabaseUrl(name: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runMaintenanceQuery(text: string, values: string[] = []): Promise<pg.QueryResult> {
  const pool = await connectPool(getDatabaseUrl('postgres'));
  try {
    return await pool.query(text, values);
  } finally {
    await pool.end();
  }
}
