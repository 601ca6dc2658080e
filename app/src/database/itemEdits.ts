import {
  sharedItemContentSchema,
  type SharedItem,
  type SharedItemContent,
  type SharedItemKind,
} from '@primed/domain';
import type { SqlValue } from '../device/storage';
import { AppError, type AppErrorCode } from '../services/appError';
import { findFile } from './files';
import { markItemRead } from './itemReads';
import { countRows, type Reader, type Transaction } from './localDatabase';
import { getProfile } from './profile';
import { findItem, writeItemRows } from './sharedItems';
import { getSyncMetadata } from './syncMetadata';
import { hasTeam } from './teams';

export interface ItemEdit {
  /** The item as edited. `version` is the one that the edit started from, and 0 for a new item. */
  item: SharedItem;
  isDeletion: boolean;
  /** Null while the edit is queued. A rejected save is a draft. */
  rejectionCode: AppErrorCode | null;
}

interface ItemSave {
  /** A new UUID for a new item. The server refuses the id of a deleted item, so its draft needs a new one. */
  itemId: string;
  teamId: string;
  kind: SharedItemKind;
  /** Must satisfy `sharedItemContentSchema`. A new `fileUrl` comes from `files.addFile`. */
  content: SharedItemContent;
  /** The size of a newly attached file. */
  sizeBytes?: number | null;
}

export interface RejectedItemEdit {
  itemId: string;
  teamId: string;
  kind: SharedItemKind;
  title: string;
  code: AppErrorCode;
}

/** Shows the save at once and queues it for sync. It replaces the item's queued edit or draft. */
export async function queueItemSave(
  transaction: Transaction,
  { itemId, teamId, kind, content, sizeBytes }: ItemSave,
): Promise<void> {
  if (!(await hasTeam(transaction, teamId)))
    throw new AppError('not_found', `teamId ${teamId} is not cached`);
  const author = await getProfile(transaction);
  const serverItem = await findItem(transaction, 'shared_items', itemId);
  const previousEdit = await findItemEdit(transaction, itemId);
  const itemWithSameFile = [serverItem, previousEdit?.item].find((item) => item?.fileUrl === content.fileUrl);
  const localFile = content.fileUrl ? await findFile(transaction, content.fileUrl) : null;
  const item: SharedItem = {
    ...sharedItemContentSchema.parse(content),
    id: itemId,
    teamId,
    kind,
    version: serverItem?.version ?? 0,
    updatedBy: author.id,
    updatedByName: author.displayName,
    updatedAt: await createEditTimestamp(transaction, itemId),
    mimeType: itemWithSameFile?.mimeType ?? localFile?.mimeType ?? null,
    sizeBytes: itemWithSameFile?.sizeBytes ?? sizeBytes ?? null,
    pageCount: itemWithSameFile?.pageCount ?? null,
    pdfTextStatus: itemWithSameFile?.pdfTextStatus ?? null,
  };
  await writePendingEdit(transaction, { item, isDeletion: false });
}

/** Hides the item at once and queues its deletion, also for a new item: its save may have reached the server. */
export async function queueItemDeletion(transaction: Transaction, itemId: string): Promise<void> {
  const item = await findItem(transaction, 'visible_items', itemId);
  if (!item) return;
  const updatedAt = await createEditTimestamp(transaction, itemId);
  await writePendingEdit(transaction, { item: { ...item, updatedAt }, isDeletion: true });
}

/** Drops the item's queued edit or draft, which leaves the server's version if there is one. */
export async function discardItemEdit(transaction: Transaction, itemId: string): Promise<void> {
  await transaction.runStatement('DELETE FROM item_edits WHERE id = ?', [itemId]);
}

export async function findItemEdit(reader: Reader, itemId: string): Promise<ItemEdit | null> {
  const [row] = await reader.selectRows<{ data: string; isDeletion: 0 | 1; code: AppErrorCode | null }>(
    'SELECT data, is_deletion AS isDeletion, rejection_code AS code FROM item_edits WHERE id = ?',
    [itemId],
  );
  if (!row) return null;
  return { item: JSON.parse(row.data), isDeletion: row.isDeletion === 1, rejectionCode: row.code };
}

/** Lists the ids of the items with a queued edit. Those that wait for an upload come last. */
export async function listPendingItemIds(reader: Reader): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>(
    `SELECT id FROM item_edits LEFT JOIN files ON url = file_url
     WHERE rejection_code IS NULL ORDER BY is_uploaded IS 0, updated_at`,
  );
  return rows.map((row) => row.id);
}

export function countPendingItemEdits(reader: Reader): Promise<number> {
  return countRows(reader, 'item_edits WHERE rejection_code IS NULL');
}

/** Lists the saves and deletions that the server refused, newest first. */
export function listRejectedItemEdits(reader: Reader): Promise<RejectedItemEdit[]> {
  return reader.selectRows(
    `SELECT id AS itemId, team_id AS teamId, kind, title, rejection_code AS code
     FROM item_edits WHERE rejection_code IS NOT NULL ORDER BY updated_at DESC`,
  );
}

/** Removes `sentEdit` from the queue. An edit made since it was sent has a later `updatedAt` and stays. */
export async function completeItemEdit(transaction: Transaction, sentEdit: ItemEdit): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM item_edits WHERE id = ? AND updated_at = ?',
    getEditKey(sentEdit),
  );
}

/** Marks `sentEdit` as rejected, unless a later edit has replaced it. */
export async function rejectItemEdit(
  transaction: Transaction,
  sentEdit: ItemEdit,
  code: AppErrorCode,
): Promise<void> {
  await transaction.runStatement('UPDATE item_edits SET rejection_code = ? WHERE id = ? AND updated_at = ?', [
    code,
    ...getEditKey(sentEdit),
  ]);
}

function getEditKey({ item }: ItemEdit): SqlValue[] {
  return [item.id, Date.parse(item.updatedAt)];
}

/** Stamps by the server's clock, and always later than the item and its previous edit. */
async function createEditTimestamp(transaction: Transaction, itemId: string): Promise<string> {
  const { serverOffsetMs } = await getSyncMetadata(transaction);
  const rows = await transaction.selectRows<{ updated_at: number }>(
    'SELECT updated_at FROM shared_items WHERE id = ? UNION ALL SELECT updated_at FROM item_edits WHERE id = ?',
    [itemId, itemId],
  );
  const time = Math.max(transaction.startTime + serverOffsetMs, ...rows.map((row) => row.updated_at + 1));
  return new Date(time).toISOString();
}

async function writePendingEdit(
  transaction: Transaction,
  { item, isDeletion }: Omit<ItemEdit, 'rejectionCode'>,
): Promise<void> {
  await writeItemRows(transaction, 'item_edits', [item]);
  await transaction.runStatement(
    'UPDATE item_edits SET is_deletion = ?, rejection_code = NULL WHERE id = ?',
    [Number(isDeletion), item.id],
  );
  await markItemRead(transaction, item);
}
