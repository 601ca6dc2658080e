import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';

export interface SamplePdfPage {
  heading: string;
  /** Must fit on one page, and use only Windows-1252 characters, which the standard fonts encode. */
  paragraphs: string[];
}

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.Letter;
const MARGIN = 64;
const ACCENT_COLOR = rgb(0.04, 0.45, 0.51);
const TEXT_COLOR = rgb(0.07, 0.09, 0.15);
const FOOTER_COLOR = rgb(0.35, 0.4, 0.48);

/** Creates a PDF with extractable text. Every page has `title` as its header and is marked as a sample. */
export async function createSamplePdf(title: string, pages: SamplePdfPage[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  const regular = { x: MARGIN, font: await pdf.embedFont(StandardFonts.Helvetica), color: TEXT_COLOR };
  const bold = { ...regular, font: await pdf.embedFont(StandardFonts.HelveticaBold) };
  const top = PAGE_HEIGHT - MARGIN;

  for (const [pageIndex, { heading, paragraphs }] of pages.entries()) {
    const page = pdf.addPage(PageSizes.Letter);
    page.drawText(title, { ...bold, y: top, size: 12, color: ACCENT_COLOR });
    page.drawLine({
      start: { x: MARGIN, y: top - 12 },
      end: { x: PAGE_WIDTH - MARGIN, y: top - 12 },
      color: ACCENT_COLOR,
    });
    page.drawText(heading, { ...bold, y: top - 56, size: 22 });
    page.drawText(paragraphs.join('\n \n'), {
      ...regular,
      y: top - 92,
      size: 13,
      lineHeight: 18,
      maxWidth: PAGE_WIDTH - 2 * MARGIN,
    });
    const footer = `Sample document, not for clinical use. Page ${pageIndex + 1} of ${pages.length}`;
    page.drawText(footer, { ...regular, y: MARGIN, size: 9, color: FOOTER_COLOR });
  }
  return pdf.save();
}
