import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { GENERAL_SOURCE, type SourceSelection } from '../../database/drafts';
import { openTab, useAppNavigation } from '../../navigation/screenParams';
import { showActionSheet, type Action } from '../../store/overlayStore';
import type { ChatSourceState } from './useChatSource';

/** The chip that names the chat's source, or the item that it is about, and opens the choices. */
export function SourceSelector({ source }: { source: ChatSourceState }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { selection, teams, item, selectSource } = source;

  function createChoice(choice: SourceSelection): Pick<Action, 'isSelected' | 'onPress'> {
    const isSelected = choice.teamId === selection.teamId && choice.sharedItemId === selection.sharedItemId;
    return { isSelected, onPress: () => selectSource(choice) };
  }

  const generalAction: Action = {
    ...createChoice(GENERAL_SOURCE),
    icon: BookOpen,
    label: t('ask.source.general'),
    description: t('ask.source.generalHint'),
  };
  const actions = [generalAction];
  for (const team of teams) {
    actions.push({
      ...createChoice({ teamId: team.id, sharedItemId: null }),
      icon: Users,
      label: t('ask.source.team', { teamName: team.name }),
      description: t('ask.source.teamHint'),
    });
  }
  if (item) {
    actions.push({
      ...createChoice(selection),
      icon: FileText,
      label: t('ask.source.item', { title: item.title }),
      description: t('ask.source.itemHint'),
    });
  }
  if (teams.length === 0) {
    actions.push({
      icon: UserPlus,
      label: t('ask.source.noTeam'),
      description: t('ask.source.noTeamHint'),
      onPress: () => openTab(navigation, 'Teams'),
    });
  }

  const { icon, label } = actions.find((action) => action.isSelected) ?? generalAction;
  return (
    <Chip
      hasMenu
      icon={icon}
      label={label}
      accessibilityLabel={t('ask.source.label', { source: label })}
      onPress={() => showActionSheet({ title: t('ask.source.title'), actions })}
    />
  );
}
