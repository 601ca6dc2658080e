import type { ScreenComponents } from '../../navigation/screenParams';
import { NoteEditorScreen } from './editor/NoteEditorScreen';
import { FolderScreen } from './FolderScreen';
import { NotesScreen } from './NotesScreen';

export type NoteParams = {
  Folder: { folderId: string };
  NoteEditor: { noteId: string; folderId?: string | null };
};

export const TAB_SCREENS: ScreenComponents = { Notes: NotesScreen, Folder: FolderScreen };
export const FULL_SCREENS: ScreenComponents = { NoteEditor: NoteEditorScreen };
