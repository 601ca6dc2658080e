import type { ScreenComponents } from '../../navigation/screenParams';

export type FileParams = Record<never, never>;

export const TAB_SCREENS: ScreenComponents = {};
export const FULL_SCREENS: ScreenComponents = {};
