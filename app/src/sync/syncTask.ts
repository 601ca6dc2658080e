import type { LocalDatabase, Reader } from '../database/localDatabase';
import type { ApiClient } from '../services/apiClient';
import type { FileStore } from '../services/fileStore';

export interface SyncContext {
  database: LocalDatabase;
  api: ApiClient;
  files: FileStore;
}

/** One kind of data that is exchanged with the server. Tasks run side by side and fail independently. */
export interface SyncTask {
  /** The tables whose changes can leave something to send. */
  queueTables: string[];
  /** True for a task that `syncNow` starts but does not wait for. */
  isBackground?: boolean;
  countPendingChanges(reader: Reader): Promise<number>;
  /** Sends the pending changes and fetches the server's. Throws if it should be retried. */
  run(context: SyncContext, reportProgress: (fraction: number | null) => void): Promise<void>;
}
