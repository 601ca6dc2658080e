import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatError } from '../localization/formatters';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** Shows a skeleton while `query` loads, its error with Retry if it fails, and otherwise `children`. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.data !== undefined) return children(query.data);
  if (!query.error) return <Skeleton />;
  return (
    <ErrorState title={t('common.loadFailed')} hint={formatError(query.error)} onRetry={query.refetch} />
  );
}

export function ErrorState({
  title,
  hint,
  onRetry,
}: {
  title: string;
  hint: string;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={TriangleAlert} tone="warning" title={title} hint={hint}>
      <Button variant="tonal" icon={RotateCw} label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
