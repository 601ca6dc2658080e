import type { PdfViewAdapter } from '@primed/app/src/device/pdfView';

export const browserPdfView: PdfViewAdapter = {};
