import { countPendingItemEdits, listRejectedItemEdits, type RejectedItemEdit } from './itemEdits';
import { countRows, type Reader } from './localDatabase';
import { countPendingRecords, listRejectedChanges, type RejectedChange } from './pendingRecords';
import { countPendingProfileUpdates } from './profile';

export const UNSYNCED_CHANGE_TABLES = ['sync_states', 'item_edits', 'profile'];

export interface UnsyncedChanges {
  pendingCount: number;
  rejectedChanges: (RejectedChange | RejectedItemEdit)[];
}

/** Returns everything that the user changed on this phone and the server does not have. */
export async function getUnsyncedChanges(reader: Reader): Promise<UnsyncedChanges> {
  return {
    pendingCount:
      (await countPendingRecords(reader)) +
      (await countPendingItemEdits(reader)) +
      (await countPendingProfileUpdates(reader)),
    rejectedChanges: [...(await listRejectedChanges(reader)), ...(await listRejectedItemEdits(reader))],
  };
}

/** Counts what deleting this phone's database would lose: unsynced changes, and team items still being edited. */
export async function countLocalOnlyChanges(reader: Reader): Promise<number> {
  const { pendingCount, rejectedChanges } = await getUnsyncedChanges(reader);
  return pendingCount + rejectedChanges.length + (await countRows(reader, 'item_autosaves'));
}
