import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppNavigation } from '../../navigation/screenParams';

export function MissingItem(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={FileX}
      tone="neutral"
      title={t('sharedItem.missing.title')}
      hint={t('sharedItem.missing.hint')}
    >
      <Button variant="tonal" label={t('sharedItem.missing.action')} onPress={navigation.goBack} />
    </EmptyState>
  );
}
