import dayjs from 'dayjs';

const ISO_FORMAT = 'YYYY-MM-DD';
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const WRITTEN_DATE_PATTERN = /^(?:([A-Z][a-z]{2})[a-z]*,? )?([A-Z][a-z]{2,}) (\d\d?)(?:,? (\d{4}))?$/;
const MONTH_NAMES = Array.from({ length: 12 }, (_, index) => dayjs().month(index).format('MMMM'));

/** Formats the local `date` as the text of a schedule cell: "Fri, Jan 8, 2027". */
export function formatScheduleDate(date: string): string {
  return dayjs(date).format('ddd, MMM D, YYYY');
}

/**
 * Returns the `YYYY-MM-DD` date that `cell` names, or null if it is not exactly one date.
 * A cell without a year gets the year nearest to `today` that agrees with its weekday.
 */
export function parseScheduleDate(cell: string, today: string): string | null {
  if (ISO_DATE_PATTERN.test(cell)) return dayjs(cell).format(ISO_FORMAT) === cell ? cell : null;
  const match = WRITTEN_DATE_PATTERN.exec(cell);
  if (!match) return null;

  const [, weekday, month = '', day, writtenYear] = match;
  const monthIndex = MONTH_NAMES.findIndex((name) => name.startsWith(month));
  const currentYear = dayjs(today).year();
  const years = writtenYear ? [Number(writtenYear)] : [currentYear - 1, currentYear, currentYear + 1];
  const [nearestDate] = years
    .map((year) => dayjs(new Date(year, monthIndex, Number(day))))
    // An unknown month or a day that the month lacks overflows into another month.
    .filter((date) => date.month() === monthIndex && (!weekday || date.format('ddd') === weekday))
    .sort((first, second) => Math.abs(first.diff(today)) - Math.abs(second.diff(today)));
  return nearestDate?.format(ISO_FORMAT) ?? null;
}

/** Returns the day after the date in `previousCell`, or `today` if that cell has no date. */
export function getNextScheduleDate(previousCell: string, today: string): string {
  const previousDate = parseScheduleDate(previousCell, today);
  return previousDate ? dayjs(previousDate).add(1, 'day').format(ISO_FORMAT) : today;
}
