import { MAX_GOAL_CASE_COUNT, type CertificationGoal } from '@primed/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { TextField } from '../../components/TextField';
import type { GoalFormValues } from './goalForm';

export function CustomGoalFields({
  control,
}: {
  control: Control<GoalFormValues, unknown, CertificationGoal>;
}): ReactNode {
  const { t } = useTranslation();
  const caseCount = useController({ control, name: 'caseCount' });
  const startDate = useController({ control, name: 'startDate', rules: { deps: 'endDate' } });
  const endDate = useController({ control, name: 'endDate' });
  return (
    <Card>
      <TextField
        ref={caseCount.field.ref}
        label={t('certification.form.caseCount')}
        keyboardType="number-pad"
        autoFocus={caseCount.field.value === ''}
        value={caseCount.field.value}
        error={
          caseCount.fieldState.error && t('certification.form.caseCountInvalid', { max: MAX_GOAL_CASE_COUNT })
        }
        onChangeText={caseCount.field.onChange}
      />
      <DateField
        label={t('logbook.periods.startDate')}
        date={startDate.field.value}
        error={startDate.fieldState.error && t('logbook.issues.date_invalid')}
        onChange={startDate.field.onChange}
      />
      <DateField
        label={t('logbook.periods.endDate')}
        date={endDate.field.value}
        error={endDate.fieldState.error && t('logbook.periods.endBeforeStart')}
        onChange={endDate.field.onChange}
      />
    </Card>
  );
}
