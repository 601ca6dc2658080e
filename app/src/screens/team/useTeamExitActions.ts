import type { Team } from '@primed/domain';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { RowAction } from '../../components/SwipeableRow';
import { showToast } from '../../components/toasts';
import { hasOtherAdmin } from '../../database/teams';
import { useAppNavigation } from '../../navigation/screenParams';
import { deleteTeam, leaveTeam } from '../../services/teams/teamApi';
import { useAccount } from '../../store/AuthContext';
import { confirmAction } from '../../store/overlayStore';
import { runOnlineAction } from './runOnlineAction';

/** Returns Leave, unless the user is the only member, and Delete for an admin. Both close the team's screens. */
export function useTeamExitActions({ id: teamId, name, role, memberCount }: Team): RowAction[] {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();

  function closeTeamScreens(): void {
    const { routes } = navigation.getState();
    const firstIndex = routes.findIndex(
      ({ params }) => params && 'teamId' in params && params.teamId === teamId,
    );
    if (firstIndex > 0) navigation.pop(routes.length - firstIndex);
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('team.delete.title', { name }),
      message: t('team.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTeam(account, teamId);
    closeTeamScreens();
    showToast(t('team.delete.done', { name }));
  }

  async function explainLastAdmin(): Promise<void> {
    const shouldShowMembers = await confirmAction({
      title: t('team.leave.lastAdminTitle'),
      message: t('errors.last_admin'),
      confirmLabel: t('team.leave.chooseAdmin'),
    });
    if (shouldShowMembers) navigation.navigate('TeamMembers', { teamId });
  }

  async function confirmLeaving(): Promise<void> {
    const { database, userId } = account;
    if (role === 'admin' && !(await hasOtherAdmin(database, teamId, userId))) return explainLastAdmin();
    const isConfirmed = await confirmAction({
      title: t('team.leave.title', { name }),
      message: t('team.leave.message'),
      confirmLabel: t('team.leave.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await leaveTeam(account, { teamId, userId });
    closeTeamScreens();
    showToast(t('team.leave.done', { name }));
  }

  const leaveAction = {
    label: t('team.leave.action'),
    icon: LogOut,
    isDestructive: true,
    onPress: () => runOnlineAction(confirmLeaving),
  };
  const deleteAction = {
    label: t('team.delete.action'),
    icon: Trash,
    isDestructive: true,
    onPress: () => runOnlineAction(confirmDeletion),
  };
  if (role === 'member') return [leaveAction];
  return memberCount > 1 ? [leaveAction, deleteAction] : [deleteAction];
}
