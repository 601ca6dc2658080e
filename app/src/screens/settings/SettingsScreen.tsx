import Constants from 'expo-constants';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { RowGroup } from '../../components/Card';
import { TabHeader } from '../../components/ScreenHeader';
import { Icon } from '../../components/Icon';
import { IconTile, InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../constants/theme';
import { countRows } from '../../database/localDatabase';
import { useCaseExport } from '../../hooks/useCaseExport';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useProfile } from '../../hooks/useProfile';
import { formatFullDate } from '../../localization/formatters';
import { useAppNavigation } from '../../navigation/screenParams';
import { APPEARANCES, useAppearanceStore } from '../../store/appearanceStore';
import { useAccountDeletion } from './useAccountDeletion';
import { useSignOut } from './useSignOut';
import { useSyncSummary } from './useSyncSummary';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { displayName, credential, email } = useProfile();
  const { appearance, setAppearance } = useAppearanceStore();
  return (
    <Screen>
      <TabHeader title={t('settings.title')} />
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            leading={<InitialsTile name={displayName} size={56} isRound />}
            title={credential ? `${displayName}, ${credential}` : displayName}
            titleVariant="title"
            subtitle={email}
            style={styles.profile}
            onPress={() => navigation.navigate('Profile')}
          />
        </RowGroup>
        <Section title={t('settings.appearance.title')}>
          <SegmentedControl
            label={t('settings.appearance.title')}
            options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearance.${value}`) }))}
            value={appearance}
            onChange={setAppearance}
          />
        </Section>
        <Section title={t('settings.data')}>
          <DataRows />
        </Section>
        <AccountRows />
        <Text variant="caption" color="textSecondary" isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

function DataRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { disclaimerAcceptedAt } = useProfile();
  const syncSummary = useSyncSummary();
  const { exportCases, isExporting } = useCaseExport();
  const { data: caseCount = 0 } = useLocalQuery({
    key: ['totalCaseCount'],
    tables: ['cases'],
    read: (reader) => countRows(reader, 'cases'),
  });
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={syncSummary.icon} tone={syncSummary.tone} />}
        title={t('settings.sync.title')}
        subtitle={syncSummary.title}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <ListRow
        icon={Download}
        title={t('settings.export.title')}
        subtitle={t('settings.export.count', { count: caseCount })}
        trailing={isExporting ? <Spinner /> : undefined}
        onPress={exportCases}
      />
      <ListRow
        icon={Upload}
        title={t('settings.import.title')}
        subtitle={t('settings.import.hint')}
        onPress={() => navigation.navigate('CaseImport')}
      />
      <ListRow
        icon={ShieldCheck}
        title={t('settings.disclaimer.title')}
        subtitle={t('settings.disclaimer.accepted', { date: formatFullDate(disclaimerAcceptedAt) })}
        onPress={() => navigation.navigate('Disclaimer')}
      />
    </RowGroup>
  );
}

function AccountRows(): ReactNode {
  const { t } = useTranslation();
  const { requestSignOut, isSigningOut } = useSignOut();
  const { requestDeletion, isDeleting } = useAccountDeletion();
  const isBusy = isSigningOut || isDeleting;
  return (
    <RowGroup>
      <ListRow
        leading={<Icon icon={LogOut} />}
        title={t('settings.signOut.action')}
        trailing={isSigningOut && <Spinner />}
        disabled={isBusy}
        onPress={requestSignOut}
      />
      <ListRow
        leading={<Icon icon={Trash} color="error" />}
        title={t('settings.deleteAccount.action')}
        titleColor="error"
        trailing={isDeleting && <Spinner />}
        disabled={isBusy}
        onPress={requestDeletion}
      />
    </RowGroup>
  );
}

function Spinner(): ReactNode {
  return <ActivityIndicator aria-hidden color={useTheme().colors.accent} />;
}

const styles = StyleSheet.create({ profile: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg } });
