import type { TeamMember } from '@primed/domain';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toasts';
import { removeMember, setMemberRole } from '../../services/teams/teamApi';
import { useAccount } from '../../store/AuthContext';
import { confirmAction, showActionSheet } from '../../store/overlayStore';
import { runOnlineAction } from './runOnlineAction';

/** Returns a function that opens an admin's actions on `member`. */
export function useMemberMenu(member: TeamMember): () => void {
  const { t } = useTranslation();
  const account = useAccount();
  const name = member.displayName;
  const isCurrentUser = member.userId === account.userId;

  async function promoteMember(): Promise<void> {
    await setMemberRole(account, member, 'admin');
    showToast(t('team.members.promoted', { name }));
  }

  function confirmOwnDemotion(): Promise<boolean> {
    return confirmAction({
      title: t('team.members.demoteSelfTitle'),
      message: t('team.members.demoteSelfMessage'),
      confirmLabel: t('common.continue'),
      isDestructive: true,
    });
  }

  async function demoteMember(): Promise<void> {
    if (isCurrentUser && !(await confirmOwnDemotion())) return;
    await setMemberRole(account, member, 'member');
    showToast(t('team.members.demoted', { name }));
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('team.members.removeTitle', { name }),
      message: t('team.members.removeMessage'),
      confirmLabel: t('team.members.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(account, member);
    showToast(t('team.members.removed', { name }));
  }

  const promoteAction = {
    label: t('team.members.promote'),
    description: t('team.members.promoteHint'),
    icon: ShieldCheck,
    onPress: () => runOnlineAction(promoteMember),
  };
  const demoteAction = {
    label: t('team.members.demote'),
    description: t('team.members.demoteHint'),
    icon: User,
    onPress: () => runOnlineAction(demoteMember),
  };
  const removeAction = {
    label: t('team.members.remove'),
    icon: UserMinus,
    isDestructive: true,
    onPress: () => runOnlineAction(confirmRemoval),
  };
  const roleAction = member.role === 'admin' ? demoteAction : promoteAction;
  const actions = isCurrentUser ? [roleAction] : [roleAction, removeAction];
  return () => showActionSheet({ title: name, subtitle: member.email ?? undefined, actions });
}
