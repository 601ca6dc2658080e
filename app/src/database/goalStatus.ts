import {
  getCertificationProgress,
  type CertificationGoal,
  type CertificationPeriod,
  type CertificationProgress,
} from '@primed/domain';
import { listCasesInRange } from './cases';
import type { Reader } from './localDatabase';
import type { LocalRecord } from './records';

/** The progress toward `goal` in one period, with all cases of that period. */
export interface GoalStatus {
  goal: CertificationGoal;
  period: CertificationPeriod | null;
  progress: CertificationProgress;
  cases: LocalRecord<'case'>[];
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
