import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SyncStatus } from '../database/records';
import { Icon } from './Icon';

/** Marks a row whose change is pending or rejected. Renders nothing for a synced row. */
export function SyncStatusIcon({ status }: { status: SyncStatus }): ReactNode {
  const { t } = useTranslation();
  if (status === 'synced') return null;
  const isRejected = status === 'rejected';
  return (
    <View accessible role="img" aria-label={t(isRejected ? 'common.syncRejected' : 'common.syncPending')}>
      <Icon
        icon={isRejected ? CloudAlert : CloudUpload}
        size={16}
        color={isRejected ? 'error' : 'textSecondary'}
      />
    </View>
  );
}
