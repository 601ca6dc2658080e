import type { Team, TeamMember } from '@primed/domain';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { CardSegment, RowGroup } from '../../components/Card';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { VirtualList } from '../../components/VirtualList';
import { SPACING } from '../../constants/layout';
import { listTeamMembers } from '../../database/teams';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useTeam } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigation/screenParams';
import { useIsOnline } from '../../store/connectivityStore';
import { FirstDownloadState } from './FirstDownloadState';
import { MemberRow } from './MemberRow';
import { TeamQueryView } from './TeamQueryView';
import { useSyncOnMount } from './useSyncOnMount';
import { useTeamExitActions } from './useTeamExitActions';

export function TeamMembersScreen({ route }: ScreenProps<'TeamMembers'>): ReactNode {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const teamQuery = useTeam(teamId);
  const membersQuery = useLocalQuery({
    key: ['teamMembers', teamId],
    tables: ['team_members'],
    read: (reader) => listTeamMembers(reader, teamId),
  });
  useSyncOnMount();
  return (
    <Screen>
      <ScreenHeader title={teamQuery.data?.name} />
      {!isOnline && <Banner icon={CloudOff} message={t('team.members.offline')} style={styles.banner} />}
      <TeamQueryView query={teamQuery}>
        {(team) => (
          <QueryView query={membersQuery}>
            {(members) =>
              members.length > 0 ? <MemberList team={team} members={members} /> : <FirstDownloadState />
            }
          </QueryView>
        )}
      </TeamQueryView>
    </Screen>
  );
}

function MemberList({ team, members }: { team: Team; members: TeamMember[] }): ReactNode {
  const { t } = useTranslation();
  const exitActions = useTeamExitActions(team);
  const adminCount = members.filter((member) => member.role === 'admin').length;
  const countsByRole = { admin: adminCount, member: members.length - adminCount };

  function renderMember({ item: member, index }: ListRenderItemInfo<TeamMember>): ReactElement {
    const { role } = member;
    const isFirst = members[index - 1]?.role !== role;
    const isOnlyAdmin = role === 'admin' && adminCount === 1;
    return (
      <>
        {isFirst && (
          <SectionHeader title={t(`team.members.sections.${role}`, { total: countsByRole[role] })} />
        )}
        <CardSegment isFirst={isFirst} isLast={members[index + 1]?.role !== role}>
          <MemberRow member={member} hasMenu={team.role === 'admin' && !isOnlyAdmin} />
        </CardSegment>
      </>
    );
  }

  return (
    <VirtualList
      data={members}
      keyExtractor={(member) => member.userId}
      renderItem={renderMember}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <RowGroup style={styles.exitActions}>
          {exitActions.map(({ label, icon, onPress }) => (
            <ListRow
              key={label}
              title={label}
              titleColor="error"
              leading={<IconTile icon={icon} tone="error" />}
              trailing={null}
              onPress={onPress}
            />
          ))}
        </RowGroup>
      }
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  exitActions: { marginTop: SPACING.xl },
});
