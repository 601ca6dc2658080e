import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteOpenOptions } from 'expo-sqlite';
import type { Sqlite } from '../storage';

const OPEN_OPTIONS: SQLiteOpenOptions = {
  // The default also finalizes FTS5's internal statements, which crashes the app on close.
  finalizeUnusedStatementsBeforeClosing: false,
  // By default, an account that is reopened while it closes would share its connection and transaction.
  useNewConnection: true,
};
const BUSY_TIMEOUT_MS = 5000;

export const nativeSqlite: Sqlite = {
  async openDatabase(name) {
    const database = await openDatabaseAsync(name, OPEN_OPTIONS);
    try {
      await database.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}; PRAGMA journal_mode = WAL`);
    } catch (error) {
      await database.closeAsync();
      throw error;
    }
    return {
      runScript: (sql) => database.execAsync(sql),
      runStatement: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
      selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  async deleteDatabase(name) {
    // deleteDatabaseAsync throws for a missing file and leaves the write-ahead log of a killed app behind.
    // Opening creates the file, and closing removes the log.
    const connection = await nativeSqlite.openDatabase(name);
    await connection.close();
    await deleteDatabaseAsync(name);
  },
};
