import type { ScreenComponents } from '../../navigation/screenParams';

export type LogbookParams = Record<never, never>;

export const TAB_SCREENS: ScreenComponents = { Logbook: () => null };
export const FULL_SCREENS: ScreenComponents = {};
