import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/Field';
import { Footnote } from '../../components/Footnote';
import { useLastSyncedAt } from '../../hooks/useSyncActivity';
import { formatError } from '../../localization/formatters';
import { StepHeading } from '../../components/StepHeading';
import { CategoryTiles } from './CategoryTiles';
import type { ImportPreview, PreviewCategory } from './importPreview';
import { RowListLayout } from './RowListLayout';

interface PreviewStepProps {
  preview: ImportPreview;
  importError: Error | null;
  onImport(): void;
  onRestart(): void;
}

/** Invalid rows come first, so that nobody imports without seeing what is left out. */
function getInitialCategory({ invalidRows, newCases }: ImportPreview): PreviewCategory {
  if (invalidRows.length > 0) return 'invalidRows';
  return newCases.length > 0 ? 'newCases' : 'duplicateCases';
}

export function PreviewStep({ preview, importError, onImport, onRestart }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const [category, setCategory] = useState(getInitialCategory(preview));
  const isFirstSyncPending = useLastSyncedAt() === null;
  const newCaseCount = preview.newCases.length;
  const hasNewCases = newCaseCount > 0;
  const rows = preview[category];

  const footer = (
    <>
      {importError && <FieldError message={t('caseImport.failure', { reason: formatError(importError) })} />}
      {hasNewCases ? (
        <Button label={t('caseImport.preview.import', { count: newCaseCount })} onPress={onImport} />
      ) : (
        <Button variant="tonal" label={t('caseImport.preview.restart')} onPress={onRestart} />
      )}
    </>
  );
  return (
    <RowListLayout rows={rows} footer={footer}>
      <StepHeading
        title={t(hasNewCases ? 'caseImport.preview.heading' : 'caseImport.preview.nothingNewHeading')}
        hint={t(hasNewCases ? 'caseImport.preview.hint' : 'caseImport.preview.nothingNewHint')}
      />
      {isFirstSyncPending && <Banner icon={CloudOff} message={t('caseImport.preview.firstSyncPending')} />}
      <CategoryTiles preview={preview} selectedCategory={category} onSelect={setCategory} />
      <Footnote>
        {rows.length > 0 ? t(`caseImport.preview.${category}.hint`) : t('caseImport.preview.noRows')}
      </Footnote>
    </RowListLayout>
  );
}
