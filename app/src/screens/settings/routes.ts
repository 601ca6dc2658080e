import type { ScreenComponents } from '../../navigation/screenParams';

export type SettingsParams = Record<never, never>;

export const TAB_SCREENS: ScreenComponents = { Settings: () => null };
export const FULL_SCREENS: ScreenComponents = {};
