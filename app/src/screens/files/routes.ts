import type { MediaType } from '@primed/domain';
import type { ScreenComponents } from '../../navigation/screenParams';
import { FileViewerScreen } from './FileViewerScreen';

export type FileParams = {
  FileViewer: { fileUrl: string; mimeType: MediaType; title: string; pageNumber?: number };
};

export const TAB_SCREENS: ScreenComponents = {};
export const FULL_SCREENS: ScreenComponents = { FileViewer: FileViewerScreen };
