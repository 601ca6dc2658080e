import type { PdfViewAdapter } from '../pdfView';

export const nativePdfView: PdfViewAdapter = {};
