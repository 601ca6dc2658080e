import type { ComponentType } from 'react';

export type PdfFailure = 'password_required' | 'corrupt';

/** `pageNumber` starts at 1. */
export interface PagePosition {
  pageNumber: number;
  pageCount: number;
}

export interface PdfViewProps {
  /** A local file. */
  uri: string;
  initialPageNumber: number;
  password?: string;
  backgroundColor: string;
  onPageChange(position: PagePosition): void;
  onFailure(failure: PdfFailure): void;
}

export interface PdfViewAdapter {
  /** Fills its parent with the pages, scrolling vertically. */
  PdfView: ComponentType<PdfViewProps>;
}
