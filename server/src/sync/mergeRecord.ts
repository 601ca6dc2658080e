import { isDeepStrictEqual } from 'node:util';
import { createNoteBase, type NoteBase, type NoteData } from '@primed/domain';
import { v5 as createNameBasedUuid } from 'uuid';
import type { StoredRecord } from './recordRows';

// No request has an empty deviceId, so a merged note counts as another device's write for both of its authors.
const MERGED_DEVICE_ID = '';

type StoredNote = StoredRecord & { data: NoteData };

interface MergeResult {
  /** Is `stored` itself if the push changes nothing. */
  record: StoredRecord;
  conflictCopy?: StoredRecord;
}

/** Merges two versions of one record. The strictly greater `updatedAt` wins, field by field for a note. */
export function mergeRecord(stored: StoredRecord, pushed: StoredRecord): MergeResult {
  const [winner, loser] = pushed.updatedAt > stored.updatedAt ? [pushed, stored] : [stored, pushed];
  const isConcurrent = (stored.revision ?? 0) > (pushed.revision ?? 0) && stored.deviceId !== pushed.deviceId;
  if (!isConcurrent || !isLiveNote(winner) || !isLiveNote(loser)) return { record: winner };
  return mergeNotes(winner, loser, pushed.base);
}

/** Takes from `loser` the fields that `winner` left as in `base`. Without `base`, every field counts as changed. */
function mergeNotes(winner: StoredNote, loser: StoredNote, base: NoteBase | null | undefined): MergeResult {
  const isHtmlChanged = (note: StoredNote): boolean => createNoteBase(note.data).htmlHash !== base?.htmlHash;
  const data = { ...winner.data };
  if (data.title === base?.title) data.title = loser.data.title;
  if (data.folderId === base?.folderId) data.folderId = loser.data.folderId;
  if (!isHtmlChanged(winner)) data.html = loser.data.html;
  return {
    record: isDeepStrictEqual(data, winner.data) ? winner : { ...winner, data, deviceId: MERGED_DEVICE_ID },
    conflictCopy:
      isHtmlChanged(loser) && loser.data.html !== data.html ? createConflictCopy(loser) : undefined,
  };
}

/** The id is derived from the content, so a retried push produces the same copy. */
function createConflictCopy(note: StoredNote): StoredRecord {
  return {
    ...note,
    id: createNameBasedUuid(`${note.updatedAt} ${note.data.html}`, note.id),
    data: { ...note.data, isConflictCopy: true },
  };
}

function isLiveNote(record: StoredRecord): record is StoredNote {
  return record.type === 'note' && !record.isDeleted;
}
