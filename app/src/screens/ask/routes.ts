import type { ScreenComponents } from '../../navigation/screenParams';

export type AskParams = Record<never, never>;

export const TAB_SCREENS: ScreenComponents = { Ask: () => null };
export const FULL_SCREENS: ScreenComponents = {};
