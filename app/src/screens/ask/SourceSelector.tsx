import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { GENERAL_SOURCE } from '../../database/drafts';
import { openTab, useAppNavigation } from '../../navigation/screenParams';
import { showActionSheet, type Action } from '../../store/overlayStore';
import type { ChatSourceState } from './useChatSource';

/** The chip that chooses the chat's source, and a chip for the item that the chat is about. */
export function SourceSelector({
  source,
  isItemVisible,
}: {
  source: ChatSourceState;
  isItemVisible: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { teams, team, item, selectSource } = source;
  const label = team ? t('ask.source.team', { teamName: team.name }) : t('ask.source.general');

  function openSheet(): void {
    const generalAction: Action = {
      icon: BookOpen,
      label: t('ask.source.general'),
      description: t('ask.source.generalHint'),
      isSelected: !team,
      onPress: () => selectSource(GENERAL_SOURCE),
    };
    const teamActions = teams.map(({ id, name }): Action => ({
      icon: Users,
      label: t('ask.source.team', { teamName: name }),
      description: t('ask.source.teamHint'),
      isSelected: id === team?.id,
      onPress() {
        if (id !== team?.id) selectSource({ teamId: id, sharedItemId: null });
      },
    }));
    const joinAction: Action = {
      icon: UserPlus,
      label: t('ask.source.noTeam'),
      description: t('ask.source.noTeamHint'),
      onPress: () => openTab(navigation, 'Teams'),
    };
    showActionSheet({
      title: t('ask.source.title'),
      actions: [generalAction, ...(teams.length > 0 ? teamActions : [joinAction])],
    });
  }

  return (
    <>
      <Chip
        hasMenu
        icon={team ? Users : BookOpen}
        label={label}
        accessibilityLabel={t('ask.source.label', { source: label })}
        onPress={openSheet}
      />
      {item && isItemVisible && (
        <Chip
          icon={FileText}
          label={item.title}
          accessibilityLabel={t('ask.source.item', { title: item.title })}
          onPress={() => navigation.navigate('SharedItem', { itemId: item.id })}
        />
      )}
    </>
  );
}
