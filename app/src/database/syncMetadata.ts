import type { SyncResponse } from '@primed/domain';
import type { Reader, Transaction } from './localDatabase';

export interface SyncMetadata {
  deviceId: string;
  cursor: number;
  syncEpoch: string | null;
  /** The server's clock minus the phone's. */
  serverOffsetMs: number;
  /** The phone's time of the last complete pull. Null until the first one. */
  lastSyncedAt: number | null;
}

export async function getSyncMetadata(reader: Reader): Promise<SyncMetadata> {
  const [metadata] = await reader.selectRows<SyncMetadata>(
    `SELECT device_id AS deviceId, cursor, sync_epoch AS syncEpoch, server_offset_ms AS serverOffsetMs,
       last_synced_at AS lastSyncedAt
     FROM sync_metadata`,
  );
  if (!metadata) throw new Error('sync_metadata has no row');
  return metadata;
}

export async function saveSyncMetadata(
  transaction: Transaction,
  response: Pick<SyncResponse, 'cursor' | 'syncEpoch' | 'serverTime' | 'hasMore'>,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE sync_metadata SET cursor = ?, sync_epoch = ?, server_offset_ms = ?, last_synced_at = coalesce(?, last_synced_at)',
    [
      response.cursor,
      response.syncEpoch,
      Date.parse(response.serverTime) - transaction.startTime,
      response.hasMore ? null : transaction.startTime,
    ],
  );
}

/**
 * A phone backup can put one deviceId on two phones, whose conflicts the server would then miss. The id has to
 * stay the same only while a record is pending, so that its push does not conflict with its own earlier one.
 */
export async function renewDeviceId(transaction: Transaction): Promise<void> {
  await transaction.runStatement(
    `UPDATE sync_metadata SET device_id = lower(hex(randomblob(16)))
     WHERE NOT EXISTS (SELECT 1 FROM sync_states WHERE status = 'pending')`,
  );
}
