export interface PrintDocument {
  fileName: string;
  /** Sets its own margins and page breaks. */
  html: string;
  /** In points, 72 to the inch. */
  pageSize: { width: number; height: number };
}

export interface PrintAdapter {
  /** Renders a PDF and opens the share sheet with it. Also resolves when the user cancels the sheet. */
  sharePdf(printDocument: PrintDocument): Promise<void>;
}
