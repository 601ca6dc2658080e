import type { PdfTextStatus } from '@primed/domain';
import type { Dependencies } from '../dependencies';
import type { Media } from '../media/mediaAccess';
import { extractPdfText } from './extractPdfText';

interface PdfTextSummary {
  status: PdfTextStatus;
  pageCount: number | null;
}

/**
 * Extracts the text of the PDF `media` into `pdfTexts`, unless it is already there. A bad PDF is reported by
 * `status`, never by an exception. Extraction takes seconds, so do not call this inside a transaction.
 */
export async function ensurePdfText(
  { database, mediaStorage }: Dependencies,
  media: Media,
): Promise<PdfTextSummary> {
  const summaryQuery = database
    .selectFrom('pdfTexts')
    .select(['status', 'pageCount'])
    .where('mediaId', '=', media.id);
  const storedSummary = await summaryQuery.executeTakeFirst();
  if (storedSummary) return storedSummary;

  const pdfText = await extractPdfText(() => mediaStorage.readFile(media.storageKey));
  await database
    .insertInto('pdfTexts')
    .values({ mediaId: media.id, ...pdfText })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return summaryQuery.executeTakeFirstOrThrow();
}
