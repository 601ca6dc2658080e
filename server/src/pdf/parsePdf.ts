import { removeUnstorableCharacters, type PdfTextStatus } from '@primed/domain';
import { extractText, getDocumentProxy } from 'unpdf';
import type { PdfText } from './extractPdfText';

const MAX_PAGE_COUNT = 1000;
const MAX_TEXT_LENGTH = 2_000_000;

// A scanner can stamp a page number on the image, so digits alone do not count as text.
const WORD_PATTERN = /\p{L}{2}/u;

/** Blocks the calling thread. The server calls extractPdfText instead. */
export async function parsePdf(content: Uint8Array): Promise<PdfText> {
  try {
    const pdf = await getDocumentProxy(content);
    const pageCount = pdf.numPages;
    if (pageCount > MAX_PAGE_COUNT) return { status: 'tooLarge', pageCount, pages: [] };

    const pages = (await extractText(pdf)).text.map((page) => removeUnstorableCharacters(page).trim());
    if (pages.join('').length > MAX_TEXT_LENGTH) return { status: 'tooLarge', pageCount, pages: [] };
    return { status: getStatus(pages), pageCount, pages };
  } catch (error) {
    const status = (error as Error).name === 'PasswordException' ? 'encrypted' : 'corrupt';
    return { status, pageCount: null, pages: [] };
  }
}

function getStatus(pages: string[]): PdfTextStatus {
  const textPageCount = pages.filter((page) => WORD_PATTERN.test(page)).length;
  if (textPageCount === 0) return 'scanned';
  return textPageCount < pages.length ? 'partlyScanned' : 'readable';
}
