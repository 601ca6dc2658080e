import { formatInviteCode, type Invite, type Team } from '@primed/domain';
import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SwipeableRow } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toasts';
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../../constants/layout';
import { useTeam } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigation/screenParams';
import { listInvites, revokeInvite } from '../../services/teams/teamApi';
import { useAccount } from '../../store/AuthContext';
import { useIsOnline } from '../../store/connectivityStore';
import { confirmAction } from '../../store/overlayStore';
import { InviteSheet } from './InviteSheet';
import { runOnlineAction } from './runOnlineAction';
import { TeamQueryView } from './TeamQueryView';
import { formatInviteValidity } from './teamText';
import { INVITES_QUERY_KEY, useInviteSheet } from './useInviteSheet';

export function TeamInvitesScreen({ route }: ScreenProps<'TeamInvites'>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const teamQuery = useTeam(route.params.teamId);
  return (
    <Screen>
      <ScreenHeader title={t('team.invites.title')} />
      {isOnline ? (
        <TeamQueryView query={teamQuery}>{(team) => <InviteList team={team} />}</TeamQueryView>
      ) : (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('team.invites.offlineTitle')}
          hint={t('team.invites.offlineHint')}
        />
      )}
    </Screen>
  );
}

function InviteList({ team }: { team: Team }): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { sheetProps, showInvite, showNewInvite } = useInviteSheet(team);
  const invitesQuery = useQuery({
    queryKey: [INVITES_QUERY_KEY, team.id],
    queryFn: () => listInvites(account, team.id),
    gcTime: 0,
  });

  async function confirmRevocation(invite: Invite): Promise<void> {
    sheetProps.onClose();
    const isConfirmed = await confirmAction({
      title: t('team.invites.revokeTitle', { code: formatInviteCode(invite.code) }),
      message: t('team.invites.revokeMessage'),
      confirmLabel: t('team.invites.revoke'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeInvite(account, invite).finally(invitesQuery.refetch);
    showToast(t('team.invites.revoked'));
  }

  function handleRevoke(invite: Invite): void {
    runOnlineAction(() => confirmRevocation(invite));
  }

  function renderInvites(invites: Invite[]): ReactNode {
    if (invites.length === 0) {
      return (
        <EmptyState icon={KeyRound} title={t('team.invites.emptyTitle')} hint={t('team.invites.emptyHint')}>
          <Button icon={Plus} label={t('team.invites.create')} onPress={showNewInvite} />
        </EmptyState>
      );
    }
    return (
      <>
        <ScreenScrollView contentContainerStyle={styles.content}>
          <Text variant="caption" color="textSecondary" style={styles.hint}>
            {t('team.invites.hint', { name: team.name })}
          </Text>
          <RowGroup>
            {invites.map((invite) => (
              <InviteRow
                key={invite.code}
                invite={invite}
                onPress={() => showInvite(invite)}
                onRevoke={() => handleRevoke(invite)}
              />
            ))}
          </RowGroup>
        </ScreenScrollView>
        <FloatingButton label={t('team.invites.create')} onPress={showNewInvite} />
      </>
    );
  }

  return (
    <>
      <QueryView query={invitesQuery}>{renderInvites}</QueryView>
      <InviteSheet {...sheetProps} onRevoke={handleRevoke} />
    </>
  );
}

interface InviteRowProps {
  invite: Invite;
  onPress(): void;
  onRevoke(): void;
}

function InviteRow({ invite, onPress, onRevoke }: InviteRowProps): ReactNode {
  const { t } = useTranslation();
  const title = formatInviteCode(invite.code);
  const actions = [{ label: t('team.invites.revoke'), icon: Ban, isDestructive: true, onPress: onRevoke }];
  return (
    <SwipeableRow itemId={invite.code} title={title} actions={actions} onPress={onPress}>
      {(pressProps) => (
        <ListRow
          icon={KeyRound}
          title={title}
          subtitle={formatInviteValidity(invite)}
          subtitleLineCount={2}
          {...pressProps}
        />
      )}
    </SwipeableRow>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  hint: { paddingHorizontal: SPACING.xs },
});
