import { MAX_CASE_FILE_BYTES, MAX_CASE_FILE_ROW_COUNT } from '@primed/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileX from 'lucide-react-native/icons/file-x';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormLayout } from '../../components/FormLayout';
import { ListRow } from '../../components/ListRow';
import { StepHeading } from '../../components/StepHeading';
import type { FileError } from './readPickedFile';

const FILE_LIMITS = { maxMegabytes: MAX_CASE_FILE_BYTES / 1024 ** 2, maxRowCount: MAX_CASE_FILE_ROW_COUNT };
const TOPICS = [
  { name: 'format', icon: FileSpreadsheet },
  { name: 'review', icon: ListChecks },
  { name: 'privacy', icon: ShieldCheck },
] as const;

interface FileStepProps {
  fileError: FileError | null;
  isBusy: boolean;
  onPickFile(): void;
}

export function FileStep({ fileError, isBusy, onPickFile }: FileStepProps): ReactNode {
  const { t } = useTranslation();
  const idleLabel = t(fileError ? 'caseImport.file.chooseAnother' : 'caseImport.file.choose');
  const footer = (
    <Button
      label={isBusy ? t('caseImport.file.reading') : idleLabel}
      isLoading={isBusy}
      onPress={onPickFile}
    />
  );

  if (fileError) {
    const { code, rowNumber } = fileError;
    return (
      <FormLayout footer={footer}>
        <EmptyState
          icon={FileX}
          tone="warning"
          title={t(`caseImport.fileErrors.${code}.title`)}
          hint={t(`caseImport.fileErrors.${code}.hint`, { ...FILE_LIMITS, rowNumber: rowNumber ?? '' })}
        />
      </FormLayout>
    );
  }
  return (
    <FormLayout footer={footer}>
      <StepHeading title={t('caseImport.file.heading')} hint={t('caseImport.file.hint', FILE_LIMITS)} />
      <RowGroup>
        {TOPICS.map(({ name, icon }) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`caseImport.file.${name}.title`)}
            subtitle={t(`caseImport.file.${name}.hint`)}
            subtitleLineCount={0}
          />
        ))}
      </RowGroup>
    </FormLayout>
  );
}
