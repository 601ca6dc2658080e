import { getMediaId } from '@primed/domain';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../database/tables';
import { ApiError } from '../errors';

export type Media = Selectable<Tables['media']>;

/** Lists those of `mediaIds` that `userId` owns or that are attached to an item of one of the user's teams. */
export async function listReadableMedia(
  database: Database,
  userId: string,
  mediaIds: string[],
): Promise<Media[]> {
  if (mediaIds.length === 0) return [];
  return database
    .selectFrom('media')
    .selectAll()
    .where('id', 'in', mediaIds)
    .where((expression) =>
      expression('ownerId', '=', userId).or(
        expression.exists(
          expression
            .selectFrom('sharedItemVersions')
            .innerJoin('sharedItems', 'sharedItems.id', 'sharedItemVersions.itemId')
            .innerJoin('memberships', 'memberships.teamId', 'sharedItems.teamId')
            .whereRef('sharedItemVersions.mediaId', '=', 'media.id')
            .where('memberships.userId', '=', userId),
        ),
      ),
    )
    .execute();
}

/** Returns the file at `mediaUrl`. Throws a 404 ApiError if it does not exist or `userId` may not read it. */
export async function getReadableMedia(database: Database, userId: string, mediaUrl: string): Promise<Media> {
  const [media] = await listReadableMedia(database, userId, [getMediaId(mediaUrl)]);
  if (!media) throw new ApiError(404, 'file_not_found', `No readable file at ${mediaUrl}`);
  return media;
}
