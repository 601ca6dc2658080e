export type PdfViewAdapter = Record<never, never>;
