import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/history';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toasts';
import { queueItemDeletion } from '../../database/itemEdits';
import type { LocalItem } from '../../database/sharedItemsView';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useTeam } from '../../hooks/useTeams';
import { useAppNavigation } from '../../navigation/screenParams';
import { showActionSheet, type Action } from '../../store/overlayStore';
import { confirmItemDeletion } from './confirmItemDeletion';
import { copyItem } from './copyItem';

interface ItemActions {
  isAdmin: boolean;
  openEditor(): void;
  openHistory(): void;
  openMenu(): void;
}

export function useItemActions({ item, serverItem, edit }: LocalItem): ItemActions {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: itemId, teamId, kind, title } = item;
  const { data: team } = useTeam(teamId);
  const deletion = useLocalMutation(queueItemDeletion);
  const isAdmin = team?.role === 'admin';

  function openEditor(): void {
    navigation.navigate('SharedItemEditor', { teamId, kind, itemId });
    // A draft without a server item is saved under a new id, which this screen would not show.
    if (edit?.rejectionCode && !serverItem) navigation.goBack();
  }

  function openHistory(): void {
    navigation.navigate('SharedItemHistory', { teamId, itemId });
  }

  function handleDeletion(): void {
    showToast(t('sharedItem.deletion.done'));
    navigation.goBack();
  }

  async function confirmDeletion(): Promise<void> {
    if (await confirmItemDeletion(title)) deletion.mutate(itemId, { onSuccess: handleDeletion });
  }

  function openMenu(): void {
    const actions: (Action | false)[] = [
      isAdmin && { icon: Pencil, label: t('common.edit'), onPress: openEditor },
      serverItem !== null && { icon: History, label: t('sharedItem.history.title'), onPress: openHistory },
      { icon: Copy, label: t('sharedItem.copyText'), onPress: () => copyItem(item) },
      isAdmin && { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: confirmDeletion },
    ];
    showActionSheet({ title, subtitle: team?.name, actions: actions.filter((action) => action !== false) });
  }

  return { isAdmin, openEditor, openHistory, openMenu };
}
