import { convertHtmlToSharedText, type FolderTree } from '@primed/domain';
import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Chip } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { showErrorToast } from '../../../components/toasts';
import { useDevice } from '../../../device/DeviceContext';
import type { NoteSession } from '../../../services/notes/noteSession';
import { isBlankNote } from '../../../services/notes/noteSessionState';
import { showActionSheet, type Action } from '../../../store/overlayStore';
import { formatFolderName, formatNoteTitle } from '../noteLabels';
import { confirmNoteDeletion, showFolderPicker } from '../noteOverlays';
import { useFolderTree } from '../useFolderTree';

interface NoteMenuProps {
  session: NoteSession;
  /** Called before the sheet opens. */
  onOpen(): void;
}

/** Names the folder of the open note, and opens the folder picker. */
export function FolderChip({ session, onOpen }: NoteMenuProps): ReactNode {
  const { t } = useTranslation();
  const { data: tree } = useFolderTree();
  const folderId = useStore(session.store, (state) => state.draft.folderId);
  if (!tree) return null;
  const name = formatFolderName(tree, folderId);
  return (
    <Chip
      hasMenu
      icon={Folder}
      label={name}
      accessibilityLabel={t('notes.editor.folderLabel', { name })}
      onPress={() => {
        onOpen();
        chooseFolder(session, tree);
      }}
    />
  );
}

export function NoteActionsButton({ session, onOpen }: NoteMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useDevice();
  const { data: tree } = useFolderTree();

  function shareNote(): Promise<void> {
    const { title, html } = session.store.getState().draft;
    return sharing.shareText(`${title}\n\n${convertHtmlToSharedText(html ?? '')}`.trim());
  }

  async function deleteAfterConfirmation(): Promise<void> {
    if (!(await confirmNoteDeletion(session.store.getState().draft))) return;
    await session.deleteNote();
    navigation.goBack();
  }

  function showActions(): void {
    const { draft } = session.store.getState();
    const actions: Action[] = [];
    if (tree)
      actions.push({
        icon: FolderInput,
        label: t('notes.move.label'),
        onPress: () => chooseFolder(session, tree),
      });
    if (draft.kind === 'note' && !isBlankNote(draft))
      actions.push({
        icon: Share,
        label: t('notes.editor.share'),
        onPress: () => shareNote().catch(showErrorToast),
      });
    actions.push({
      icon: Trash,
      label: t('common.delete'),
      isDestructive: true,
      onPress: () => deleteAfterConfirmation().catch(showErrorToast),
    });
    onOpen();
    showActionSheet({ title: formatNoteTitle(draft), actions });
  }

  return <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={showActions} />;
}

function chooseFolder(session: NoteSession, tree: FolderTree): void {
  const { draft } = session.store.getState();
  showFolderPicker({
    tree,
    currentFolderId: draft.folderId,
    subtitle: formatNoteTitle(draft),
    onSelect: (folderId) => session.moveNote(folderId).catch(showErrorToast),
  });
}
