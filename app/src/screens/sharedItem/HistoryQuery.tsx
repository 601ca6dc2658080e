import { useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import type { ApiClient } from '../../services/apiClient';
import { getErrorCode } from '../../services/appError';
import { useAccount } from '../../store/AuthContext';
import { useIsOnline } from '../../store/connectivityStore';
import { MissingItem } from './MissingItem';

interface HistoryQueryProps<Data> {
  queryKey: unknown[];
  fetchData(api: ApiClient): Promise<Data>;
  children(data: Data): ReactNode;
}

/** Loads past versions, which only the server has. Offline it says so, and loads them on reconnect. */
export function HistoryQuery<Data>({ queryKey, fetchData, children }: HistoryQueryProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey,
    queryFn: () => fetchData(api),
    enabled: isOnline,
    meta: { tables: ['shared_items'] },
  });

  if (getErrorCode(query.error) === 'not_found') return <MissingItem />;
  if (!isOnline && query.data === undefined) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={t('sharedItem.history.offlineTitle')}
        hint={t('sharedItem.history.offlineHint')}
      />
    );
  }
  return <QueryView query={query}>{children}</QueryView>;
}
