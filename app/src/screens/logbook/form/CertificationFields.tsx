import { ACTIVITY_CREDITS, getActivityCredit } from '@primed/domain';
import Award from 'lucide-react-native/icons/award';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { Field } from '../../../components/Field';
import { ListRow } from '../../../components/ListRow';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { joinDetails } from '../../../localization/formatters';
import type { CaseFormValues } from './caseFormValues';

/** The "More details" row, which summarizes the fields that certification counts by, and its sheet. */
export function CertificationFields(): ReactNode {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { control } = useFormContext<CaseFormValues>();
  const [procedureType, role] = useWatch({ control, name: ['procedureType', 'role'] });
  const { field: pediatricField } = useController({ control, name: 'isPediatric' });
  const { field: observedField } = useController({ control, name: 'isObserved' });
  const { field: creditField } = useController({ control, name: 'activityCredit' });
  const isCreditDerived = creditField.value === null;
  const credit = getActivityCredit({
    procedureType,
    role,
    isObserved: observedField.value,
    activityCredit: creditField.value,
  });
  const summary = joinDetails([
    t(`logbook.form.creditSummaries.${credit}`),
    pediatricField.value && t('logbook.fields.isPediatric'),
    observedField.value && t('logbook.fields.isObserved'),
  ]);

  return (
    <>
      <RowGroup>
        <ListRow
          icon={Award}
          title={t('logbook.form.moreDetails')}
          subtitle={summary}
          subtitleLineCount={3}
          onPress={() => setIsSheetVisible(true)}
        />
      </RowGroup>
      <Sheet
        isVisible={isSheetVisible}
        title={t('logbook.form.moreDetails')}
        subtitle={t('logbook.form.moreDetailsHint')}
        onClose={() => setIsSheetVisible(false)}
      >
        <CheckboxRow
          label={t('logbook.fields.isPediatric')}
          description={t('logbook.form.pediatricDescription')}
          isChecked={pediatricField.value}
          onChange={pediatricField.onChange}
        />
        <CheckboxRow
          label={t('logbook.fields.isObserved')}
          description={t('logbook.form.observedDescription')}
          isChecked={observedField.value}
          onChange={observedField.onChange}
        />
        <Field
          label={t('logbook.fields.activityCredit')}
          hint={t(isCreditDerived ? 'logbook.form.derivedCreditHint' : 'logbook.form.manualCreditHint')}
        >
          <SegmentedControl
            label={t('logbook.fields.activityCredit')}
            options={ACTIVITY_CREDITS.map((value) => ({ value, label: t(`logbook.credits.${value}`) }))}
            value={credit}
            onChange={creditField.onChange}
          />
        </Field>
        {!isCreditDerived && (
          <Button
            isCompact
            variant="tonal"
            icon={RotateCcw}
            label={t('logbook.form.resetCredit')}
            onPress={() => creditField.onChange(null)}
          />
        )}
        <Button label={t('common.done')} onPress={() => setIsSheetVisible(false)} />
      </Sheet>
    </>
  );
}
