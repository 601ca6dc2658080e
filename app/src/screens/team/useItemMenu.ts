import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { queueItemDeletion } from '../../database/itemEdits';
import type { ItemSummary } from '../../database/sharedItemsView';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useAppNavigation } from '../../navigation/screenParams';
import { playSelectionHaptic } from '../../services/haptics';
import { showActionSheet } from '../../store/overlayStore';
import { confirmItemDeletion } from '../sharedItem/confirmItemDeletion';

/** Returns a function that opens an admin's shortcuts to Edit and Delete. The item's screen also has both. */
export function useItemMenu(teamId: string, { id: itemId, kind, title }: ItemSummary): () => void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deletion = useLocalMutation(queueItemDeletion);

  async function confirmDeletion(): Promise<void> {
    if (await confirmItemDeletion(title)) deletion.mutate(itemId);
  }

  return () => {
    playSelectionHaptic();
    showActionSheet({
      title,
      actions: [
        {
          label: t('common.edit'),
          icon: Pencil,
          onPress: () => navigation.navigate('SharedItemEditor', { teamId, kind, itemId }),
        },
        { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
      ],
    });
  };
}
