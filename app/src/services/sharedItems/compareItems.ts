import { collapseWhitespace, type SharedItemContent } from '@primed/domain';
import { formatFullDate } from '../../localization/formatters';
import { t } from '../../localization/i18n';
import { convertMarkdownToText } from '../markdown/convertMarkdownToText';
import { createReplacement, diffPassages, type ChangedPassage } from './diffPassages';

const FIELD_COMPARATORS = [
  { field: 'title', compare: compareTitles },
  { field: 'body', compare: compareBodies },
  { field: 'steps', compare: compareSteps },
  { field: 'attachment', compare: compareAttachments },
  { field: 'reviewDueDate', compare: compareReviewDates },
] as const;

interface ItemChange {
  field: (typeof FIELD_COMPARATORS)[number]['field'];
  passage: ChangedPassage;
}

// Without its marker, a list item that is only renumbered counts as unchanged.
const LIST_MARKER_PATTERN = /^ *(?:•|\d+[.)]) /gm;

// An initial or a short abbreviation, as in "Dr." or "St.", does not end a sentence.
const SENTENCE_BREAK_PATTERN = /\n|(?<=[.!?])(?<!\b[A-Z][a-z]{0,2}\.) +(?=[A-Z])/;

/** Lists what a reader of `previous` would find different in `current`, as text without Markdown. */
export function compareItems(previous: SharedItemContent, current: SharedItemContent): ItemChange[] {
  return FIELD_COMPARATORS.flatMap(({ field, compare }) =>
    compare(previous, current).map((passage) => ({ field, passage })),
  );
}

function compareTitles(previous: SharedItemContent, current: SharedItemContent): ChangedPassage[] {
  return diffPassages([previous.title], [current.title]);
}

function compareBodies(previous: SharedItemContent, current: SharedItemContent): ChangedPassage[] {
  if (previous.body === current.body) return [];
  return diffPassages(splitSentences(previous.body), splitSentences(current.body));
}

function compareSteps(previous: SharedItemContent, current: SharedItemContent): ChangedPassage[] {
  return diffPassages(listStepTexts(previous), listStepTexts(current));
}

function compareAttachments(previous: SharedItemContent, current: SharedItemContent): ChangedPassage[] {
  if (previous.fileUrl === current.fileUrl) return [];
  const previousName = getFileName(previous);
  const fileName = getFileName(current);
  const currentName =
    fileName === previousName ? t('sharedItem.changes.replacedFile', { fileName }) : fileName;
  return [createReplacement(previousName, currentName)];
}

function compareReviewDates(previous: SharedItemContent, current: SharedItemContent): ChangedPassage[] {
  if (previous.reviewDueDate === current.reviewDueDate) return [];
  return [createReplacement(formatReviewDate(previous), formatReviewDate(current))];
}

function splitSentences(body: string): string[] {
  const text = convertMarkdownToText(body).replace(LIST_MARKER_PATTERN, '');
  return text.split(SENTENCE_BREAK_PATTERN).map(collapseWhitespace).filter(Boolean);
}

function listStepTexts({ items }: SharedItemContent): string[] {
  return items?.map((step) => step.text) ?? [];
}

function getFileName({ fileUrl, fileName }: SharedItemContent): string {
  return fileUrl ? (fileName ?? t('sharedItem.attachment.defaultName')) : '';
}

function formatReviewDate({ reviewDueDate }: SharedItemContent): string {
  return reviewDueDate ? formatFullDate(reviewDueDate) : '';
}
