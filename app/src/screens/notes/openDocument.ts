import type { NoteData } from '@primed/domain';
import type { Navigation } from '../../navigation/screenParams';
import { formatNoteTitle } from './noteLabels';

export function openDocument(navigation: Navigation, note: Omit<NoteData, 'html'>): void {
  const { fileUrl, mimeType } = note;
  if (fileUrl && mimeType)
    navigation.navigate('FileViewer', { fileUrl, mimeType, title: formatNoteTitle(note) });
}
