import type { ScreenComponents } from '../../navigation/screenParams';

export type GuidelineParams = Record<never, never>;

export const TAB_SCREENS: ScreenComponents = {};
export const FULL_SCREENS: ScreenComponents = {};
