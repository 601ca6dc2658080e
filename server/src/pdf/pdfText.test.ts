import { Readable } from 'node:stream';
import { describe, expect, it } from 'vitest';
import { getReadableMedia } from '../media/mediaAccess';
import { PDF_BYTES } from '../testing/fixtures';
import { setUpTestServer } from '../testing/setUpTestServer';
import { extractPdfText } from './extractPdfText';
import { parsePdf } from './parsePdf';
import { ensurePdfText } from './pdfText';
import { buildPdf } from './testing/buildPdf';

const { dependencies, database, mediaStorage, createAccount } = await setUpTestServer();

async function uploadPdf(content) {
  const account = await createAccount();
  const { url } = (await account.uploadFile(content)).json();
  return getReadableMedia(database, account.user.id, url);
}

describe('ensurePdfText', () => {
  it('stores the text of each page', async () => {
    const media = await uploadPdf(await buildPdf(['Scope', 'Give heparin']));

    await ensurePdfText(dependencies, media);

    const rows = await database.selectFrom('pdfTexts').selectAll().where('mediaId', '=', media.id).execute();
    expect(rows).toMatchObject([{ status: 'readable', pageCount: 2, pages: ['Scope', 'Give heparin'] }]);
  });

  it('returns the stored status without reading the file again', async () => {
    const media = await uploadPdf(PDF_BYTES);
    await ensurePdfText(dependencies, media);
    await mediaStorage.deleteFile(media.storageKey);

    expect(await ensurePdfText(dependencies, media)).toEqual({ status: 'corrupt', pageCount: null });
  });
});

describe('extractPdfText', () => {
  it.each([{ timeoutMs: 1 }, { maxMemoryBytes: 1 }])('returns tooLarge above %o', async (limits) => {
    const content = await buildPdf(['Scope']);

    const { status } = await extractPdfText(async () => Readable.from(content), limits);

    expect(status).toBe('tooLarge');
  });
});

describe('parsePdf', () => {
  it.each([
    ['scanned', ['', '2'], {}],
    ['partlyScanned', ['Scope', ''], {}],
    ['encrypted', ['Scope'], { isEncrypted: true }],
    ['tooLarge', Array(1001).fill(''), {}],
  ])('returns the status %s', async (expectedStatus, pageTexts, options) => {
    const content = new Uint8Array(await buildPdf(pageTexts, options));

    expect((await parsePdf(content)).status).toBe(expectedStatus);
  });
});
