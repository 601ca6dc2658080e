import { sql, type Expression, type SqlBool } from 'kysely';
import { DAY_MS, getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';

const UNREFERENCED_LIFETIME_MS = 30 * DAY_MS;

const isInTeamItem = sql`EXISTS (SELECT FROM shared_item_versions WHERE media_id = media.id)`;
const isInRecord = sql`EXISTS (SELECT FROM records WHERE media_ids @> ARRAY[media.id])`;
const isReferenced = sql`(${isInTeamItem} OR ${isInRecord})`;

/** Deletes the files of deleted accounts, except those that a team item still refers to. */
export function deleteOwnerlessMedia(dependencies: Dependencies): Promise<void> {
  return deleteMatchingMedia(dependencies, sql`owner_id IS NULL AND NOT ${isInTeamItem}`);
}

/** Deletes ownerless files, and files that nothing has referred to for UNREFERENCED_LIFETIME_MS. */
export async function deleteUnreferencedMedia(dependencies: Dependencies): Promise<void> {
  const { database, clock } = dependencies;
  await sql`UPDATE media SET unreferenced_since = NULL
    WHERE unreferenced_since IS NOT NULL AND ${isReferenced}`.execute(database);
  await sql`UPDATE media SET unreferenced_since = ${getTimestamp(clock)}
    WHERE unreferenced_since IS NULL AND NOT ${isReferenced}`.execute(database);

  const cutoff = getTimestamp(clock, -UNREFERENCED_LIFETIME_MS);
  await deleteMatchingMedia(dependencies, sql`unreferenced_since <= ${cutoff} AND NOT ${isReferenced}`);
  await deleteOwnerlessMedia(dependencies);
}

function deleteMatchingMedia(
  { database, mediaStorage }: Dependencies,
  condition: Expression<SqlBool>,
): Promise<void> {
  // The rows are committed as deleted only after their files, so an interrupted run leaves no untracked file.
  return database.transaction().execute(async (transaction) => {
    const rows = await transaction.deleteFrom('media').where(condition).returning('storageKey').execute();
    for (const { storageKey } of rows) await mediaStorage.deleteFile(storageKey);
  });
}
