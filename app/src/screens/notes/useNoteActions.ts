import { MAX_NOTE_TITLE_LENGTH, type FolderTree } from '@primed/domain';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { RowAction } from '../../components/SwipeableRow';
import { deleteNote, updateNote } from '../../database/notes';
import type { NoteSummary } from '../../database/notesList';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useAccount } from '../../store/AuthContext';
import { promptText } from '../../store/overlayStore';
import { formatNoteTitle } from './noteLabels';
import { confirmNoteDeletion, showFolderPicker, showMovedToast } from './noteOverlays';

/** Returns a function that lists the row actions of a note or document. */
export function useNoteActions(tree: FolderTree): (note: NoteSummary) => RowAction[] {
  const { t } = useTranslation();
  const { database } = useAccount();
  const update = useLocalMutation(updateNote);
  const deletion = useLocalMutation(deleteNote);

  function promptRename({ id, kind, title: initialValue }: NoteSummary): void {
    promptText({
      title: t(`notes.rename.${kind}`),
      fieldLabel: t('notes.rename.fieldLabel'),
      confirmLabel: t('common.save'),
      maxLength: MAX_NOTE_TITLE_LENGTH,
      initialValue,
      onSubmit: (title) => database.runTransaction((transaction) => updateNote(transaction, { id, title })),
    });
  }

  function chooseFolder(note: NoteSummary): void {
    showFolderPicker({
      tree,
      currentFolderId: note.folderId,
      subtitle: formatNoteTitle(note),
      onSelect: (folderId) =>
        update.mutate({ id: note.id, folderId }, { onSuccess: () => showMovedToast(tree, folderId) }),
    });
  }

  async function deleteAfterConfirmation(note: NoteSummary): Promise<void> {
    if (await confirmNoteDeletion(note)) deletion.mutate(note.id);
  }

  return (note) => [
    { icon: Pencil, label: t('common.rename'), onPress: () => promptRename(note) },
    { icon: FolderInput, label: t('notes.move.label'), onPress: () => chooseFolder(note) },
    {
      icon: Trash,
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => deleteAfterConfirmation(note),
    },
  ];
}
