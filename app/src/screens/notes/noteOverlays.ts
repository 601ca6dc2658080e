import { findFolder, flattenFolders, type FolderNode, type FolderTree, type NoteData } from '@primed/domain';
import Folder from 'lucide-react-native/icons/folder';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { showToast } from '../../components/toasts';
import { t } from '../../localization/i18n';
import { confirmAction, showActionSheet, type Action } from '../../store/overlayStore';
import { formatFolderPath, formatNoteTitle } from './noteLabels';

interface FolderPickerOptions {
  tree: FolderTree;
  currentFolderId: string | null;
  subtitle: string;
  /** The folders to offer beside the root. Defaults to all of them. */
  destinations?: FolderNode[];
  /** Called only if the choice differs from `currentFolderId`. */
  onSelect(folderId: string | null): void;
}

export function showFolderPicker({
  tree,
  currentFolderId,
  subtitle,
  destinations = flattenFolders(tree.roots),
  onSelect,
}: FolderPickerOptions): void {
  function createAction(node?: FolderNode): Action {
    const isSelected = node === findFolder(tree, currentFolderId);
    return {
      icon: node ? Folder : NotebookPen,
      label: node?.name ?? t('notes.root'),
      description: node ? formatFolderPath(tree, node.parentId) : t('notes.move.rootHint'),
      isSelected,
      onPress() {
        if (!isSelected) onSelect(node?.id ?? null);
      },
    };
  }
  showActionSheet({
    title: t('notes.move.title'),
    subtitle,
    actions: [createAction(), ...destinations.map(createAction)],
  });
}

export function showMovedToast(tree: FolderTree, folderId: string | null): void {
  const folder = findFolder(tree, folderId);
  showToast(folder ? t('notes.move.done', { name: folder.name }) : t('notes.move.doneAtRoot'));
}

export function confirmNoteDeletion(note: Pick<NoteData, 'kind' | 'title'>): Promise<boolean> {
  return confirmDeletion(note.kind, formatNoteTitle(note));
}

export function confirmDeletion(kind: NoteData['kind'] | 'folder', name: string): Promise<boolean> {
  return confirmAction({
    title: t('notes.delete.title', { name }),
    message: t(`notes.delete.${kind}`),
    confirmLabel: t('common.delete'),
    isDestructive: true,
  });
}
