import { expireDownloadedFiles } from '../../database/sharedItems';
import type { SyncContext } from '../../sync/syncTask';

/** Deletes the files of past versions and of former teams, including one that arrived after its team was dropped. */
export async function deleteUnusedDownloads({ database, files }: SyncContext): Promise<void> {
  await database.runTransaction(expireDownloadedFiles);
  await files.deleteUnreferencedFiles();
}
