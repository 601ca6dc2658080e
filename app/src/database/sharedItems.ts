import type { SharedItem } from '@primed/domain';
import { buildItemSearchText } from '../services/teams/itemSearchText';
import { trackUnreadItems } from './itemReads';
import { countRows, type Reader, type Transaction } from './localDatabase';

/** The `tables` of a query on teams or their items. */
export const TEAM_TABLES = ['teams', 'shared_items', 'item_edits', 'unread_items'];

const ITEMS_WITH_MISSING_FILE =
  'shared_items WHERE file_url IS NOT NULL AND file_url NOT IN (SELECT url FROM files)';

/** Reads the server's version from `shared_items`, or what the user sees from `visible_items`. */
export async function findItem(
  reader: Reader,
  source: 'shared_items' | 'visible_items',
  itemId: string,
): Promise<SharedItem | null> {
  const [row] = await reader.selectRows<{ data: string }>(`SELECT data FROM ${source} WHERE id = ?`, [
    itemId,
  ]);
  return row ? JSON.parse(row.data) : null;
}

export async function writeItemRows(
  transaction: Transaction,
  tableName: 'shared_items' | 'item_edits',
  items: SharedItem[],
): Promise<void> {
  const rows = items.map((item) => [item.id, Date.parse(item.updatedAt), buildItemSearchText(item), item]);
  await transaction.runStatement(
    `INSERT INTO ${tableName} (id, updated_at, search_text, data)
     SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at, search_text = excluded.search_text, data = excluded.data
     WHERE data <> excluded.data`,
    [JSON.stringify(rows)],
  );
}

/** Caches `items` as the server returned them. Their team must be cached. */
export async function saveServerItems(transaction: Transaction, items: SharedItem[]): Promise<void> {
  await trackUnreadItems(transaction, items);
  await writeItemRows(transaction, 'shared_items', items);
}

/** Removes items that the server no longer has, and their queued deletions. Their saves and drafts stay. */
export async function deleteServerItems(transaction: Transaction, itemIds: string[]): Promise<void> {
  const parameters = [JSON.stringify(itemIds)];
  await transaction.runStatement(
    'DELETE FROM shared_items WHERE id IN (SELECT value FROM json_each(?))',
    parameters,
  );
  await transaction.runStatement(
    'DELETE FROM item_edits WHERE is_deletion AND id IN (SELECT value FROM json_each(?))',
    parameters,
  );
}

export async function listServerItemIds(reader: Reader, teamId: string): Promise<string[]> {
  const rows = await reader.selectRows<{ id: string }>('SELECT id FROM shared_items WHERE team_id = ?', [
    teamId,
  ]);
  return rows.map((row) => row.id);
}

/** Lists the attached files of all teams that are not on this phone. */
export async function listMissingFileUrls(reader: Reader): Promise<string[]> {
  const rows = await reader.selectRows<{ url: string }>(
    `SELECT DISTINCT file_url AS url FROM ${ITEMS_WITH_MISSING_FILE}`,
  );
  return rows.map((row) => row.url);
}

/** Ends the grace period of every file that the server has. A file that something refers to still stays. */
export async function expireDownloadedFiles(transaction: Transaction): Promise<void> {
  await transaction.runStatement('UPDATE files SET expires_at = 0 WHERE is_uploaded AND expires_at > 0');
}

export function countMissingFiles(reader: Reader, teamId: string): Promise<number> {
  return countRows(reader, `${ITEMS_WITH_MISSING_FILE} AND team_id = ?`, [teamId]);
}
