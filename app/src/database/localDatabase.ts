import type { SqliteConnection, SqlValue } from '../device/storage';
import { AppError } from '../services/appError';
import { createTaskQueue } from '../services/taskQueue';
import { migrateDatabase } from './migrateDatabase';

export interface Page {
  limit: number;
  offset: number;
}

export interface Reader {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  /** The phone's clock at the start of the transaction, in milliseconds since the Unix epoch. */
  startTime: number;
  /** Runs one INSERT, UPDATE or DELETE statement and returns the number of rows that it changed. */
  runStatement(sql: string, parameters?: SqlValue[]): Promise<number>;
}

type ChangeListener = (tableNames: string[]) => void;

export interface LocalDatabase extends Reader {
  /** `operation` must query through its `transaction`: a call on the database would wait for it forever. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /**
   * Calls `listener` after each commit with the tables that its statements named and changed. Tables that
   * only a trigger or a cascade changed are not included. Returns a function that removes the listener.
   */
  addChangeListener(listener: ChangeListener): () => void;
  close(): Promise<void>;
}

const TARGET_TABLE_PATTERN = /\b(?:INTO|UPDATE|DELETE FROM)\s+(\w+)/;

/** Migrates `connection` and serializes all access to it, so no query runs inside another's transaction. */
export async function openLocalDatabase(
  connection: SqliteConnection,
  getTime: () => number = Date.now,
): Promise<LocalDatabase> {
  await migrateDatabase(connection);
  const enqueueTask = createTaskQueue();
  const listeners = new Set<ChangeListener>();

  function createTransaction(changedTables: Set<string>): Transaction {
    return {
      startTime: getTime(),
      selectRows: (sql, parameters = []) => connection.selectRows(sql, parameters),
      async runStatement(sql, parameters = []) {
        const rowCount = await connection.runStatement(sql, parameters);
        const tableName = TARGET_TABLE_PATTERN.exec(sql)?.[1];
        if (rowCount > 0 && tableName) changedTables.add(tableName);
        return rowCount;
      },
    };
  }

  async function commitOrRollBack<Result>(operation: () => Promise<Result>): Promise<Result> {
    try {
      await connection.runScript('BEGIN IMMEDIATE');
      const result = await operation();
      await connection.runScript('COMMIT');
      return result;
    } catch (cause) {
      // ROLLBACK fails if SQLite has already rolled back, as it does when the disk is full.
      await connection.runScript('ROLLBACK').catch(() => {});
      throw cause instanceof AppError
        ? cause
        : new AppError('storage_failed', `Transaction failed: ${cause}`, { cause });
    }
  }

  return {
    selectRows: (sql, parameters = []) => enqueueTask(() => connection.selectRows(sql, parameters)),

    async runTransaction(operation) {
      const changedTables = new Set<string>();
      const result = await enqueueTask(() =>
        commitOrRollBack(() => operation(createTransaction(changedTables))),
      );
      if (changedTables.size > 0) listeners.forEach((listener) => listener([...changedTables]));
      return result;
    },

    addChangeListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    close: () => enqueueTask(() => connection.close()),
  };
}

/** Returns the number of rows of `source`, which is the SQL that follows FROM. */
export async function countRows(reader: Reader, source: string, parameters?: SqlValue[]): Promise<number> {
  const [row] = await reader.selectRows<{ rowCount: number }>(
    `SELECT count(*) AS rowCount FROM ${source}`,
    parameters,
  );
  return row?.rowCount ?? 0;
}
