import type { MediaType, SharedItem, SharedItemKind } from '@primed/domain';
import { buildMatchQuery, createSnippet } from '../services/textSearch';
import { findItemEdit, type ItemEdit } from './itemEdits';
import { findLastReadContent } from './itemReads';
import type { Page, Reader } from './localDatabase';
import { findItem } from './sharedItems';

export interface LocalItem {
  /** What to show: a queued save, else the server's version, else the draft of an item that the server lacks. */
  item: SharedItem;
  /** Null for an item that was never saved on the server, or was deleted there. */
  serverItem: SharedItem | null;
  /** The user's queued or rejected edit. */
  edit: ItemEdit | null;
  /** The item before the changes that the user has not read. `markItemRead` resets it to null. */
  lastReadContent: SharedItem | null;
}

export interface ItemSummary {
  id: string;
  kind: SharedItemKind;
  title: string;
  version: number;
  updatedAt: number;
  reviewDueDate: string | null;
  mimeType: MediaType | null;
  stepCount: number;
  status: 'read' | 'new' | 'updated' | 'pending' | 'draft' | 'deletionRejected';
  /** In search results, the text around the first match. */
  snippet?: string;
}

const SUMMARY_COLUMNS = `id, kind, title, version, updated_at AS updatedAt, review_due_date AS reviewDueDate,
  mime_type AS mimeType, step_count AS stepCount,
  coalesce(
    (SELECT CASE WHEN rejection_code IS NULL THEN 'pending' WHEN is_deletion THEN 'deletionRejected' ELSE 'draft' END
     FROM item_edits WHERE id = visible_items.id),
    (SELECT iif(last_read_data IS NULL, 'new', 'updated') FROM unread_items WHERE id = visible_items.id),
    'read'
  ) AS status`;

/** Returns null if the item is gone and left no draft, or if its deletion is queued. */
export async function findLocalItem(reader: Reader, itemId: string): Promise<LocalItem | null> {
  const [item, serverItem, edit, lastReadContent] = await Promise.all([
    findItem(reader, 'visible_items', itemId),
    findItem(reader, 'shared_items', itemId),
    findItemEdit(reader, itemId),
    findLastReadContent(reader, itemId),
  ]);
  return item && { item, serverItem, edit, lastReadContent };
}

/** Lists the items of one `kind` by title. */
export function listItemSummaries(
  reader: Reader,
  teamId: string,
  kind: SharedItemKind,
  { limit, offset }: Page,
): Promise<ItemSummary[]> {
  return reader.selectRows(
    `SELECT ${SUMMARY_COLUMNS} FROM visible_items WHERE team_id = ? AND kind = ? ORDER BY title, id LIMIT ? OFFSET ?`,
    [teamId, kind, limit, offset],
  );
}

/** Searches the titles, bodies, steps and file names of all kinds. Matches in the title come first. */
export async function searchItems(
  reader: Reader,
  teamId: string,
  searchText: string,
  { limit, offset }: Page,
): Promise<ItemSummary[]> {
  const matchQuery = buildMatchQuery(searchText);
  if (!matchQuery) return [];
  const terms = searchText.toLowerCase().trim().split(/\s+/);
  const rows = await reader.selectRows<ItemSummary & { text: string }>(
    `SELECT ${SUMMARY_COLUMNS}, substr(search_text, instr(search_text, char(10))) AS text FROM visible_items
     WHERE team_id = ? AND CASE WHEN is_edit
       THEN row_id IN (SELECT rowid FROM item_edits_search(?))
       ELSE row_id IN (SELECT rowid FROM shared_items_search(?)) END
     ORDER BY (SELECT count(*) FROM json_each(?) WHERE instr(lower(title), value)) DESC, title, id
     LIMIT ? OFFSET ?`,
    [teamId, matchQuery, matchQuery, JSON.stringify(terms), limit, offset],
  );
  return rows.map(({ text, ...summary }) => ({ ...summary, snippet: createSnippet(text, searchText) }));
}
