import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen } from '../../components/Screen';
import { SyncBanner } from '../../components/SyncBanner';
import { useTeam } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigation/screenParams';
import { AutosaveBanners } from './AutosaveBanners';
import { TeamHeaderActions } from './TeamHeaderActions';
import { TeamQueryView } from './TeamQueryView';
import { TeamTabs } from './TeamTabs';
import { useSyncOnMount } from './useSyncOnMount';

export function TeamScreen({ route }: ScreenProps<'Team'>): ReactNode {
  const teamQuery = useTeam(route.params.teamId);
  useSyncOnMount();
  return (
    <Screen>
      <ScreenHeader title={teamQuery.data?.name} isTitleLeading>
        {teamQuery.data && <TeamHeaderActions team={teamQuery.data} />}
      </ScreenHeader>
      <SyncBanner />
      {teamQuery.data?.role === 'admin' && <AutosaveBanners teamId={teamQuery.data.id} />}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        <TeamQueryView query={teamQuery}>{(team) => <TeamTabs team={team} />}</TeamQueryView>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
