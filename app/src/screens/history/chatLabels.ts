import { removeCitationMarkers } from '@primed/domain';
import dayjs from 'dayjs';
import { formatRelativeDate, formatShortDate, formatTime } from '../../localization/formatters';
import { t } from '../../localization/i18n';
import { convertMarkdownToText } from '../../services/markdown/convertMarkdownToText';
import { closeOpenMarkup } from '../../services/markdown/partialMarkdown';
import { createSnippet, splitByMatches } from '../../services/textSearch';

const DAYS_PER_WEEK = 7;

function getAgeInDays(time: number): number {
  return dayjs().startOf('day').diff(dayjs(time).startOf('day'), 'day');
}

/** Formats as "9:12 AM" today, "Tue" within a week, and "Dec 28" before that. */
export function formatChatTime(time: number): string {
  const ageInDays = getAgeInDays(time);
  if (ageInDays === 0) return formatTime(time);
  return ageInDays > 0 && ageInDays < DAYS_PER_WEEK ? dayjs(time).format('ddd') : formatShortDate(time);
}

/** Formats as "Today", "Yesterday", "Past week" or "December 2026". */
export function formatSectionTitle(time: number): string {
  const ageInDays = getAgeInDays(time);
  if (ageInDays <= 1) return formatRelativeDate(time);
  return ageInDays < DAYS_PER_WEEK ? t('history.pastWeek') : dayjs(time).format('MMMM YYYY');
}

/** Returns one line of plain text around the first match. It parses only that paragraph, since it runs per keystroke. */
export function createPreview(markdown: string, searchText: string): string {
  const paragraphs = markdown.trim().split(/\n{2,}/);
  const matchingParagraph = paragraphs.find((paragraph) => splitByMatches(paragraph, searchText).length > 1);
  const text = convertMarkdownToText(closeOpenMarkup(matchingParagraph ?? paragraphs[0] ?? ''));
  return createSnippet(removeCitationMarkers(text), searchText);
}
