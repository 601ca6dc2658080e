import { RECORD_TYPES, type SyncRecord } from '@primed/domain';
import type { Transaction } from './localDatabase';
import { deleteRecordRows, writeRecordRows } from './recordTables';

/** Stores the server's version of `records`, except where this phone has a change that must stay. */
export async function applyPulledRecords(transaction: Transaction, records: SyncRecord[]): Promise<void> {
  if (records.length === 0) return;
  // A protected record also keeps its old revision, by which the server detects the conflict on its push.
  const protectedIds = await findProtectedIds(transaction, records);
  const applicableRecords = records.filter((record) => !protectedIds.has(record.id));

  await transaction.runStatement(
    `REPLACE INTO sync_states (id, updated_at, type, revision, status)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, 'synced' FROM json_each(?)`,
    [serializeStates(applicableRecords)],
  );
  for (const type of RECORD_TYPES) {
    const recordsOfType = applicableRecords.filter((record) => record.type === type);
    await writeRecordRows(
      transaction,
      type,
      recordsOfType.flatMap(({ id, data }) => (data ? { id, data } : [])),
    );
    await deleteRecordRows(
      transaction,
      type,
      recordsOfType.filter((record) => record.isDeleted).map((record) => record.id),
    );
  }
}

/**
 * A change that is yet to be pushed or corrected always stays. One that was rejected for its file stays until
 * the server has a version that is at least as new.
 */
async function findProtectedIds(transaction: Transaction, records: SyncRecord[]): Promise<Set<string>> {
  const rows = await transaction.selectRows<{ id: string }>(
    `SELECT sync_states.id FROM json_each(?) CROSS JOIN sync_states ON sync_states.id = value ->> 0
     WHERE status IN ('incomplete', 'pending')
       OR (status = 'rejected' AND (rejection_code = 'invalid_record' OR updated_at > value ->> 1))`,
    [serializeStates(records)],
  );
  return new Set(rows.map((row) => row.id));
}

function serializeStates(records: SyncRecord[]): string {
  return JSON.stringify(
    records.map(({ id, updatedAt, type, revision }) => [id, Date.parse(updatedAt), type, revision]),
  );
}
