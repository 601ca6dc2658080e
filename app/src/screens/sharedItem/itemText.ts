import type { SharedItemVersionSummary } from '@primed/domain';
import type { LocalItem } from '../../database/sharedItemsView';
import {
  formatRelativeDate,
  formatShortDate,
  formatTime,
  joinDetails,
  toLocalDate,
} from '../../localization/formatters';
import { t } from '../../localization/i18n';

type VersionDetails = Pick<SharedItemVersionSummary, 'version' | 'updatedAt' | 'updatedByName'>;

/** Formats as "Version 4 · updated today by Demo Admin". */
export function formatByline({ version, updatedAt, updatedByName }: VersionDetails): string {
  const author = formatAuthor(updatedByName);
  return joinDetails([
    t('sharedItem.version', { version }),
    toLocalDate(updatedAt) === toLocalDate()
      ? t('sharedItem.updatedToday', { author })
      : t('sharedItem.updatedOn', { author, date: formatShortDate(updatedAt) }),
  ]);
}

export function formatAuthor(updatedByName: string | null): string {
  return updatedByName ?? t('sharedItem.formerMember');
}

/** Formats as "Yesterday, 7:02 AM". */
export function formatDateAndTime(time: string | number): string {
  return t('sharedItem.dateAndTime', { date: formatRelativeDate(time), time: formatTime(time) });
}

/** Formats as "7:02 AM", with the date unless it is today. */
export function formatRecentTime(time: number): string {
  if (toLocalDate(time) === toLocalDate()) return formatTime(time);
  return t('sharedItem.dateAndTime', { date: formatShortDate(time), time: formatTime(time) });
}

/** Like `formatByline`, for an item that can have an edit which the server has not saved. */
export function formatLocalByline({ serverItem, edit }: LocalItem): string {
  if (!serverItem) return t('sharedItem.notShared');
  if (edit?.rejectionCode === null) return t('sharedItem.editedHere', { version: serverItem.version });
  return formatByline(serverItem);
}
