import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { MAX_FILE_BYTES, MEDIA_TYPES, mediaTypeSchema, type MediaType } from '@primed/domain';
import { fileTypeFromBuffer } from 'file-type';
import { sql } from 'kysely';
import { lockUser } from '../account/users';
import { getTimestamp } from '../clock';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import type { Media } from './mediaAccess';

export interface Upload {
  id: string;
  ownerId: string;
  content: Readable;
}

/** Streams an upload to storage. Repeating the upload of an `id` by its owner keeps the first content. */
export async function storeMedia(
  dependencies: Dependencies,
  { id, ownerId, content }: Upload,
): Promise<void> {
  const { mediaStorage, clock } = dependencies;
  // The client can choose `id`, so the storage key is separate: an upload cannot overwrite another file.
  const storageKey = randomUUID();
  const sizeBytes = await mediaStorage.writeFile(storageKey, content);
  let isInserted = false;
  try {
    if (sizeBytes > MAX_FILE_BYTES)
      throw new ApiError(413, 'payload_too_large', `file exceeds ${MAX_FILE_BYTES} bytes`);
    const mimeType = await detectMediaType(await mediaStorage.readFile(storageKey));
    isInserted = await insertMedia(dependencies, {
      id,
      ownerId,
      storageKey,
      mimeType,
      sizeBytes,
      unreferencedSince: getTimestamp(clock),
    });
  } finally {
    if (!isInserted) await mediaStorage.deleteFile(storageKey);
  }
}

async function detectMediaType(content: Readable): Promise<MediaType> {
  const firstChunks = await content.take(1).toArray();
  const fileType = await fileTypeFromBuffer(Buffer.concat(firstChunks));
  const { data: mimeType } = mediaTypeSchema.safeParse(fileType?.mime);
  if (!mimeType)
    throw new ApiError(
      415,
      'unsupported_media_type',
      `file content must be one of ${MEDIA_TYPES.join(', ')}`,
    );
  return mimeType;
}

/** Returns false if the owner has already uploaded `media.id`. */
function insertMedia(
  { database, settings }: Dependencies,
  media: Media & { ownerId: string },
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    // The row lock keeps concurrent uploads from passing the quota check together.
    await lockUser(transaction, media.ownerId);
    const stored = await transaction
      .insertInto('media')
      .values(media)
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ id: media.id }))
      .returning(['ownerId', 'storageKey'])
      .executeTakeFirstOrThrow();
    if (stored.ownerId !== media.ownerId)
      throw new ApiError(409, 'conflict', `id ${media.id} is already in use`);
    if (stored.storageKey !== media.storageKey) return false;

    const { usedBytes } = await transaction
      .selectFrom('media')
      .select(sql<number>`sum(size_bytes)`.as('usedBytes'))
      .where('ownerId', '=', media.ownerId)
      .executeTakeFirstOrThrow();
    if (usedBytes > settings.STORAGE_QUOTA_MB * 1024 * 1024) {
      throw new ApiError(
        413,
        'storage_quota_exceeded',
        `The account's files would exceed ${settings.STORAGE_QUOTA_MB} MB`,
      );
    }
    return true;
  });
}
