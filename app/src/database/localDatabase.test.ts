import { describe, expect, it, vi } from 'vitest';
import { openNodeConnection } from '../testing/nodeStorage';
import { openLocalDatabase } from './localDatabase';
import { migrateDatabase } from './migrateDatabase';
import { getSyncMetadata } from './syncMetadata';

const openDatabase = () => openLocalDatabase(openNodeConnection(':memory:'));
const writeCursor = (transaction) => transaction.runStatement('UPDATE sync_metadata SET cursor = 7');

async function writeCursorAndFail(transaction) {
  await writeCursor(transaction);
  throw new Error('The disk is full');
}

describe('runTransaction', () => {
  it('rejects with storage_failed when the operation fails', async () => {
    const database = await openDatabase();

    await expect(database.runTransaction(writeCursorAndFail)).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });

  it('hides the writes of a failing transaction from a concurrent read', async () => {
    const database = await openDatabase();

    const [, read] = await Promise.allSettled([
      database.runTransaction(writeCursorAndFail),
      getSyncMetadata(database),
    ]);

    expect(read.value.cursor).toBe(0);
  });

  it('reports only the tables in which rows changed', async () => {
    const database = await openDatabase();
    const listener = vi.fn();
    database.addChangeListener(listener);

    await database.runTransaction(async (transaction) => {
      await writeCursor(transaction);
      await transaction.runStatement('DELETE FROM cases');
    });

    expect(listener).toHaveBeenCalledExactlyOnceWith(['sync_metadata']);
  });
});

describe('migrateDatabase', () => {
  it('applies only the migrations that are new, and keeps the rows', async () => {
    const connection = openNodeConnection(':memory:');
    const firstMigration = 'CREATE TABLE samples (value); INSERT INTO samples VALUES (1);';
    await migrateDatabase(connection, [firstMigration]);

    await migrateDatabase(connection, [firstMigration, 'ALTER TABLE samples ADD unit;']);

    expect(await connection.selectRows('SELECT * FROM samples', [])).toEqual([{ value: 1, unit: null }]);
  });
});
