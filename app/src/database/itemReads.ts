import type { SharedItem, SharedItemKind } from '@primed/domain';
import type { Reader, Transaction } from './localDatabase';
import { getProfile } from './profile';

/** Clears the item's badge and its `lastReadContent`, unless a version after `version` has arrived. */
export async function markItemRead(
  transaction: Transaction,
  { id, version }: Pick<SharedItem, 'id' | 'version'>,
): Promise<void> {
  await transaction.runStatement(
    'DELETE FROM unread_items WHERE id = (SELECT id FROM shared_items WHERE id = ? AND version = ?)',
    [id, version],
  );
}

/** Returns the item as it was before its unread changes, or null if it has none or is new. */
export async function findLastReadContent(reader: Reader, itemId: string): Promise<SharedItem | null> {
  const [row] = await reader.selectRows<{ data: string | null }>(
    'SELECT last_read_data AS data FROM unread_items WHERE id = ?',
    [itemId],
  );
  return JSON.parse(row?.data ?? 'null');
}

export async function listUnreadKinds(reader: Reader, teamId: string): Promise<SharedItemKind[]> {
  const rows = await reader.selectRows<{ kind: SharedItemKind }>(
    'SELECT DISTINCT kind FROM unread_items CROSS JOIN shared_items USING (id) WHERE team_id = ?',
    [teamId],
  );
  return rows.map((row) => row.kind);
}

/**
 * Marks as unread those of `incomingItems` that someone else changed, or added after the team's first download.
 * Call it before they overwrite the cached versions, which become the content last read.
 */
export async function trackUnreadItems(transaction: Transaction, incomingItems: SharedItem[]): Promise<void> {
  const { id: userId } = await getProfile(transaction);
  const ownItems = incomingItems.filter((item) => item.updatedBy === userId);
  const otherItems = incomingItems.filter((item) => item.updatedBy !== userId);
  await transaction.runStatement('DELETE FROM unread_items WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ownItems.map((item) => item.id)),
  ]);
  await transaction.runStatement(
    `INSERT OR IGNORE INTO unread_items (id, last_read_data)
     SELECT value ->> 'id', cached.data FROM json_each(?)
     CROSS JOIN teams ON teams.id = value ->> 'teamId'
     LEFT JOIN shared_items AS cached ON cached.id = value ->> 'id'
     WHERE iif(cached.id IS NULL, teams.refreshed_at IS NOT NULL, cached.updated_at <> value ->> 'updatedAt')`,
    [
      JSON.stringify(
        otherItems.map(({ id, teamId, updatedAt }) => ({ id, teamId, updatedAt: Date.parse(updatedAt) })),
      ),
    ],
  );
}
