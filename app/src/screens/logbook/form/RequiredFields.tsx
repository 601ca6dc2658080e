import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/DateField';
import { Field } from '../../../components/Field';
import { toLocalDate } from '../../../localization/formatters';
import { ProcedurePicker } from '../ProcedurePicker';
import { RolePicker } from '../RolePicker';
import { formatFieldError, type CaseFormValues } from './caseFormValues';

export function RequiredFields(): ReactNode {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<CaseFormValues>();
  const { field: dateField, fieldState: dateState } = useController({ control, name: 'date' });
  const { field: procedureField } = useController({ control, name: 'procedureType' });
  const { field: roleField } = useController({ control, name: 'role' });
  return (
    <Card>
      <DateField
        label={t('logbook.fields.date')}
        date={dateField.value}
        maxDate={toLocalDate()}
        error={dateState.error && formatFieldError('date', dateState.error, getValues())}
        onChange={dateField.onChange}
      />
      <Field label={t('logbook.fields.procedureType')}>
        <ProcedurePicker value={procedureField.value} onChange={procedureField.onChange} />
      </Field>
      <Field label={t('logbook.fields.role')}>
        <RolePicker value={roleField.value} onChange={roleField.onChange} />
      </Field>
    </Card>
  );
}
