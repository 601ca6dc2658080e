import { sharedItemCreationSchema, sharedItemSchema } from '@primed/domain';
import {
  completeItemEdit,
  findItemEdit,
  listPendingItemIds,
  rejectItemEdit,
  type ItemEdit,
} from '../database/itemEdits';
import { deleteServerItems, saveServerItems } from '../database/sharedItems';
import { hasTeam } from '../database/teams';
import { emptyResponseSchema } from '../services/apiClient';
import { getErrorCode, isTemporaryError } from '../services/appError';
import { runAllSteps } from '../services/teams/runAllSteps';
import { ignoreNotFound } from '../services/teams/teamApi';
import type { SyncContext } from './syncTask';

// The first save with a PDF waits for the server to extract its text.
const SAVE_TIMEOUT_MS = 180_000;

export async function pushItemEdits(context: SyncContext): Promise<void> {
  const itemIds = await listPendingItemIds(context.database);
  await runAllSteps(itemIds.map((itemId) => () => pushItemEdit(context, itemId)));
}

async function pushItemEdit(context: SyncContext, itemId: string): Promise<void> {
  // Read only now, because the user can replace or discard the edit while earlier ones are being sent.
  const edit = await findItemEdit(context.database, itemId);
  if (!edit) return;
  try {
    await (edit.isDeletion ? pushDeletion(context, edit) : pushSave(context, edit));
  } catch (error) {
    if (isTemporaryError(error)) throw error;
    await context.database.runTransaction((transaction) =>
      rejectItemEdit(transaction, edit, getErrorCode(error)),
    );
  }
}

/** The request depends on `edit` alone, so the server recognizes a retry and increments `version` once. */
async function pushSave({ database, api, files }: SyncContext, edit: ItemEdit): Promise<void> {
  const { id, teamId, version, fileUrl } = edit.item;
  if (fileUrl) await files.uploadFile(fileUrl);
  const itemsPath = `/teams/${teamId}/items`;
  const savedItem = await api.sendRequest(sharedItemSchema, {
    ...(version === 0 ? { method: 'POST', url: itemsPath } : { method: 'PUT', url: `${itemsPath}/${id}` }),
    data: sharedItemCreationSchema.parse(edit.item),
    timeout: SAVE_TIMEOUT_MS,
  });
  await database.runTransaction(async (transaction) => {
    if (await hasTeam(transaction, teamId)) await saveServerItems(transaction, [savedItem]);
    await completeItemEdit(transaction, edit);
  });
}

async function pushDeletion({ database, api }: SyncContext, edit: ItemEdit): Promise<void> {
  const { id, teamId, updatedAt } = edit.item;
  await api
    .sendRequest(emptyResponseSchema, {
      method: 'DELETE',
      url: `/teams/${teamId}/items/${id}`,
      params: { updatedAt },
    })
    .catch(ignoreNotFound);
  await database.runTransaction((transaction) => deleteServerItems(transaction, [id]));
}
