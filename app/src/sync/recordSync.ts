import { syncResponseSchema, type SyncRecord, type SyncResponse } from '@primed/domain';
import type { Transaction } from '../database/localDatabase';
import {
  countPendingRecords,
  listPushBatch,
  resetSyncStates,
  settlePushedRecords,
} from '../database/pendingRecords';
import { applyPulledRecords } from '../database/pulledRecords';
import { getSyncMetadata, renewDeviceId, saveSyncMetadata } from '../database/syncMetadata';
import type { SyncTask } from './syncTask';

// Long enough for a full page on a weak signal.
const SYNC_TIMEOUT_MS = 120_000;

/** Syncs cases, folders, notes, chats and messages. docs/sync.md describes the protocol. */
export const recordSync: SyncTask = {
  queueTables: ['sync_states', 'files'],
  countPendingChanges: countPendingRecords,

  async run({ database, api }, reportProgress) {
    let records = await listPushBatch(database);
    let hasMore = true;
    while (hasMore || records.length > 0) {
      const { cursor, deviceId, syncEpoch } = await getSyncMetadata(database);
      const response = await api.sendRequest(syncResponseSchema, {
        method: 'POST',
        url: '/sync',
        data: { cursor, deviceId, syncEpoch, records },
        timeout: SYNC_TIMEOUT_MS,
      });
      const isNewEpoch = syncEpoch !== null && syncEpoch !== response.syncEpoch;
      await database.runTransaction((transaction) =>
        isNewEpoch ? startEpoch(transaction, response) : applyResponse(transaction, records, response),
      );
      reportProgress(response.hasMore ? response.cursor / response.latestRevision : null);
      hasMore = isNewEpoch || response.hasMore;
      records = await listPushBatch(database);
    }
  },
};

async function applyResponse(
  transaction: Transaction,
  pushedRecords: SyncRecord[],
  response: SyncResponse,
): Promise<void> {
  const rejectionCodesById = new Map(response.rejectedRecords.map(({ id, code }) => [id, code]));
  await settlePushedRecords(transaction, pushedRecords, rejectionCodesById);
  await applyPulledRecords(transaction, response.records);
  await saveSyncMetadata(transaction, response);
  if (!response.hasMore) await renewDeviceId(transaction);
}

/** The server was restored from a backup. Its records can be older than ours, so everything is pushed first. */
async function startEpoch(transaction: Transaction, response: SyncResponse): Promise<void> {
  await resetSyncStates(transaction);
  await saveSyncMetadata(transaction, { ...response, cursor: 0, hasMore: true });
}
