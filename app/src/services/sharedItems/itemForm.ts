import {
  createTextSchema,
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_CHECKLIST_TEXT_LENGTH,
  removeUnstorableCharacters,
  sharedItemContentSchema,
  sharedItemKindSchema,
  type SharedItem,
  type SharedItemContent,
  type SharedItemKind,
} from '@primed/domain';
import { z } from 'zod';
import { t } from '../../localization/i18n';
import { isBlankRow, joinBody, splitBody, type BodyParts, type Table } from './markdownTable';
import { createTable } from './tableEdits';

export type Attachment = Pick<SharedItem, 'fileUrl' | 'fileName' | 'mimeType' | 'sizeBytes' | 'pageCount'>;
type TableKind = 'equipment' | 'schedule';

const contentFields = sharedItemContentSchema.shape;

// Pasted text can hold characters that the user can neither see nor save.
const storableTextSchema = z.string().overwrite(removeUnstorableCharacters);

const stepSchema = z.object({
  stepId: z.string(),
  text: storableTextSchema.pipe(createTextSchema(MAX_CHECKLIST_TEXT_LENGTH).trim()),
});

const formFieldsSchema = z.object({
  kind: sharedItemKindSchema,
  title: storableTextSchema.pipe(contentFields.title),
  introduction: z.string(),
  table: z.custom<Table | null>(),
  text: z.string(),
  steps: z.array(stepSchema).refine((steps) => !hasTooManySteps(steps), 'too_many_steps'),
  attachment: z.custom<Attachment | null>(),
  reviewDueDate: z.string().nullable(),
});
export type ItemForm = z.infer<typeof formFieldsSchema>;

export const itemFormSchema = formFieldsSchema
  .refine((form) => contentFields.body.safeParse(buildBody(form)).success, {
    path: ['text'],
    error: 'text_too_long',
  })
  .refine((form) => form.kind !== 'checklist' || form.attachment || form.steps.some((step) => step.text), {
    path: ['steps', 0, 'text'],
    error: 'text_required',
  });

/** Blank steps do not count, because a save leaves them out. */
export function hasTooManySteps(steps: { text: string }[]): boolean {
  return steps.filter((step) => step.text.trim() !== '').length > MAX_CHECKLIST_ITEM_COUNT;
}

export function isTableKind(kind: SharedItemKind): kind is TableKind {
  return kind === 'equipment' || kind === 'schedule';
}

/** Returns the editor's values for `item`, or for a new item of `kind`. A checklist has at least one step row. */
export function createItemForm(
  kind: SharedItemKind,
  item: SharedItem | null,
  createId: () => string,
): ItemForm {
  const steps = item?.items?.map(({ id, text }) => ({ stepId: id, text })) ?? [];
  if (kind === 'checklist' && steps.length === 0) steps.push({ stepId: createId(), text: '' });
  return {
    kind,
    title: item?.title ?? '',
    ...createBodyParts(kind, item?.body ?? ''),
    steps,
    attachment: item?.fileUrl ? selectAttachment(item) : null,
    reviewDueDate: item?.reviewDueDate ?? null,
  };
}

/** Blank steps and rows are left out. */
export function convertFormToContent(form: ItemForm): SharedItemContent {
  const steps = form.steps.filter((step) => step.text.trim() !== '');
  return {
    title: form.title,
    body: buildBody(form),
    items:
      form.kind === 'checklist'
        ? steps.map(({ stepId, text }, order) => ({ id: stepId, text, order }))
        : null,
    fileUrl: form.attachment?.fileUrl ?? null,
    fileName: form.attachment?.fileName ?? null,
    reviewDueDate: form.reviewDueDate,
  };
}

/** Splits pasted `text` into one step a line, without the bullets, numbers or boxes of its source. */
export function splitPastedSteps(text: string): string[] {
  return text.split(/\s*[\r\n]\s*/).map((line) => line.replace(/^(?:[-*•☐□]|\d+[.)])\s+/, ''));
}

function createBodyParts(kind: SharedItemKind, body: string): BodyParts {
  if (!isTableKind(kind)) return { introduction: '', table: null, text: body };
  const parts = splitBody(body);
  return { ...parts, table: parts.table ?? createDefaultTable(kind) };
}

function createDefaultTable(kind: TableKind): Table {
  return createTable(t(`sharedItem.editor.table.defaultColumns.${kind}`, { returnObjects: true }));
}

function buildBody({ kind, introduction, table, text }: ItemForm): string {
  const isTableUnused =
    isTableKind(kind) &&
    table?.rows.every(isBlankRow) &&
    table.header.join() === createDefaultTable(kind).header.join();
  return removeUnstorableCharacters(joinBody({ introduction, table: isTableUnused ? null : table, text }));
}

function selectAttachment({ fileUrl, fileName, mimeType, sizeBytes, pageCount }: SharedItem): Attachment {
  return { fileUrl, fileName, mimeType, sizeBytes, pageCount };
}
