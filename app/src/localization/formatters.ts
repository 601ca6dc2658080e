import dayjs, { type ConfigType } from 'dayjs';
import { getErrorCode } from '../services/appError';
import { t } from './i18n';

const countFormat = new Intl.NumberFormat('en-US');

/** Returns the date of `time` in the phone's time zone as `YYYY-MM-DD`. Without `time`, returns today. */
export function toLocalDate(time?: ConfigType): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** Formats as "Jan 4, 2027". */
export function formatFullDate(time: ConfigType): string {
  return dayjs(time).format('MMM D, YYYY');
}

/** Formats as "Jan 4" within six months of today, and with the year otherwise. */
export function formatShortDate(time: ConfigType): string {
  return Math.abs(dayjs().diff(time, 'month')) < 6 ? dayjs(time).format('MMM D') : formatFullDate(time);
}

/** Formats as "Today", "Yesterday" or a short date. */
export function formatRelativeDate(time: ConfigType): string {
  if (dayjs().isSame(time, 'day')) return t('common.today');
  if (dayjs().subtract(1, 'day').isSame(time, 'day')) return t('common.yesterday');
  return formatShortDate(time);
}

/** Formats in the 12-hour or 24-hour style of the phone's locale. */
export function formatTime(time: ConfigType): string {
  return dayjs(time).toDate().toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

/** Formats to follow a verb: "just now", "5 min ago", "at 9:12 AM" or "on Jan 4". */
export function formatElapsedTime(time: ConfigType): string {
  const minuteCount = dayjs().diff(time, 'minute');
  if (minuteCount < 1) return t('common.justNow');
  if (minuteCount < 60) return t('common.minutesAgo', { count: minuteCount });
  if (dayjs().isSame(time, 'day')) return t('common.atTime', { time: formatTime(time) });
  return t('common.onDate', { date: formatShortDate(time) });
}

export function formatCount(count: number): string {
  return countFormat.format(count);
}

export function formatFileSize(sizeBytes: number): string {
  const kilobytes = Math.ceil(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}

/** Joins the parts of a subtitle, leaving out the empty ones: "Version 3 · Nov 30 · PDF". */
export function joinDetails(details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function formatError(error: unknown): string {
  return t(`errors.${getErrorCode(error)}`);
}
