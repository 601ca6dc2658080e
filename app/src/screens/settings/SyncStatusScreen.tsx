import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, CardSegment } from '../../components/Card';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { SPACING } from '../../constants/layout';
import { requeueRecords } from '../../database/pendingRecords';
import { useLastSyncedAt, useSyncActivity } from '../../hooks/useSyncActivity';
import { formatElapsedTime } from '../../localization/formatters';
import { useAccount } from '../../store/AuthContext';
import { RejectedItemEditRow, RejectedRecordRow } from './RejectedChangeRow';
import { useSyncSummary, useUnsyncedChanges } from './useSyncSummary';

export function SyncStatusScreen(): ReactNode {
  const { t } = useTranslation();
  const changes = useUnsyncedChanges()?.rejectedChanges ?? [];
  return (
    <Screen>
      <ScreenHeader title={t('settings.sync.title')} />
      <VirtualList
        data={changes}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <>
            <SyncSummaryCard />
            {changes.length > 0 && <SectionHeader title={t('settings.sync.rejectedSection')} />}
          </>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === changes.length - 1}>
            {'itemId' in item ? <RejectedItemEditRow edit={item} /> : <RejectedRecordRow change={item} />}
          </CardSegment>
        )}
      />
    </Screen>
  );
}

function SyncSummaryCard(): ReactNode {
  const { t } = useTranslation();
  const { database, sync } = useAccount();
  const { icon, tone, title, hint } = useSyncSummary();
  const { progress } = useSyncActivity();
  const lastSyncedAt = useLastSyncedAt();
  const manualSync = useMutation({
    async mutationFn() {
      await database.runTransaction((transaction) => requeueRecords(transaction, 'rejected'));
      await sync.syncNow();
    },
  });

  return (
    <Card>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={64} isRound />
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {hint}
        </Text>
      </View>
      {progress !== null && <ProgressBar fraction={progress} label={t('settings.sync.syncing')} />}
      <Button
        variant="tonal"
        icon={RefreshCw}
        label={t('settings.sync.syncNow')}
        isLoading={manualSync.isPending}
        onPress={manualSync.mutate}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {lastSyncedAt
          ? t('settings.sync.lastSynced', { time: formatElapsedTime(lastSyncedAt) })
          : t('settings.sync.neverSynced')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
  summary: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.sm },
});
