import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from './QueryView';
import { Screen } from './Screen';

/** Replaces the whole app after a rendering error, or when the account's storage cannot be opened. */
export function FailureScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState title={t('common.failure.title')} hint={t('common.failure.hint')} onRetry={onRetry} />
    </Screen>
  );
}
