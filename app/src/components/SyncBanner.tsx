import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import { useLastSyncedAt, useSyncActivity } from '../hooks/useSyncActivity';
import { useAccount } from '../store/AuthContext';
import { useIsOnline } from '../store/connectivityStore';
import { Banner } from './Banner';

/** Goes below the header of a list of synced data. Shows the offline state and the progress of a long pull. */
export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const { progress, isSyncing, errorCode } = useSyncActivity();
  const isFirstSync = useLastSyncedAt() === null;

  if (!isOnline) return <Banner icon={CloudOff} message={t('common.offline')} style={styles.banner} />;
  if (progress !== null || (isFirstSync && isSyncing)) {
    const message =
      progress === null
        ? t('common.downloading')
        : t('common.downloadingProgress', { percent: Math.round(progress * 100) });
    return <Banner icon={CloudDownload} tone="accent" message={message} style={styles.banner} />;
  }
  if (isFirstSync && errorCode) {
    const action = { label: t('common.retry'), onPress: sync.syncNow };
    return (
      <Banner icon={CloudAlert} message={t('common.downloadFailed')} action={action} style={styles.banner} />
    );
  }
  return null;
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm } });
