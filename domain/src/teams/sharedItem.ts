import { z } from 'zod';
import { mediaTypeSchema, mediaUrlSchema } from '../media';
import {
  createRequiredTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../primitives';

export const MAX_ITEMS_PER_TEAM = 2500;
export const MAX_ITEM_TITLE_LENGTH = 200;
export const MAX_ITEM_BODY_LENGTH = 50_000;
export const MAX_ITEM_FILE_NAME_LENGTH = 255;
export const MAX_CHECKLIST_ITEM_COUNT = 200;
export const MAX_CHECKLIST_TEXT_LENGTH = 500;
export const ITEM_CHANGES_PAGE_SIZE = 50;

const MAX_CHECKLIST_ID_LENGTH = 64;

export const SHARED_ITEM_KINDS = [
  'protocol',
  'policy',
  'equipment',
  'checklist',
  'schedule',
  'knowledge',
] as const;
export const sharedItemKindSchema = z.enum(SHARED_ITEM_KINDS);
export type SharedItemKind = z.infer<typeof sharedItemKindSchema>;

/** The result of extracting the text of a PDF for the assistant. */
const PDF_TEXT_STATUSES = [
  'readable',
  'partlyScanned',
  'scanned',
  'encrypted',
  'corrupt',
  'tooLarge',
] as const;
export type PdfTextStatus = (typeof PDF_TEXT_STATUSES)[number];

const checklistItemSchema = z.object({
  id: createRequiredTextSchema(MAX_CHECKLIST_ID_LENGTH),
  text: createRequiredTextSchema(MAX_CHECKLIST_TEXT_LENGTH),
  order: z.int32().min(0),
});
export type ChecklistItem = z.infer<typeof checklistItemSchema>;

const checklistItemsSchema = z
  .array(checklistItemSchema)
  .max(MAX_CHECKLIST_ITEM_COUNT)
  .refine((items) => new Set(items.map((item) => item.id)).size === items.length, 'id_duplicated')
  .overwrite((items) => [...items].sort((first, second) => first.order - second.order));

/** The fields that an admin edits. A save replaces all of them, so an omitted field is cleared. */
export const sharedItemContentSchema = z.object({
  title: createRequiredTextSchema(MAX_ITEM_TITLE_LENGTH),
  /** Markdown. */
  body: createTextSchema(MAX_ITEM_BODY_LENGTH),
  items: checklistItemsSchema.nullable().default(null),
  fileUrl: mediaUrlSchema.nullable().default(null),
  fileName: createRequiredTextSchema(MAX_ITEM_FILE_NAME_LENGTH).nullable().default(null),
  reviewDueDate: dateSchema.nullable().default(null),
});
export type SharedItemContent = z.infer<typeof sharedItemContentSchema>;

export const sharedItemUpdateSchema = sharedItemContentSchema.extend({
  /** If present, must equal the stored kind. */
  kind: sharedItemKindSchema.optional(),
  /** The time of the edit. Without it the save always applies. */
  updatedAt: timestampSchema.optional(),
});
export type SharedItemUpdate = z.infer<typeof sharedItemUpdateSchema>;

export const sharedItemCreationSchema = sharedItemUpdateSchema.extend({
  /** Chosen by the phone, so that it can retry the request. */
  id: idSchema.optional(),
  kind: sharedItemKindSchema,
});
export type SharedItemCreation = z.infer<typeof sharedItemCreationSchema>;

export const sharedItemVersionSummarySchema = z.object({
  version: z.int(),
  title: z.string(),
  /** Null, like `updatedByName`, after the author's account is deleted. */
  updatedBy: idSchema.nullable(),
  updatedByName: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type SharedItemVersionSummary = z.infer<typeof sharedItemVersionSummarySchema>;

export const sharedItemSchema = sharedItemVersionSummarySchema.extend({
  id: idSchema,
  teamId: idSchema,
  kind: sharedItemKindSchema,
  body: z.string(),
  /** Sorted by `order`. An array for a checklist, null for every other kind. */
  items: z.array(checklistItemSchema).nullable(),
  reviewDueDate: dateSchema.nullable(),
  fileUrl: mediaUrlSchema.nullable(),
  fileName: z.string().nullable(),
  mimeType: mediaTypeSchema.nullable(),
  sizeBytes: z.int().nullable(),
  pageCount: z.int().nullable(),
  pdfTextStatus: z.enum(PDF_TEXT_STATUSES).nullable(),
});
export type SharedItem = z.infer<typeof sharedItemSchema>;

export const itemChangesSchema = z.object({
  items: z.array(sharedItemSchema),
  deletedItemIds: z.array(idSchema),
  /** The `sinceRevision` of the next request. On the last page it equals the team's `itemsRevision`. */
  revision: z.int(),
  hasMore: z.boolean(),
});
export type ItemChanges = z.infer<typeof itemChangesSchema>;

export function supportsReviewDueDate(kind: SharedItemKind): boolean {
  return kind === 'protocol' || kind === 'policy';
}

/** Returns true from the day after `reviewDueDate`. `today` is the phone's local date, `YYYY-MM-DD`. */
export function isReviewOverdue(reviewDueDate: string | null, today: string): boolean {
  return reviewDueDate !== null && reviewDueDate < today;
}
