import type { ScreenComponents } from '../../navigation/screenParams';
import { FileViewerScreen } from './FileViewerScreen';

export const TAB_SCREENS: ScreenComponents = {};
export const FULL_SCREENS: ScreenComponents = { FileViewer: FileViewerScreen };
