import type { DateRange } from '../../database/certificationCases';
import type { ScreenComponents } from '../../navigation/screenParams';

export type CertificationParams = {
  /** Opens the period that contains `date`, by default today. */
  Certification: { date: string } | undefined;
  CertificationGoal: undefined;
  Report: DateRange;
};

export const TAB_SCREENS: ScreenComponents = {};
export const FULL_SCREENS: ScreenComponents = {};
