import type { Table } from './markdownTable';
import { parseScheduleDate } from './scheduleDates';
import { isDateColumn } from './tableEdits';

type RowTiming = 'past' | 'today' | 'future' | 'undated';

const END_COLUMN_PATTERN = /^(ends?|until|through|to)\b/i;

/** Compares each row's date with `today`. With a column such as "End date", a row covers a range of days. */
export function getRowTimings(table: Pick<Table, 'header' | 'rows'>, today: string): RowTiming[] {
  const startColumnIndex = table.header.findIndex((_name, index) => isDateColumn(table, index, today));
  const endColumnIndex = table.header.findIndex((name) => END_COLUMN_PATTERN.test(name));
  return table.rows.map((cells) => {
    const startDate = parseScheduleDate(cells[Math.max(startColumnIndex, 0)] ?? '', today);
    if (startDate === null) return 'undated';
    if (startDate > today) return 'future';
    const endDate = parseScheduleDate(cells[endColumnIndex] ?? '', today) ?? startDate;
    return endDate < today ? 'past' : 'today';
  });
}

/** Counts the past rows at the top. Returns 0 if every row is past, so that a schedule never looks empty. */
export function countLeadingPastRows(timings: RowTiming[]): number {
  return Math.max(
    timings.findIndex((timing) => timing !== 'past'),
    0,
  );
}
