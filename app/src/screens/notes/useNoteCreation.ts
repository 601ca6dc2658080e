import type { FolderNode } from '@primed/domain';
import { randomUUID } from 'expo-crypto';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useTranslation } from 'react-i18next';
import { saveNote } from '../../database/notes';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useAppNavigation } from '../../navigation/screenParams';
import { playSuccessHaptic } from '../../services/haptics';
import { showActionSheet } from '../../store/overlayStore';
import { useDocumentPicker, type DocumentPicker, type ImportedFile } from '../files/useDocumentPicker';

const FILE_EXTENSION_PATTERN = /\.\w+$/;

interface NoteCreation {
  openNewNote(): void;
  showCreationSheet(): void;
  documentPicker: DocumentPicker;
}

/** Creates notes and documents in `folder`, or at the root without one. */
export function useNoteCreation(folder: FolderNode | undefined): NoteCreation {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const creation = useLocalMutation(saveNote);
  const folderId = folder?.id ?? null;
  const documentPicker = useDocumentPicker({ recoveryKey: `notes/${folderId ?? ''}`, onPick: saveDocument });

  function saveDocument({ url, mimeType, sizeBytes, fileName }: ImportedFile): void {
    const title = fileName.replace(FILE_EXTENSION_PATTERN, '');
    creation.mutate(
      { id: randomUUID(), kind: 'document', folderId, title, fileUrl: url, mimeType, sizeBytes },
      { onSuccess: playSuccessHaptic },
    );
  }

  function openNewNote(): void {
    navigation.navigate('NoteEditor', { noteId: randomUUID(), folderId });
  }

  function showCreationSheet(): void {
    showActionSheet({
      title: folder ? t('notes.create.inFolder', { name: folder.name }) : t('notes.create.label'),
      actions: [
        {
          icon: SquarePen,
          label: t('notes.create.note'),
          description: t('notes.create.noteHint'),
          onPress: openNewNote,
        },
        ...documentPicker.actions,
      ],
    });
  }

  return { openNewNote, showCreationSheet, documentPicker };
}
