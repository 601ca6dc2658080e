import type { SqliteConnection } from '../device/storage';
import { SYNC_MIGRATION } from './migrations/001Sync';
import { CASES_MIGRATION } from './migrations/002Cases';
import { CHATS_MIGRATION } from './migrations/003Chats';
import { NOTES_MIGRATION } from './migrations/004Notes';
import { TEAMS_MIGRATION } from './migrations/005Teams';
import { CHECKLIST_RUNS_MIGRATION } from './migrations/006ChecklistRuns';

/** `user_version` counts the applied migrations. Append only: a released migration never changes. */
const MIGRATIONS = [
  SYNC_MIGRATION,
  CASES_MIGRATION,
  CHATS_MIGRATION,
  NOTES_MIGRATION,
  TEAMS_MIGRATION,
  CHECKLIST_RUNS_MIGRATION,
];

/** Applies the pending migrations in one transaction. On failure it closes `connection`, which rolls back. */
export async function migrateDatabase(connection: SqliteConnection, migrations = MIGRATIONS): Promise<void> {
  try {
    // A page cache of up to 32 MB holds the indexes that a large sync or import rewrites. The default is 2 MB.
    await connection.runScript('PRAGMA foreign_keys = ON; PRAGMA cache_size = -32768');
    const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version', []);
    const pendingMigrations = migrations.slice(row?.user_version);
    if (pendingMigrations.length === 0) return;
    await connection.runScript(
      `BEGIN; ${pendingMigrations.join('\n')} PRAGMA user_version = ${migrations.length}; COMMIT`,
    );
  } catch (error) {
    await connection.close();
    throw error;
  }
}
