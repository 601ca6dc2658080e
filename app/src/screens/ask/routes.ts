import type { ScreenComponents } from '../../navigation/screenParams';
import { HistoryScreen } from '../history/HistoryScreen';
import { AskScreen } from './AskScreen';

export type AskParams = { History: undefined };

export const TAB_SCREENS: ScreenComponents = { Ask: AskScreen, History: HistoryScreen };
export const FULL_SCREENS: ScreenComponents = {};
