import { PDFDocument, PDFHexString } from 'pdf-lib';

/** Builds a PDF with one page per text. An empty text gives a page without a text layer, as a scan has. */
export async function buildPdf(pageTexts, { isEncrypted = false } = {}) {
  const pdf = await PDFDocument.create();
  for (const text of pageTexts) pdf.addPage().drawText(text, { x: 40, y: 700, size: 10 });
  if (isEncrypted) {
    const hash = PDFHexString.of('ab'.repeat(32));
    pdf.context.trailerInfo.ID = pdf.context.obj([hash, hash]);
    pdf.context.trailerInfo.Encrypt = pdf.context.obj({
      Filter: 'Standard',
      V: 1,
      R: 2,
      O: hash,
      U: hash,
      P: -4,
    });
  }
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}
