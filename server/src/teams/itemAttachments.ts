import { getMediaId } from '@primed/domain';
import type { Database } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { getReadableMedia } from '../media/mediaAccess';
import { ensurePdfText } from '../pdf/pdfText';

/** Extracts the text of a PDF at `fileUrl`. This can take seconds, so call it before locking the team. */
export async function prepareAttachment(
  dependencies: Dependencies,
  userId: string,
  fileUrl: string | null,
): Promise<void> {
  if (!fileUrl) return;
  const media = await getReadableMedia(dependencies.database, userId, fileUrl);
  if (media.mimeType === 'application/pdf') await ensurePdfText(dependencies, media);
}

/**
 * Keeps the media cleanup from deleting the file at `fileUrl` until `transaction` ends, and returns its id.
 * Throws a 404 ApiError if `userId` may not read the file.
 */
export async function lockAttachment(
  transaction: Database,
  userId: string,
  fileUrl: string,
): Promise<string> {
  await transaction
    .selectFrom('media')
    .select('id')
    .where('id', '=', getMediaId(fileUrl))
    .forKeyShare()
    .execute();
  const media = await getReadableMedia(transaction, userId, fileUrl);
  return media.id;
}
