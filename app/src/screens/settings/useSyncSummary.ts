import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../constants/colors';
import {
  getUnsyncedChanges,
  UNSYNCED_CHANGE_TABLES,
  type UnsyncedChanges,
} from '../../database/unsyncedChanges';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSyncActivity } from '../../hooks/useSyncActivity';
import { useIsOnline } from '../../store/connectivityStore';

interface SyncSummary {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  hint: string;
}

export function useUnsyncedChanges(): UnsyncedChanges | undefined {
  return useLocalQuery({ key: ['unsyncedChanges'], tables: UNSYNCED_CHANGE_TABLES, read: getUnsyncedChanges })
    .data;
}

/** Describes the state of sync that most needs the user's attention. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSyncing, errorCode } = useSyncActivity();
  const changes = useUnsyncedChanges();
  const rejectedCount = changes?.rejectedChanges.length ?? 0;
  const pendingTitle = changes?.pendingCount
    ? t('settings.sync.pending', { count: changes.pendingCount })
    : null;
  const waitingHint = t('settings.sync.hints.waiting');

  if (rejectedCount > 0) {
    const title = t('settings.sync.rejected', { count: rejectedCount });
    return { icon: CloudAlert, tone: 'error', title, hint: t('settings.sync.hints.rejected') };
  }
  if (!isOnline) {
    const title = pendingTitle ?? t('settings.sync.offline');
    return { icon: CloudOff, tone: 'warning', title, hint: waitingHint };
  }
  if (isSyncing || !changes) {
    const title = t('settings.sync.syncing');
    return { icon: RefreshCw, tone: 'accent', title, hint: t('settings.sync.hints.syncing') };
  }
  if (errorCode) {
    const title = pendingTitle ?? t('settings.sync.failed');
    return { icon: CloudAlert, tone: 'warning', title, hint: t(`errors.${errorCode}`) };
  }
  if (pendingTitle) return { icon: CloudUpload, tone: 'accent', title: pendingTitle, hint: waitingHint };
  return {
    icon: CloudCheck,
    tone: 'accent',
    title: t('settings.sync.synced'),
    hint: t('settings.sync.hints.synced'),
  };
}
