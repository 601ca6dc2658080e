import { getActivityCredit, getCertificationPeriod, type CaseData } from '@primed/domain';
import dayjs, { type Dayjs } from 'dayjs';
import { generateCases } from './generateCases';
import type { SeedAccount } from './seedAccount';

const CASE_COUNT = 130;
const DAY_COUNT = 548;
const CREDITED_CASE_COUNT_IN_CYCLE = 34;

export async function seedCases(account: SeedAccount): Promise<void> {
  await account.pushRecords(createSampleCases().map((data) => ({ type: 'case', data })));
}

/** Returns 18 months of cases, of which 34 count toward the current ABCP cycle on any day of that cycle. */
export function createSampleCases(): CaseData[] {
  const today = dayjs().startOf('day');
  const cycle = getCertificationPeriod({ kind: 'abcpRecertification' }, today.format('YYYY-MM-DD'));
  const cycleStart = dayjs(cycle?.startDate);
  const cases = generateCases(CASE_COUNT, DAY_COUNT);
  const creditedIndexes = cases.flatMap((data, index) => (getActivityCredit(data) === 'none' ? [] : index));
  const cycleCaseCount = creditedIndexes[CREDITED_CASE_COUNT_IN_CYCLE];
  return [
    ...rescaleDates(cases.slice(0, cycleCaseCount), cycleStart, today),
    ...rescaleDates(
      cases.slice(cycleCaseCount),
      today.subtract(DAY_COUNT, 'day'),
      cycleStart.subtract(1, 'day'),
    ),
  ];
}

/** Maps the dates of `cases`, which are newest first, linearly onto the days from `firstDay` to `lastDay`. */
function rescaleDates(cases: CaseData[], firstDay: Dayjs, lastDay: Dayjs): CaseData[] {
  const oldestDate = cases.at(-1)?.date;
  const scale = lastDay.diff(firstDay, 'day') / dayjs(cases[0]?.date).diff(oldestDate, 'day');
  return cases.map((data, index) => {
    const scaledDay = firstDay.add(Math.round(dayjs(data.date).diff(oldestDate, 'day') * scale), 'day');
    const weekday = moveWeekendToFriday(scaledDay);
    const day = weekday.isBefore(firstDay) ? scaledDay : weekday;
    const createdAt = day.add(cases.length - index, 'millisecond').toISOString();
    return { ...data, date: day.format('YYYY-MM-DD'), createdAt };
  });
}

function moveWeekendToFriday(day: Dayjs): Dayjs {
  return ['Sat', 'Sun'].includes(day.format('ddd')) ? moveWeekendToFriday(day.subtract(1, 'day')) : day;
}
