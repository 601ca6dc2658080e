import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/QueryView';
import { ScreenScrollView } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useSyncActivity } from '../../hooks/useSyncActivity';
import { useAccount } from '../../store/AuthContext';
import { useIsOnline } from '../../store/connectivityStore';

/** Replaces a list that is empty only because the team has not been downloaded yet. */
export function FirstDownloadState(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  const { errorCode } = useSyncActivity();
  if (isOnline && !errorCode) return <Skeleton />;
  return (
    <ScreenScrollView>
      <ErrorState
        title={t('team.items.notDownloadedTitle')}
        hint={t('team.items.notDownloadedHint')}
        onRetry={sync.syncNow}
      />
    </ScreenScrollView>
  );
}
