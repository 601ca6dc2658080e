import type { SharedItemKind } from '@primed/domain';
import type { SamplePdfPage } from '../createSamplePdf';

export interface SampleItem {
  kind: SharedItemKind;
  title: string;
  /** Oldest first. `body` is Markdown, without the sample notice. */
  versions: { ageDays: number; body: string }[];
  checklistTexts?: string[];
  pdf?: { fileName: string; pages: SamplePdfPage[] };
  /** Negative for an overdue review. */
  reviewDueInDays?: number;
}

export function formatTable(header: string[], rows: string[][]): string {
  const separator = header.map(() => '---');
  return [header, separator, ...rows].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}
