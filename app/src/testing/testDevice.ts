import type { RecordData, RecordType, SessionResponse } from '@primed/domain';
import { openLocalDatabase } from '../database/localDatabase';
import { initializeProfile } from '../database/profile';
import { deleteRecords, findRecord, saveRecords, selectRecords } from '../database/records';
import { createApiClient } from '../services/apiClient';
import { createFileStore } from '../services/fileStore';
import { recordSync } from '../sync/recordSync';
import { createNodeStorage } from './nodeStorage';

/**
 * Opens the app's own database, API client and file store for `session`, without the scheduler:
 * nothing syncs until the test calls `runSync`.
 */
export async function openTestDevice(
  apiUrl: string,
  { token, user }: SessionResponse,
  { storage = createNodeStorage(), getTime = Date.now } = {},
) {
  const database = await openLocalDatabase(await storage.sqlite.openDatabase('test.db'), getTime);
  await database.runTransaction((transaction) => initializeProfile(transaction, user));
  const { signal } = new AbortController();
  const api = createApiClient({ baseUrl: apiUrl, token, signal });
  const files = createFileStore({
    directory: 'files',
    database,
    fileSystem: storage.fileSystem,
    api,
    signal,
  });
  return {
    userId: user.id,
    database,
    api,
    files,
    signal,
    storage,
    runSync: (task = recordSync, reportProgress = (_fraction: number | null) => {}) =>
      task.run({ database, api, files }, reportProgress),
    saveRecord: (type: RecordType, id: string, data: RecordData) =>
      database.runTransaction((transaction) => saveRecords(transaction, type, [{ id, data }])),
    deleteRecord: (type: RecordType, id: string) =>
      database.runTransaction((transaction) => deleteRecords(transaction, type, [id])),
    findRecord: <Type extends RecordType>(type: Type, id: string) => findRecord(database, type, id),
    listRecords: <Type extends RecordType>(type: Type) => selectRecords(database, type, 'ORDER BY id'),
    async close() {
      await database.close();
      storage.deleteAll();
    },
  };
}
