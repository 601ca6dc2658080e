import { MAX_TEAM_NAME_LENGTH } from '@primed/domain';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { TabHeader } from '../../components/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { useTeams } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigation/screenParams';
import { createTeam } from '../../services/teams/teamApi';
import { useAccount } from '../../store/AuthContext';
import { useIsOnline } from '../../store/connectivityStore';
import { promptText } from '../../store/overlayStore';
import { runOnlineAction } from './runOnlineAction';
import { TeamCard } from './TeamCard';

export function TeamsScreen({ navigation }: ScreenProps<'Teams'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const teamsQuery = useTeams();

  function openTeam(teamId: string): void {
    navigation.navigate('Team', { teamId });
  }

  function promptTeamName(): void {
    promptText({
      title: t('team.create.title'),
      message: t('team.create.message'),
      fieldLabel: t('team.nameLabel'),
      placeholder: t('team.create.placeholder'),
      maxLength: MAX_TEAM_NAME_LENGTH,
      confirmLabel: t('team.create.confirm'),
      onSubmit: async (name) => openTeam((await createTeam(account, name)).id),
    });
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Teams')} />
      <SyncBanner />
      <QueryView query={teamsQuery}>
        {(teams) => (
          <ScreenScrollView refreshControl={<SyncRefreshControl />}>
            {teams.length === 0 && (
              <EmptyState icon={Users} title={t('team.list.emptyTitle')} hint={t('team.list.emptyHint')} />
            )}
            {teams.map((team) => (
              <TeamCard key={team.id} team={team} onPress={() => openTeam(team.id)} />
            ))}
            <Section title={t('team.list.add')}>
              <RowGroup>
                <ListRow
                  icon={KeyRound}
                  title={t('team.join.title')}
                  subtitle={t(isOnline ? 'team.list.joinHint' : 'team.needsConnection')}
                  subtitleLineCount={2}
                  onPress={() => runOnlineAction(() => navigation.navigate('JoinTeam'))}
                />
                <ListRow
                  icon={Plus}
                  title={t('team.create.title')}
                  subtitle={t(isOnline ? 'team.list.createHint' : 'team.needsConnection')}
                  subtitleLineCount={2}
                  onPress={() => runOnlineAction(promptTeamName)}
                />
              </RowGroup>
            </Section>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
