import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../storage';

export const nativeSqlite: Sqlite = {
  async openDatabase(name) {
    // The default also finalizes FTS5's internal statements, which crashes the app on close.
    const database = await openDatabaseAsync(name, { finalizeUnusedStatementsBeforeClosing: false });
    await database.execAsync('PRAGMA journal_mode = WAL');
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
