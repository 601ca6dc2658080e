import type { ScreenComponents } from '../../navigation/screenParams';
import { CaseFormScreen } from './form/CaseFormScreen';
import { LogbookScreen } from './list/LogbookScreen';
import { StatsScreen } from './stats/StatsScreen';

export type LogbookParams = {
  CaseForm: { caseId?: string; duplicatedCaseId?: string } | undefined;
  Stats: undefined;
};

export const TAB_SCREENS: ScreenComponents = { Logbook: LogbookScreen, Stats: StatsScreen };
export const FULL_SCREENS: ScreenComponents = { CaseForm: CaseFormScreen };
