import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ScreenScrollView } from '../../../components/Screen';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl';
import { useAppNavigation } from '../../../navigation/screenParams';

export function EmptyLogbook(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView refreshControl={<SyncRefreshControl />}>
      <EmptyState
        icon={ClipboardList}
        title={t('logbook.list.empty.title')}
        hint={t('logbook.list.empty.hint')}
      >
        <Button
          icon={Plus}
          label={t('logbook.list.logCase')}
          onPress={() => navigation.navigate('CaseForm')}
        />
        <Button
          isCompact
          variant="text"
          label={t('logbook.list.import')}
          onPress={() => navigation.navigate('CaseImport')}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
