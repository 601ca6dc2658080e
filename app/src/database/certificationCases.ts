import {
  getCertificationProgress,
  type CertificationGoal,
  type CertificationPeriod,
  type CertificationProgress,
} from '@primed/domain';
import type { DateRange } from './cases';
import type { Reader } from './localDatabase';
import { selectRecords, type LocalRecord } from './records';

/** The progress toward `goal` in one period, with all cases of that period. */
export interface GoalStatus {
  goal: CertificationGoal;
  period: CertificationPeriod | null;
  progress: CertificationProgress;
  cases: LocalRecord<'case'>[];
}

/** Lists the cases within `range`, oldest first. Without `range`, lists every case. */
export function listCasesInRange(reader: Reader, range?: DateRange | null): Promise<LocalRecord<'case'>[]> {
  return selectRecords(reader, 'case', 'WHERE date BETWEEN ? AND ? ORDER BY date, created_at', [
    range?.startDate ?? '0000-01-01',
    range?.endDate ?? '9999-12-31',
  ]);
}

export async function findEarliestCaseDate(reader: Reader): Promise<string | null> {
  const [row] = await reader.selectRows<{ date: string | null }>('SELECT min(date) AS date FROM cases');
  return row?.date ?? null;
}

export async function getGoalStatus(
  reader: Reader,
  goal: CertificationGoal,
  period: CertificationPeriod | null,
): Promise<GoalStatus> {
  const cases = await listCasesInRange(reader, period);
  const certificationCases = cases.map(({ id, data }) => ({ id, ...data }));
  return { goal, period, cases, progress: getCertificationProgress(goal, period, certificationCases) };
}
