import dayjs from 'dayjs';
import type { CertificationGoal } from './certificationGoal';
import { getCertificationRules } from './certificationRules';

/** Dates are `YYYY-MM-DD`, and both ends are inclusive. */
export interface CertificationPeriod {
  startDate: string;
  endDate: string;
  /** Null if the goal has no deadline besides `endDate`. */
  filingDeadline: string | null;
}

function getPreviousDate(date: string): string {
  return dayjs(date).subtract(1, 'day').format('YYYY-MM-DD');
}

/**
 * Returns the annual period that contains `date`, or a custom goal's only period.
 * Returns null for a goal that counts cases of any date.
 */
export function getCertificationPeriod(goal: CertificationGoal, date: string): CertificationPeriod | null {
  if (goal.kind === 'custom')
    return { startDate: goal.startDate, endDate: goal.endDate, filingDeadline: null };
  const { annualPeriod } = getCertificationRules(goal);
  if (!annualPeriod) return null;

  const { start, filingDeadline } = annualPeriod;
  const year = Number(date.slice(0, 4));
  const startYear = date >= `${year}-${start}` ? year : year - 1;
  const endDate = getPreviousDate(`${startYear + 1}-${start}`);
  return {
    startDate: `${startYear}-${start}`,
    endDate,
    filingDeadline: filingDeadline && `${endDate.slice(0, 4)}-${filingDeadline}`,
  };
}

/** Lists the periods from the one that contains `today` back to the one that contains `earliestCaseDate`. */
export function listCertificationPeriods(
  goal: CertificationGoal,
  today: string,
  earliestCaseDate: string | null,
): CertificationPeriod[] {
  const period = getCertificationPeriod(goal, today);
  if (!period) return [];
  if (goal.kind === 'custom' || !earliestCaseDate || earliestCaseDate >= period.startDate) return [period];
  return [period, ...listCertificationPeriods(goal, getPreviousDate(period.startDate), earliestCaseDate)];
}

/** Returns the period that has ended and can still be filed on `today`, if there is one. */
export function getPeriodDueForFiling(goal: CertificationGoal, today: string): CertificationPeriod | null {
  const currentPeriod = getCertificationPeriod(goal, today);
  const previousPeriod =
    currentPeriod && getCertificationPeriod(goal, getPreviousDate(currentPeriod.startDate));
  return previousPeriod?.filingDeadline && today <= previousPeriod.filingDeadline ? previousPeriod : null;
}
