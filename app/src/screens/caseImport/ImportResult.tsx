import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormLayout } from '../../components/FormLayout';
import { openTab, useAppNavigation } from '../../navigation/screenParams';
import type { ImportPreview } from './importPreview';
import { RowListLayout } from './RowListLayout';

interface ImportResultProps {
  preview: ImportPreview;
  importedCount: number;
}

export function ImportResult({ preview, importedCount }: ImportResultProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const skippedCount = preview.validCases.length - importedCount;
  const footer = (
    <Button label={t('caseImport.result.openLogbook')} onPress={() => openTab(navigation, 'Logbook')} />
  );
  const summary = (
    <EmptyState
      icon={CircleCheck}
      tone="success"
      title={t('caseImport.result.title', { count: importedCount })}
      hint={
        skippedCount > 0
          ? t('caseImport.result.skipped', { count: skippedCount })
          : t('caseImport.result.hint')
      }
    />
  );

  if (preview.invalidRows.length === 0) return <FormLayout footer={footer}>{summary}</FormLayout>;
  return (
    <RowListLayout rows={preview.invalidRows} footer={footer}>
      {summary}
      <Banner icon={TriangleAlert} message={t('caseImport.preview.invalidRows.hint')} />
    </RowListLayout>
  );
}
