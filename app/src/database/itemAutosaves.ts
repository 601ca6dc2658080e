import type { SharedItem, SharedItemKind } from '@primed/domain';
import type { ItemForm } from '../services/sharedItems/itemForm';
import type { Reader, Transaction } from './localDatabase';

export interface EditTarget {
  teamId: string;
  kind: SharedItemKind;
  /** Undefined for a new item. */
  itemId?: string;
}

export type BaseVersion = Pick<SharedItem, 'version' | 'updatedAt'>;

/** What the item editor holds until it is saved or discarded. It is never synced. */
export interface ItemAutosave {
  target: EditTarget;
  /** The version that `form` was edited from. Null for a new item. */
  baseVersion: BaseVersion | null;
  form: ItemForm;
}

export async function writeItemAutosave(transaction: Transaction, autosave: ItemAutosave): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO item_autosaves (id, team_id, data) VALUES (?, ?, ?) ON CONFLICT (id) DO UPDATE SET data = excluded.data',
    [getAutosaveId(autosave.target), autosave.target.teamId, JSON.stringify(autosave)],
  );
}

export async function deleteItemAutosave(transaction: Transaction, target: EditTarget): Promise<void> {
  await transaction.runStatement('DELETE FROM item_autosaves WHERE id = ?', [getAutosaveId(target)]);
}

export async function findItemAutosave(reader: Reader, target: EditTarget): Promise<ItemAutosave | null> {
  const [row] = await reader.selectRows<{ data: string }>('SELECT data FROM item_autosaves WHERE id = ?', [
    getAutosaveId(target),
  ]);
  return row ? JSON.parse(row.data) : null;
}

export async function listItemAutosaves(reader: Reader, teamId: string): Promise<ItemAutosave[]> {
  const rows = await reader.selectRows<{ data: string }>(
    'SELECT data FROM item_autosaves WHERE team_id = ?',
    [teamId],
  );
  return rows.map((row) => JSON.parse(row.data));
}

export function getAutosaveId({ teamId, kind, itemId }: EditTarget): string {
  return itemId ?? `${teamId}:${kind}`;
}
