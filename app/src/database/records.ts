import { isRecordComplete, type RecordType } from '@primed/domain';
import type { SqlValue } from '../device/storage';
import type { Reader, Transaction } from './localDatabase';
import { deleteRecordRows, RECORD_TABLE_NAMES, writeRecordRows, type RecordContent } from './recordTables';

/** An `incomplete` record is a message that is still sending or streaming. */
export type SyncStatus = 'incomplete' | 'pending' | 'synced' | 'rejected';

export interface LocalRecord<Type extends RecordType> extends RecordContent<Type> {
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
  syncStatus: SyncStatus;
}

/** Selects records of `type`. `clauses` is the SQL that follows the table name, such as WHERE and ORDER BY. */
export async function selectRecords<Type extends RecordType>(
  reader: Reader,
  type: Type,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<LocalRecord<Type>[]> {
  const tableName = RECORD_TABLE_NAMES[type];
  const rows = await reader.selectRows<Omit<LocalRecord<Type>, 'data'> & { data: string }>(
    `SELECT id, updated_at AS updatedAt, data,
       (SELECT status FROM sync_states WHERE sync_states.id = ${tableName}.id) AS syncStatus
     FROM ${tableName} ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, data: JSON.parse(row.data) }));
}

export async function findRecord<Type extends RecordType>(
  reader: Reader,
  type: Type,
  id: string,
): Promise<LocalRecord<Type> | null> {
  const [record] = await selectRecords(reader, type, 'WHERE id = ?', [id]);
  return record ?? null;
}

/** Creates or replaces `records` and queues them for sync. */
export async function saveRecords<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: RecordContent<Type>[],
): Promise<void> {
  await stampChanges(
    transaction,
    type,
    records.map(({ id, data }) => [id, isRecordComplete(data) ? 'pending' : 'incomplete']),
  );
  await writeRecordRows(transaction, type, records);
}

/** Deletes the records `ids` and queues their tombstones for sync. */
export async function deleteRecords(
  transaction: Transaction,
  type: RecordType,
  ids: string[],
): Promise<void> {
  await stampChanges(
    transaction,
    type,
    ids.map((id) => [id, 'pending']),
  );
  await deleteRecordRows(transaction, type, ids);
}

/** Stamps by the server's clock, and always later than the version being edited, whatever the phone's clock says. */
async function stampChanges(
  transaction: Transaction,
  type: RecordType,
  changes: [id: string, status: SyncStatus][],
): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO sync_states (id, type, updated_at, status)
     SELECT value ->> 0, ?, ? + server_offset_ms, value ->> 1 FROM sync_metadata, json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET
       updated_at = max(excluded.updated_at, updated_at + 1), status = excluded.status, rejection_code = NULL`,
    [type, transaction.startTime, JSON.stringify(changes)],
  );
}
