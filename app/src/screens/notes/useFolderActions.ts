import {
  canContainFolders,
  listValidParents,
  MAX_FOLDER_NAME_LENGTH,
  type FolderNode,
  type FolderTree,
} from '@primed/domain';
import { randomUUID } from 'expo-crypto';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { createFolder, deleteFolder, moveFolder, renameFolder } from '../../database/folders';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useAccount } from '../../store/AuthContext';
import { promptText, showActionSheet } from '../../store/overlayStore';
import { confirmDeletion, showFolderPicker, showMovedToast } from './noteOverlays';

interface FolderActions {
  /** Asks for a name and creates a folder inside `parent`, or at the root without one. */
  promptNewFolder(parent?: FolderNode): void;
  showFolderActions(tree: FolderTree, node: FolderNode): void;
}

interface FolderActionListeners {
  onCreate?(parent?: FolderNode): void;
  onDelete?(): void;
}

export function useFolderActions({ onCreate, onDelete }: FolderActionListeners = {}): FolderActions {
  const { t } = useTranslation();
  const { database } = useAccount();
  const move = useLocalMutation(moveFolder);
  const deletion = useLocalMutation(deleteFolder);
  const nameField = { fieldLabel: t('notes.folder.nameLabel'), maxLength: MAX_FOLDER_NAME_LENGTH };

  function promptNewFolder(parent?: FolderNode): void {
    promptText({
      ...nameField,
      title: t('notes.folder.create'),
      message: parent && t('notes.folder.location', { name: parent.name }),
      confirmLabel: t('notes.folder.createConfirm'),
      async onSubmit(name) {
        const folder = { id: randomUUID(), parentId: parent?.id ?? null, name };
        await database.runTransaction((transaction) => createFolder(transaction, folder));
        onCreate?.(parent);
      },
    });
  }

  function promptRename({ id, name: initialValue }: FolderNode): void {
    promptText({
      ...nameField,
      title: t('notes.folder.rename'),
      confirmLabel: t('common.save'),
      initialValue,
      onSubmit: (name) => database.runTransaction((transaction) => renameFolder(transaction, { id, name })),
    });
  }

  function chooseParent(tree: FolderTree, node: FolderNode): void {
    showFolderPicker({
      tree,
      currentFolderId: node.parentId,
      subtitle: t('notes.move.depthHint'),
      destinations: listValidParents(tree, node),
      onSelect: (parentId) =>
        move.mutate({ id: node.id, parentId }, { onSuccess: () => showMovedToast(tree, parentId) }),
    });
  }

  async function deleteAfterConfirmation(node: FolderNode): Promise<void> {
    if (await confirmDeletion('folder', node.name))
      deletion.mutate(node.id, { onSuccess: () => onDelete?.() });
  }

  function showFolderActions(tree: FolderTree, node: FolderNode): void {
    const creation = {
      icon: FolderPlus,
      label: t('notes.folder.createInside'),
      onPress: () => promptNewFolder(node),
    };
    showActionSheet({
      title: node.name,
      actions: [
        ...(canContainFolders(node) ? [creation] : []),
        { icon: Pencil, label: t('common.rename'), onPress: () => promptRename(node) },
        { icon: FolderInput, label: t('notes.move.label'), onPress: () => chooseParent(tree, node) },
        {
          icon: Trash,
          label: t('common.delete'),
          isDestructive: true,
          onPress: () => deleteAfterConfirmation(node),
        },
      ],
    });
  }

  return { promptNewFolder, showFolderActions };
}
