import { listPendingUploadUrls } from '../database/files';
import { rejectRecordsOfFile } from '../database/pendingRecords';
import { getErrorCode, isTemporaryError } from '../services/appError';
import type { SyncTask } from './syncTask';

/** Uploads the files of pending records. A separate task, so that a slow upload does not delay other records. */
export const uploadSync: SyncTask = {
  queueTables: ['sync_states'],
  countPendingChanges: async (reader) => (await listPendingUploadUrls(reader)).length,

  async run({ database, files }) {
    await files.deleteUnreferencedFiles();
    const temporaryErrors: unknown[] = [];
    for (const url of await listPendingUploadUrls(database)) {
      // The user can delete a document while an earlier one uploads.
      if (!(await listPendingUploadUrls(database)).includes(url)) continue;
      try {
        await files.uploadFile(url);
      } catch (error) {
        if (isTemporaryError(error)) temporaryErrors.push(error);
        else
          await database.runTransaction((transaction) =>
            rejectRecordsOfFile(transaction, url, getErrorCode(error)),
          );
      }
    }
    if (temporaryErrors.length > 0) throw temporaryErrors[0];
  },
};
