import {
  MAX_PUSH_RECORD_COUNT,
  RECORD_TYPES,
  type RecordData,
  type RecordType,
  type SyncRecord,
} from '@primed/domain';
import type { AppErrorCode } from '../services/appError';
import { countRows, type Reader, type Transaction } from './localDatabase';
import { RECORD_TABLE_NAMES } from './recordTables';

// A batch ends with the record that crosses this size, which keeps it below MAX_PUSH_BYTES.
const BATCH_BYTES = 512 * 1024;

/** The JSON of the record of a `sync_states` row, or NULL for a tombstone. */
const DATA_EXPRESSION = `CASE type ${RECORD_TYPES.map(
  (type) => `WHEN '${type}' THEN (SELECT data FROM ${RECORD_TABLE_NAMES[type]} WHERE id = sync_states.id)`,
).join(' ')} END`;

interface StateRow {
  id: string;
  type: RecordType;
  data: string | null;
}

interface PendingRow extends StateRow {
  updatedAt: number;
  revision: number | null;
  base: string | null;
}

export interface RejectedChange {
  id: string;
  type: RecordType;
  data: RecordData | null;
  code: AppErrorCode;
}

/** Lists the oldest pending records whose files are all uploaded, as many as fit in one push. */
export async function listPushBatch(reader: Reader): Promise<SyncRecord[]> {
  const rows = await reader.selectRows<PendingRow>(
    `WITH candidates AS (
       SELECT id, type, updated_at, revision, base, ${DATA_EXPRESSION} AS data FROM sync_states
       WHERE status = 'pending'
         AND id NOT IN (SELECT owner_id FROM files JOIN file_references USING (url) WHERE NOT is_uploaded)
       ORDER BY updated_at LIMIT ${MAX_PUSH_RECORD_COUNT}
     ), measured AS (
       SELECT *, total(octet_length(data))
         OVER (ORDER BY updated_at ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING) AS preceding_bytes
       FROM candidates
     )
     SELECT id, type, updated_at AS updatedAt, revision, base, data FROM measured
     WHERE preceding_bytes < ${BATCH_BYTES}`,
  );
  return rows.map((row) => ({
    ...row,
    updatedAt: new Date(row.updatedAt).toISOString(),
    isDeleted: row.data === null,
    base: row.base ? JSON.parse(row.base) : undefined,
    data: JSON.parse(row.data ?? 'null'),
  }));
}

export function countPendingRecords(reader: Reader): Promise<number> {
  return countRows(reader, "sync_states WHERE status = 'pending'");
}

/** Marks each of `pushedRecords` as synced or rejected, unless it was edited after it was sent. */
export async function settlePushedRecords(
  transaction: Transaction,
  pushedRecords: SyncRecord[],
  rejectionCodesById: Map<string | null, AppErrorCode>,
): Promise<void> {
  if (pushedRecords.length === 0) return;
  const rows = pushedRecords.map(({ id, updatedAt }) => [
    id,
    Date.parse(updatedAt),
    rejectionCodesById.get(id),
  ]);
  await transaction.runStatement(
    `UPDATE sync_states SET status = iif(pushed.code IS NULL, 'synced', 'rejected'), rejection_code = pushed.code
     FROM (SELECT value ->> 0 AS id, value ->> 1 AS updated_at, value ->> 2 AS code FROM json_each(?)) AS pushed
     WHERE sync_states.id = pushed.id AND sync_states.updated_at = pushed.updated_at`,
    [JSON.stringify(rows)],
  );
  // The server no longer has these files, so the next attempt must start with their upload.
  await transaction.runStatement(
    `UPDATE files SET is_uploaded = 0 WHERE is_uploaded AND url IN (
       SELECT url FROM sync_states JOIN file_references ON owner_id = id
       WHERE status = 'rejected' AND rejection_code = 'file_not_found'
     )`,
  );
}

export async function rejectRecordsOfFile(
  transaction: Transaction,
  fileUrl: string,
  code: AppErrorCode,
): Promise<void> {
  await transaction.runStatement(
    `UPDATE sync_states SET status = 'rejected', rejection_code = ?
     WHERE status = 'pending' AND id IN (SELECT owner_id FROM file_references WHERE url = ?)`,
    [code, fileUrl],
  );
}

export async function listRejectedChanges(reader: Reader): Promise<RejectedChange[]> {
  const rows = await reader.selectRows<StateRow & { code: AppErrorCode }>(
    `SELECT id, type, rejection_code AS code, ${DATA_EXPRESSION} AS data FROM sync_states
     WHERE status = 'rejected' ORDER BY updated_at DESC`,
  );
  return rows.map((row) => ({ ...row, data: JSON.parse(row.data ?? 'null') }));
}

export async function requeueRecords(transaction: Transaction, status: 'synced' | 'rejected'): Promise<void> {
  await transaction.runStatement(
    "UPDATE sync_states SET status = 'pending', rejection_code = NULL WHERE status = ?",
    [status],
  );
}

/** Queues every record and its files as if the server had never received them. */
export async function resetSyncStates(transaction: Transaction): Promise<void> {
  await requeueRecords(transaction, 'synced');
  await requeueRecords(transaction, 'rejected');
  await transaction.runStatement('UPDATE sync_states SET revision = NULL, base = NULL');
  await transaction.runStatement(
    'UPDATE files SET is_uploaded = 0 WHERE url IN (SELECT url FROM file_references JOIN sync_states ON id = owner_id)',
  );
}
