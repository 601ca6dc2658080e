import type { ScreenComponents } from '../../navigation/screenParams';

export type NoteParams = Record<never, never>;

export const TAB_SCREENS: ScreenComponents = { Notes: () => null };
export const FULL_SCREENS: ScreenComponents = {};
