import type { ScreenComponents } from '../../navigation/screenParams';

export type TeamParams = Record<never, never>;

export const TAB_SCREENS: ScreenComponents = { Teams: () => null };
export const FULL_SCREENS: ScreenComponents = {};
