import {
  getMediaUrl,
  ITEM_CHANGES_PAGE_SIZE,
  type ItemChanges,
  type SharedItem,
  type SharedItemVersionSummary,
} from '@primed/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../database/tables';
import { ApiError } from '../errors';
import type { TeamActor } from './teamAccess';
import { getTeam } from './teams';

const isCurrentVersion = sql<SqlBool>`versions.version = shared_items.version`;

function createItemNotFoundError(itemId: string): ApiError {
  return new ApiError(404, 'not_found', `The team has no item with itemId ${itemId}`);
}

/** Lists all items of `teamId` by title. */
export function listItems(database: Database, teamId: string): Promise<SharedItem[]> {
  return queryItemVersions(database, teamId, isCurrentVersion);
}

export async function findItem(
  database: Database,
  teamId: string,
  itemId: string,
): Promise<SharedItem | undefined> {
  const [item] = await queryItemVersions(database, teamId, sql`item_id = ${itemId} AND ${isCurrentVersion}`);
  return item;
}

export async function getItem(database: Database, teamId: string, itemId: string): Promise<SharedItem> {
  const item = await findItem(database, teamId, itemId);
  if (!item) throw createItemNotFoundError(itemId);
  return item;
}

/** Returns the item as it was at `version`. */
export async function getItemVersion(
  database: Database,
  teamId: string,
  itemId: string,
  version: number,
): Promise<SharedItem> {
  const [item] = await queryItemVersions(
    database,
    teamId,
    sql`item_id = ${itemId} AND versions.version = ${version}`,
  );
  if (!item) throw new ApiError(404, 'not_found', `The team has no version ${version} of itemId ${itemId}`);
  return item;
}

/** Lists the versions of an item, newest first, without their content. */
export async function listItemVersions(
  database: Database,
  teamId: string,
  itemId: string,
): Promise<SharedItemVersionSummary[]> {
  const versions = await database
    .selectFrom('sharedItemVersions as versions')
    .innerJoin('sharedItems', 'sharedItems.id', 'versions.itemId')
    .leftJoin('users', 'users.id', 'versions.updatedBy')
    .select(['versions.version', 'versions.title', 'versions.updatedBy', 'versions.updatedAt'])
    .select('users.displayName as updatedByName')
    .where('teamId', '=', teamId)
    .where('itemId', '=', itemId)
    .orderBy('versions.version', 'desc')
    .execute();
  if (versions.length === 0) throw createItemNotFoundError(itemId);
  return versions;
}

/**
 * Returns one page of the items that were saved or deleted after `sinceRevision`.
 * Throws a 409 ApiError if `sinceRevision` is ahead of the team, as it can be after a database restore.
 */
export function listItemChanges(
  database: Database,
  actor: TeamActor,
  sinceRevision: number,
): Promise<ItemChanges> {
  // All queries read one snapshot, so a concurrent save is entirely in this page or in a later one.
  const snapshotTransaction = database.transaction().setIsolationLevel('repeatable read');
  return snapshotTransaction.execute(async (transaction) => {
    const { itemsRevision } = await getTeam(transaction, actor);
    if (sinceRevision > itemsRevision) {
      throw new ApiError(
        409,
        'conflict',
        `sinceRevision ${sinceRevision} exceeds itemsRevision ${itemsRevision}`,
      );
    }
    const changes = await listChangePage(transaction, actor.teamId, sinceRevision);
    const revision = changes.at(-1)?.revision ?? itemsRevision;
    const isInPage = sql`revision > ${sinceRevision} AND revision <= ${revision}`;
    return {
      items: await queryItemVersions(transaction, actor.teamId, sql`${isInPage} AND ${isCurrentVersion}`),
      deletedItemIds: changes.filter((change) => change.isDeleted).map((change) => change.itemId),
      revision,
      hasMore: revision < itemsRevision,
    };
  });
}

function listChangePage(
  database: Database,
  teamId: string,
  sinceRevision: number,
): Promise<{ itemId: string; revision: number; isDeleted: boolean }[]> {
  const saves = database
    .selectFrom('sharedItems')
    .select(['teamId', 'id as itemId', 'revision', sql<boolean>`false`.as('isDeleted')]);
  const deletions = database
    .selectFrom('sharedItemTombstones')
    .select(['teamId', 'itemId', 'revision', sql<boolean>`true`.as('isDeleted')]);
  return database
    .selectFrom(saves.unionAll(deletions).as('changes'))
    .select(['itemId', 'revision', 'isDeleted'])
    .where('teamId', '=', teamId)
    .where('revision', '>', sinceRevision)
    .orderBy('revision')
    .limit(ITEM_CHANGES_PAGE_SIZE)
    .execute();
}

async function queryItemVersions(
  database: Database,
  teamId: string,
  condition: Expression<SqlBool>,
): Promise<SharedItem[]> {
  const rows = await database
    .selectFrom('sharedItems')
    .innerJoin('sharedItemVersions as versions', 'versions.itemId', 'sharedItems.id')
    .leftJoin('users', 'users.id', 'versions.updatedBy')
    .leftJoin('media', 'media.id', 'versions.mediaId')
    .leftJoin('pdfTexts', 'pdfTexts.mediaId', 'versions.mediaId')
    .select([
      'sharedItems.id',
      'sharedItems.teamId',
      'sharedItems.kind',
      'versions.title',
      'versions.body',
      'versions.items',
      'versions.mediaId',
      'versions.fileName',
      'versions.reviewDueDate',
      'versions.version',
      'versions.updatedBy',
      'versions.updatedAt',
      'users.displayName as updatedByName',
      'media.mimeType',
      'media.sizeBytes',
      'pdfTexts.pageCount',
      'pdfTexts.status as pdfTextStatus',
    ])
    .where('sharedItems.teamId', '=', teamId)
    .where(condition)
    .orderBy(sql`lower(versions.title)`)
    .orderBy('sharedItems.id')
    .execute();
  return rows.map(({ mediaId, ...row }) => ({ ...row, fileUrl: mediaId && getMediaUrl(mediaId) }));
}
