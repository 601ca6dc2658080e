import { deleteItemAutosave } from '../../database/itemAutosaves';
import { discardItemEdit, queueItemSave } from '../../database/itemEdits';
import type { Transaction } from '../../database/localDatabase';
import { findLocalItem } from '../../database/sharedItemsView';
import { convertFormToContent, type ItemForm } from './itemForm';

interface FormSave {
  teamId: string;
  /** Undefined for a new item. */
  itemId?: string;
  /** Used for a new item, and in place of the `itemId` of a deleted one, which the server refuses. */
  unusedId: string;
  form: ItemForm;
}

export async function saveItemForm(
  transaction: Transaction,
  { teamId, itemId: existingId, unusedId, form }: FormSave,
): Promise<void> {
  const itemId = existingId ?? unusedId;
  const localItem = await findLocalItem(transaction, itemId);
  const isIdUsable = Boolean(localItem?.serverItem) || localItem?.edit?.rejectionCode === null;
  await queueItemSave(transaction, {
    itemId: isIdUsable ? itemId : unusedId,
    teamId,
    kind: form.kind,
    content: convertFormToContent(form),
    sizeBytes: form.attachment?.sizeBytes,
  });
  if (existingId && !isIdUsable) await discardItemEdit(transaction, existingId);
  await deleteItemAutosave(transaction, { teamId, kind: form.kind, itemId: existingId });
}
