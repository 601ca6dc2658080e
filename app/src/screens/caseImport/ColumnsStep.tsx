import { CASE_FIELDS, type CaseField, type CaseFileColumn } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { FormLayout } from '../../components/FormLayout';
import { Section } from '../../components/SectionHeader';
import { showActionSheet, type Action } from '../../store/overlayStore';
import { StepHeading } from '../../components/StepHeading';
import { ColumnRow } from './ColumnRow';
import { ContinueButton } from './ContinueButton';
import { setColumnField, type ImportDraft } from './importDraft';
import { formatColumnName, formatSampleValues } from './importText';

export interface DraftStepProps {
  draft: ImportDraft;
  isBusy: boolean;
  onChange(draft: ImportDraft): void;
  onConfirm(): void;
}

export function ColumnsStep({ draft, isBusy, onChange, onConfirm }: DraftStepProps): ReactNode {
  const { t } = useTranslation();
  const hasDateColumn = draft.columns.some(({ field }) => field === 'date');
  // A spreadsheet can export thousands of trailing columns that have neither a name nor a value.
  const filledColumns = draft.columns.filter(({ header, sampleValues }) => header || sampleValues.length > 0);

  function createFieldAction(column: CaseFileColumn, field: CaseField | null): Action {
    const otherColumn = field && draft.columns.find((other) => other !== column && other.field === field);
    return {
      label: field ? t(`logbook.fields.${field}`) : t('caseImport.columns.notStored'),
      description: otherColumn
        ? t('caseImport.columns.replaces', { header: formatColumnName(otherColumn) })
        : undefined,
      isSelected: column.field === field,
      onPress: () => onChange(setColumnField(draft, column.index, field)),
    };
  }

  function showFieldChoices(column: CaseFileColumn): void {
    if (isBusy) return;
    showActionSheet({
      title: formatColumnName(column),
      subtitle: column.isPatientIdentifier
        ? t('caseImport.columns.identifierWarning')
        : formatSampleValues(column),
      actions: [null, ...CASE_FIELDS].map((field) => createFieldAction(column, field)),
    });
  }

  return (
    <FormLayout
      footer={
        <>
          {!hasDateColumn && <FieldError message={t('caseImport.columns.dateRequired')} />}
          <ContinueButton isBusy={isBusy} isDisabled={!hasDateColumn} onPress={onConfirm} />
        </>
      }
    >
      <StepHeading title={t('caseImport.columns.heading')} hint={t('caseImport.columns.hint')} />
      <Section title={draft.fileName}>
        <RowGroup>
          {filledColumns.map((column) => (
            <ColumnRow key={column.index} column={column} onPress={() => showFieldChoices(column)} />
          ))}
        </RowGroup>
      </Section>
    </FormLayout>
  );
}
