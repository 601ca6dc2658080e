import type { DateRange } from '../../database/cases';
import type { ScreenComponents } from '../../navigation/screenParams';
import { CaseImportScreen } from '../caseImport/CaseImportScreen';
import { ReportScreen } from '../report/ReportScreen';
import { CertificationGoalScreen } from './CertificationGoalScreen';
import { CertificationScreen } from './CertificationScreen';

export type CertificationParams = {
  CaseImport: undefined;
  /** Opens the period that contains `date`, by default today. */
  Certification: { date: string } | undefined;
  CertificationGoal: undefined;
  Report: DateRange;
};

export const TAB_SCREENS: ScreenComponents = { Certification: CertificationScreen };
export const FULL_SCREENS: ScreenComponents = {
  CaseImport: CaseImportScreen,
  CertificationGoal: CertificationGoalScreen,
  Report: ReportScreen,
};
