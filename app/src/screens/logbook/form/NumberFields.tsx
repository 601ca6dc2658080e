import type { ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { FieldError } from '../../../components/Field';
import { Section } from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/layout';
import { formatFieldError, type CaseFormValues, type NumberFieldName } from './caseFormValues';
import { CaseTextField } from './CaseTextField';

export function NumberFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('logbook.form.times')}>
      <Card>
        <NumberFieldRow names={['cpbMinutes', 'crossClampMinutes']} />
        <NumberFieldRow names={['circArrestMinutes', 'lowestTempC']} />
      </Card>
    </Section>
  );
}

/** Fields side by side, with their errors below at the full width. */
function NumberFieldRow({ names }: { names: NumberFieldName[] }): ReactNode {
  const { t } = useTranslation();
  const { control, getValues } = useFormContext<CaseFormValues>();
  const { errors } = useFormState({ control, name: names });
  // The cross-clamp message quotes the CPB time, which can change while the error stays the same.
  const values = { ...getValues(), cpbMinutes: useWatch({ control, name: 'cpbMinutes' }) };
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {names.map((name) => {
          const isTemperature = name === 'lowestTempC';
          return (
            <CaseTextField
              key={name}
              isErrorHidden
              name={name}
              unit={t(isTemperature ? 'logbook.form.temperatureUnit' : 'logbook.form.minutesUnit')}
              inputMode={isTemperature ? 'decimal' : 'numeric'}
              style={styles.field}
            />
          );
        })}
      </View>
      {names.map(
        (name) =>
          errors[name] && <FieldError key={name} message={formatFieldError(name, errors[name], values)} />,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  field: { flex: 1 },
});
