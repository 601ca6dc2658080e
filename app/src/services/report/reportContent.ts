import { getCertificationPeriod, type CertificationGoal } from '@primed/domain';
import { listCasesInRange, type DateRange } from '../../database/cases';
import { getGoalStatus, type GoalStatus } from '../../database/goalStatus';
import type { Reader } from '../../database/localDatabase';
import { getProfile } from '../../database/profile';
import type { LocalRecord } from '../../database/records';
import type { ReportAuthor } from './reportText';

export interface ReportContent {
  author: ReportAuthor;
  creationDate: string;
  startDate: string;
  endDate: string;
  /** Oldest first. */
  cases: LocalRecord<'case'>[];
  goalStatus: GoalStatus | null;
}

/** Reads what the report of `range` shows. An open start becomes the first case's date, and an open end `today`. */
export async function readReportContent(
  reader: Reader,
  range: DateRange,
  today: string,
): Promise<ReportContent> {
  const profile = await getProfile(reader);
  const cases = await listCasesInRange(reader, range);
  const startDate = range.startDate ?? cases[0]?.data.date ?? today;
  const endDate = range.endDate ?? today;
  const lastCaseDate = cases.at(-1)?.data.date ?? startDate;
  const goal = profile.certificationGoal;
  const goalStatus = goal && (await findGoalStatus(reader, goal, startDate, lastCaseDate));
  return { author: profile, creationDate: today, startDate, endDate, cases, goalStatus };
}

/** Reads the goal's period that contains `lastCaseDate`. Returns null for a custom goal outside the report. */
async function findGoalStatus(
  reader: Reader,
  goal: CertificationGoal,
  startDate: string,
  lastCaseDate: string,
): Promise<GoalStatus | null> {
  const period = getCertificationPeriod(goal, lastCaseDate);
  const isOutsideReport = period !== null && (period.endDate < startDate || period.startDate > lastCaseDate);
  return isOutsideReport ? null : getGoalStatus(reader, goal, period);
}
