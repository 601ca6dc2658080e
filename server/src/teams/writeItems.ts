import { randomUUID } from 'node:crypto';
import {
  MAX_ITEMS_PER_TEAM,
  type SharedItem,
  type SharedItemCreation,
  type SharedItemKind,
  type SharedItemUpdate,
} from '@primed/domain';
import type { Clock } from '../clock';
import type { Database } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { lockAttachment, prepareAttachment } from './itemAttachments';
import { assertNotStale, assertValidForKind, hashRequest, resolveUpdatedAt } from './itemEditRules';
import { findItem, getItem, getItemVersion } from './readItems';
import { runTeamTransaction, type TeamActor } from './teamAccess';
import { assertBelowLimit } from './teamLimits';

/** The state of an item before a save. A new item has version 0 and no `updatedAt`. */
interface PreviousItem {
  id: string;
  kind: SharedItemKind;
  version: number;
  updatedAt?: string;
}

/**
 * Creates an item. If the team already has `creation.id`, the phone missed the first response: an identical
 * request saves nothing, and one that was edited since is an update.
 */
export async function createItem(
  dependencies: Dependencies,
  actor: TeamActor,
  creation: SharedItemCreation,
): Promise<SharedItem> {
  const { database, clock } = dependencies;
  const { id = randomUUID(), kind } = creation;
  await prepareAttachment(dependencies, actor.userId, creation.fileUrl);
  return runTeamTransaction(database, actor, 'admin', async (transaction) => {
    const storedItem = await findItem(transaction, actor.teamId, id);
    if (storedItem) {
      if (await isAlreadySaved(transaction, actor, id, creation)) return storedItem;
      assertNotStale(creation.updatedAt, storedItem);
      return saveVersion(transaction, clock, actor, storedItem, creation);
    }
    if (await hasTombstone(transaction, actor.teamId, id)) {
      throw new ApiError(409, 'stale_edit', `The item with id ${id} is deleted`);
    }
    const teamItems = transaction.selectFrom('sharedItems').where('teamId', '=', actor.teamId);
    await assertBelowLimit(teamItems, MAX_ITEMS_PER_TEAM, 'items per team');
    return saveVersion(transaction, clock, actor, { id, kind, version: 0 }, creation);
  });
}

/** Saves the next version of an item. The retry of an `update` with `updatedAt` returns the current item. */
export async function updateItem(
  dependencies: Dependencies,
  actor: TeamActor,
  itemId: string,
  update: SharedItemUpdate,
): Promise<SharedItem> {
  const { database, clock } = dependencies;
  await prepareAttachment(dependencies, actor.userId, update.fileUrl);
  return runTeamTransaction(database, actor, 'admin', async (transaction) => {
    const storedItem = await getItem(transaction, actor.teamId, itemId);
    if (update.updatedAt && (await isAlreadySaved(transaction, actor, itemId, update))) return storedItem;
    assertNotStale(update.updatedAt, storedItem);
    return saveVersion(transaction, clock, actor, storedItem, update);
  });
}

/** Saves the content of `version` as the item's next version. */
export async function restoreItemVersion(
  dependencies: Dependencies,
  actor: TeamActor,
  itemId: string,
  version: number,
): Promise<SharedItem> {
  const itemVersion = await getItemVersion(dependencies.database, actor.teamId, itemId, version);
  return updateItem(dependencies, actor, itemId, { ...itemVersion, updatedAt: undefined });
}

/** Deletes an item with its versions. Idempotent. Throws a 409 ApiError if it was saved after `deletedAt`. */
export function deleteItem(
  database: Database,
  actor: TeamActor,
  itemId: string,
  deletedAt?: string,
): Promise<void> {
  const { teamId } = actor;
  return runTeamTransaction(database, actor, 'admin', async (transaction) => {
    if (await hasTombstone(transaction, teamId, itemId)) return;
    assertNotStale(deletedAt, await getItem(transaction, teamId, itemId));
    const revision = await incrementItemsRevision(transaction, teamId);
    await transaction.deleteFrom('sharedItems').where('id', '=', itemId).execute();
    await transaction.insertInto('sharedItemTombstones').values({ teamId, itemId, revision }).execute();
  });
}

async function saveVersion(
  transaction: Database,
  clock: Clock,
  { teamId, userId }: TeamActor,
  previous: PreviousItem,
  update: SharedItemUpdate,
): Promise<SharedItem> {
  const { id, kind } = previous;
  assertValidForKind(update, kind);
  const content = {
    title: update.title,
    body: update.body,
    items: kind === 'checklist' ? JSON.stringify(update.items ?? []) : null,
    mediaId: update.fileUrl ? await lockAttachment(transaction, userId, update.fileUrl) : null,
    fileName: update.fileUrl ? update.fileName : null,
    reviewDueDate: update.reviewDueDate,
    version: previous.version + 1,
    updatedBy: userId,
    updatedAt: resolveUpdatedAt(clock, update.updatedAt, previous.updatedAt),
  };
  const revision = await incrementItemsRevision(transaction, teamId);
  await transaction
    .insertInto('sharedItems')
    .values({ ...content, id, teamId, kind, revision })
    // The client can choose `id`. The condition keeps it from overwriting another team's item.
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ ...content, revision })
        .where('sharedItems.teamId', '=', teamId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(409, 'conflict', `id ${id} is already in use`));
  await transaction
    .insertInto('sharedItemVersions')
    .values({ ...content, itemId: id, requestHash: hashRequest(update) })
    .execute();
  return getItem(transaction, teamId, id);
}

async function incrementItemsRevision(transaction: Database, teamId: string): Promise<number> {
  const { itemsRevision } = await transaction
    .updateTable('teams')
    .set((expression) => ({ itemsRevision: expression('itemsRevision', '+', 1) }))
    .where('id', '=', teamId)
    .returning('itemsRevision')
    .executeTakeFirstOrThrow();
  return itemsRevision;
}

async function isAlreadySaved(
  database: Database,
  actor: TeamActor,
  itemId: string,
  update: SharedItemUpdate,
): Promise<boolean> {
  const savedVersion = await database
    .selectFrom('sharedItemVersions')
    .select('version')
    .where('itemId', '=', itemId)
    .where('updatedBy', '=', actor.userId)
    .where('requestHash', '=', hashRequest(update))
    .executeTakeFirst();
  return savedVersion !== undefined;
}

async function hasTombstone(database: Database, teamId: string, itemId: string): Promise<boolean> {
  const tombstone = await database
    .selectFrom('sharedItemTombstones')
    .select('itemId')
    .where('teamId', '=', teamId)
    .where('itemId', '=', itemId)
    .executeTakeFirst();
  return tombstone !== undefined;
}
