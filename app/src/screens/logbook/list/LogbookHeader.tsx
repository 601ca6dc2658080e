import ChartColumn from 'lucide-react-native/icons/chart-column';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileInput from 'lucide-react-native/icons/file-input';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../../../components/ScreenHeader';
import { IconButton } from '../../../components/IconButton';
import type { DateRange } from '../../../database/cases';
import { useCaseExport } from '../../../hooks/useCaseExport';
import { useAppNavigation } from '../../../navigation/screenParams';
import { showActionSheet } from '../../../store/overlayStore';

interface LogbookHeaderProps {
  reportRange: DateRange;
  onOpenSearch(): void;
}

export function LogbookHeader({ reportRange, onOpenSearch }: LogbookHeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { exportCases, isExporting } = useCaseExport();

  function showMenu(): void {
    showActionSheet({
      title: t('logbook.list.title'),
      actions: [
        {
          icon: FileInput,
          label: t('logbook.list.import'),
          description: t('logbook.list.importDescription'),
          onPress: () => navigation.navigate('CaseImport'),
        },
        {
          icon: FileSpreadsheet,
          label: t('logbook.list.export'),
          description: t('logbook.list.exportDescription'),
          onPress: exportCases,
        },
        {
          icon: FileText,
          label: t('logbook.list.report'),
          description: t('logbook.list.reportDescription'),
          onPress: () => navigation.navigate('Report', reportRange),
        },
      ],
    });
  }

  return (
    <TabHeader title={t('logbook.list.title')}>
      <IconButton icon={Search} label={t('logbook.list.search')} onPress={onOpenSearch} />
      <IconButton
        icon={ChartColumn}
        label={t('logbook.stats.title')}
        onPress={() => navigation.navigate('Stats')}
      />
      <IconButton
        icon={Ellipsis}
        label={t('common.moreActions')}
        isDisabled={isExporting}
        onPress={showMenu}
      />
    </TabHeader>
  );
}
