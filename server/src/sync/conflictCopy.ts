import type { NoteData } from '@primed/domain';
import { v5 as createNameBasedUuid } from 'uuid';
import type { StoredRecord } from './recordRows';

/**
 * Returns a new note with the losing content if `pushed` and `stored` are concurrent edits of a note's html.
 * Its id is derived from that content, so a retried push produces the same copy.
 */
export function createConflictCopy(stored: StoredRecord, pushed: StoredRecord): StoredRecord | undefined {
  if (!isLiveNote(stored) || !isLiveNote(pushed)) return undefined;
  const isConcurrent = (stored.revision ?? 0) > (pushed.revision ?? 0) && stored.deviceId !== pushed.deviceId;
  if (!isConcurrent || stored.data.html === pushed.data.html) return undefined;

  const loser = pushed.updatedAt > stored.updatedAt ? stored : pushed;
  return {
    ...loser,
    id: createNameBasedUuid(`${loser.updatedAt} ${loser.data.html}`, loser.id),
    data: { ...loser.data, isConflictCopy: true },
  };
}

function isLiveNote(record: StoredRecord): record is StoredRecord & { data: NoteData } {
  return record.type === 'note' && !record.isDeleted;
}
