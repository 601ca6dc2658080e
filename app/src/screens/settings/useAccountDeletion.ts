import { useMutation } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toasts';
import { listTeamsBlockingAccountDeletion } from '../../database/teams';
import { useProfile } from '../../hooks/useProfile';
import { useAppNavigation } from '../../navigation/screenParams';
import { getErrorCode } from '../../services/appError';
import { useAccount, useAuth } from '../../store/AuthContext';
import { useIsOnline } from '../../store/connectivityStore';
import { confirmAction, showActionSheet } from '../../store/overlayStore';

/** Asks for confirmation and deletes the account. The only admin of a team is sent to its members instead. */
export function useAccountDeletion(): { requestDeletion(): void; isDeleting: boolean } {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { email } = useProfile();
  const { database, sync, userId } = useAccount();
  const { deleteAccount } = useAuth();

  async function showBlockingTeams(): Promise<void> {
    await sync.syncNow();
    const teams = await listTeamsBlockingAccountDeletion(database, userId);
    showActionSheet({
      title: t('settings.deleteAccount.lastAdminTitle'),
      subtitle: t('settings.deleteAccount.lastAdminMessage'),
      actions: teams.map((team) => ({
        icon: Users,
        label: team.name,
        description: t('settings.deleteAccount.lastAdminHint'),
        onPress: () => navigation.navigate('TeamMembers', { teamId: team.id }),
      })),
    });
  }

  const deletion = useMutation({
    async mutationFn() {
      try {
        await deleteAccount();
        showToast(t('settings.deleteAccount.deleted'));
      } catch (error) {
        if (getErrorCode(error) !== 'last_admin') throw error;
        await showBlockingTeams();
      }
    },
  });

  async function requestDeletion(): Promise<void> {
    if (!isOnline) return showToast(t('settings.deleteAccount.offline'), 'info');
    const isConfirmed = await confirmAction({
      title: t('settings.deleteAccount.title'),
      message: t('settings.deleteAccount.message', { email }),
      confirmLabel: t('settings.deleteAccount.action'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return { requestDeletion, isDeleting: deletion.isPending };
}
