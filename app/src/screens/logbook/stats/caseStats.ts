import { CASE_ROLES, PROCEDURE_TYPES, type CaseRole, type ProcedureType } from '@primed/domain';
import dayjs from 'dayjs';
import { listCaseGroups, type CaseGroup, type DateRange } from '../../../database/cases';
import type { Reader } from '../../../database/localDatabase';
import { sumCaseCounts } from '../caseCounts';
import { getMonth } from '../periods';

const MAX_MONTHS_PER_PAGE = 12;

export interface CaseTotal<Key extends string = string> {
  key: Key;
  caseCount: number;
}

/** As many consecutive months as fit in one chart, including those without cases. */
export interface MonthPage {
  /** Null if the page holds the whole period. */
  year: string | null;
  monthTotals: CaseTotal[];
}

export interface CaseStats {
  caseCount: number;
  cpbMinutes: number;
  /** Over the cases that have a CPB time, or null if none has. */
  averageCpbMinutes: number | null;
  procedureTotals: CaseTotal<ProcedureType>[];
  roleTotals: CaseTotal<CaseRole>[];
  /** The years that have cases, newest first. */
  yearTotals: CaseTotal[];
  /** One page for a period of up to 12 months, and otherwise one for each of `yearTotals`. */
  monthPages: MonthPage[];
}

export async function readCaseStats(reader: Reader, range: DateRange, today: string): Promise<CaseStats> {
  const groups = await listCaseGroups(reader, range);
  const cpbMinutes = groups.reduce((total, group) => total + group.cpbMinutes, 0);
  const cpbCaseCount = groups.reduce((total, group) => total + group.cpbCaseCount, 0);
  const years = [...new Set(groups.map(getYear))].sort().reverse();
  const periodMonths = listPeriodMonths(groups, range, today);
  const sumMonths = (months: string[]): CaseTotal[] => sumByKey(groups, months, (group) => group.month);
  return {
    caseCount: sumCaseCounts(groups),
    cpbMinutes,
    averageCpbMinutes: cpbCaseCount > 0 ? Math.round(cpbMinutes / cpbCaseCount) : null,
    procedureTotals: sumByKey(groups, PROCEDURE_TYPES, (group) => group.procedureType),
    roleTotals: sumByKey(groups, CASE_ROLES, (group) => group.role),
    yearTotals: sumByKey(groups, years, getYear),
    monthPages:
      periodMonths.length <= MAX_MONTHS_PER_PAGE
        ? [{ year: null, monthTotals: sumMonths(periodMonths) }]
        : years.map((year) => ({ year, monthTotals: sumMonths(listYearMonths(year, range)) })),
  };
}

function sumByKey<Key extends string>(
  groups: CaseGroup[],
  keys: readonly Key[],
  getKey: (group: CaseGroup) => Key,
): CaseTotal<Key>[] {
  const countsByKey = new Map<Key, number>();
  for (const group of groups) {
    const key = getKey(group);
    countsByKey.set(key, (countsByKey.get(key) ?? 0) + group.caseCount);
  }
  return keys.map((key) => ({ key, caseCount: countsByKey.get(key) ?? 0 }));
}

function getYear({ month }: CaseGroup): string {
  return month.slice(0, 4);
}

/** Lists the months of `range` that have begun. An open start is the month of the first case. */
function listPeriodMonths(groups: CaseGroup[], { startDate, endDate }: DateRange, today: string): string[] {
  const lastDate = endDate && endDate < today ? endDate : today;
  // The cases' months are included because a case from a time zone further east can be dated after `today`.
  const months = [getMonth(startDate ?? lastDate), getMonth(lastDate), ...groups.map((group) => group.month)];
  return listMonths(
    months.reduce((earliest, month) => (month < earliest ? month : earliest)),
    months.reduce((latest, month) => (month > latest ? month : latest)),
  );
}

/** Lists the months of `year` that overlap `range`. */
function listYearMonths(year: string, { startDate, endDate }: DateRange): string[] {
  return listMonths(`${year}-01`, `${year}-12`).filter(
    (month) => (!startDate || month >= getMonth(startDate)) && (!endDate || month <= getMonth(endDate)),
  );
}

function listMonths(firstMonth: string, lastMonth: string): string[] {
  const monthCount = dayjs(lastMonth).diff(firstMonth, 'month') + 1;
  return Array.from({ length: monthCount }, (_, index) =>
    dayjs(firstMonth).add(index, 'month').format('YYYY-MM'),
  );
}
