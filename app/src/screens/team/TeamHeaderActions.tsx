import { MAX_TEAM_NAME_LENGTH, type Team } from '@primed/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useAppNavigation } from '../../navigation/screenParams';
import { renameTeam } from '../../services/teams/teamApi';
import { useAccount } from '../../store/AuthContext';
import { promptText, showActionSheet } from '../../store/overlayStore';
import { InviteSheet } from './InviteSheet';
import { runOnlineAction } from './runOnlineAction';
import { formatTeamDetails } from './teamText';
import { useInviteSheet } from './useInviteSheet';
import { useTeamExitActions } from './useTeamExitActions';

export function TeamHeaderActions({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const exitActions = useTeamExitActions(team);
  const { sheetProps, showRecentInvite, showNewInvite } = useInviteSheet(team);
  const isAdmin = team.role === 'admin';

  function promptNewName(): void {
    promptText({
      title: t('team.rename.action'),
      fieldLabel: t('team.nameLabel'),
      initialValue: team.name,
      maxLength: MAX_TEAM_NAME_LENGTH,
      confirmLabel: t('common.save'),
      onSubmit: (name) => renameTeam(account, team.id, name),
    });
  }

  function showMenu(): void {
    const params = { teamId: team.id };
    const adminActions = [
      {
        label: t('team.invites.title'),
        icon: KeyRound,
        onPress: () => navigation.navigate('TeamInvites', params),
      },
      { label: t('team.rename.action'), icon: Pencil, onPress: () => runOnlineAction(promptNewName) },
    ];
    showActionSheet({
      title: team.name,
      subtitle: formatTeamDetails(team),
      actions: [
        {
          label: t('team.members.title'),
          icon: Users,
          onPress: () => navigation.navigate('TeamMembers', params),
        },
        ...(isAdmin ? adminActions : []),
        ...exitActions,
      ],
    });
  }

  return (
    <>
      {isAdmin && <IconButton icon={UserPlus} label={t('team.invite.action')} onPress={showRecentInvite} />}
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={showMenu} />
      <InviteSheet {...sheetProps} onCreate={showNewInvite} />
    </>
  );
}
