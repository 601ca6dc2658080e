import type { RejectedRecord, SyncRecord } from '@primed/domain';
import { lockUser } from '../account/users';
import type { Database } from '../database/tables';
import { mergeRecord } from './mergeRecord';
import {
  getChatId,
  listMessagesOfChats,
  listRecordsByIds,
  writeRecords,
  type StoredRecord,
} from './recordRows';

interface PushOrigin {
  userId: string;
  deviceId: string;
}

interface PushResult {
  /** The stored records that won over a pushed one. */
  winningRecords: SyncRecord[];
  rejectedRecords: RejectedRecord[];
}

interface Merge extends PushResult {
  writesById: Map<string, StoredRecord>;
  conflictCopies: StoredRecord[];
}

/** Merges `records` into the user's stored records. */
export async function pushRecords(
  database: Database,
  { userId, deviceId }: PushOrigin,
  records: SyncRecord[],
): Promise<PushResult> {
  if (records.length === 0) return { winningRecords: [], rejectedRecords: [] };

  return database.transaction().execute(async (transaction) => {
    // The lock makes revisions commit in order, so a cursor never skips a record.
    const { syncRevision } = await lockUser(transaction, userId);
    const relatedIds = records.flatMap((record) => [record.id, getChatId(record) ?? []].flat());
    const storedRecords = await listRecordsByIds(transaction, userId, relatedIds);
    const storedById = new Map(storedRecords.map((record) => [record.id, record]));
    const pushedRecords = records.map((record) => ({ ...record, deviceId }));
    const { writesById, conflictCopies, ...result } = mergeBatch(storedById, pushedRecords);

    for (const copy of conflictCopies) {
      const [existingCopy] = await listRecordsByIds(transaction, userId, [copy.id]);
      if (!existingCopy) writesById.set(copy.id, copy);
    }

    const deletedChatIds = [...new Map([...storedById, ...writesById]).values()]
      .filter((record) => record.type === 'chat' && record.isDeleted)
      .map((chat) => chat.id);
    const storedMessages = await listMessagesOfChats(transaction, userId, deletedChatIds);
    const lateMessages = [...writesById.values()].filter((record) =>
      deletedChatIds.includes(getChatId(record) ?? ''),
    );
    for (const { id, updatedAt } of [...storedMessages, ...lateMessages]) {
      writesById.set(id, { type: 'message', id, updatedAt, isDeleted: true, data: null, deviceId });
    }

    await writeRecords(transaction, userId, [...writesById.values()], syncRevision);
    return result;
  });
}

function mergeBatch(storedById: Map<string, StoredRecord>, pushedRecords: StoredRecord[]): Merge {
  const merge: Merge = { writesById: new Map(), conflictCopies: [], winningRecords: [], rejectedRecords: [] };
  for (const pushed of pushedRecords) {
    const stored = storedById.get(pushed.id);
    // Differs from `stored` only if the request repeats an id.
    const current = merge.writesById.get(pushed.id) ?? stored;
    if (current && current.type !== pushed.type) {
      merge.rejectedRecords.push({
        id: pushed.id,
        code: 'invalid_record',
        message: `type must remain "${current.type}"`,
      });
      continue;
    }
    const { record, conflictCopy } = current ? mergeRecord(current, pushed) : { record: pushed };
    if (conflictCopy) merge.conflictCopies.push(conflictCopy);
    if (record === stored) merge.winningRecords.push(stored);
    else merge.writesById.set(record.id, record);
  }
  return merge;
}
