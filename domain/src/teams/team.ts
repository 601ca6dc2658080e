export const TEAM_ROLES = ['admin', 'member'] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

export const SHARED_ITEM_KINDS = [
  'protocol',
  'policy',
  'equipment',
  'checklist',
  'schedule',
  'knowledge',
] as const;
export type SharedItemKind = (typeof SHARED_ITEM_KINDS)[number];

export interface ChecklistItem {
  id: string;
  text: string;
  order: number;
}

/** The result of extracting the text of a PDF for the assistant. */
export const PDF_TEXT_STATUSES = [
  'readable',
  'partlyScanned',
  'scanned',
  'encrypted',
  'corrupt',
  'tooLarge',
] as const;
export type PdfTextStatus = (typeof PDF_TEXT_STATUSES)[number];
