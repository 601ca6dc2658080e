import type { ScreenComponents } from '../../navigation/screenParams';
import { GuidelineScreen } from './GuidelineScreen';
import { GuidelinesScreen } from './GuidelinesScreen';

export type GuidelineParams = {
  Guidelines: undefined;
  /** The key points that occur in `passage` come first, with the terms of `query` highlighted. */
  Guideline: { guidelineId: string; passage?: string; query?: string };
};

export const TAB_SCREENS: ScreenComponents = { Guidelines: GuidelinesScreen, Guideline: GuidelineScreen };
export const FULL_SCREENS: ScreenComponents = {};
