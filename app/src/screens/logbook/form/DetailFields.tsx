import { MAX_CASE_NOTES_LENGTH, type CaseFields } from '@primed/domain';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { Section } from '../../../components/SectionHeader';
import { SPACING } from '../../../constants/layout';
import { SUGGESTED_FIELD_NAMES, type CaseFormValues, type SuggestedFieldName } from './caseFormValues';
import { CaseTextField } from './CaseTextField';
import { listSuggestions } from './suggestions';

const NOTES_COUNTER_THRESHOLD = MAX_CASE_NOTES_LENGTH * 0.8;

export function DetailFields({ recentCases }: { recentCases: CaseFields[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('logbook.form.details')}>
      <Card>
        {SUGGESTED_FIELD_NAMES.map((name) => (
          <SuggestedField key={name} name={name} recentCases={recentCases} />
        ))}
        <CaseTextField
          name="caseRef"
          hint={t('logbook.form.caseRefHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <NotesField />
      </Card>
    </Section>
  );
}

/** The suggestions show without focus, so that a routine case needs no keyboard. */
function SuggestedField({
  name,
  recentCases,
}: {
  name: SuggestedFieldName;
  recentCases: CaseFields[];
}): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<CaseFormValues>();
  const suggestions = listSuggestions(recentCases, name, useWatch({ control, name }));
  return (
    <View style={styles.suggestedField}>
      <CaseTextField
        name={name}
        autoCapitalize={name === 'hospital' || name === 'surgeon' ? 'words' : 'sentences'}
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((value) => (
            <Chip
              key={value}
              label={value}
              accessibilityLabel={t('logbook.form.useSuggestion', { value })}
              onPress={() => setValue(name, value, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

function NotesField(): ReactNode {
  const { t } = useTranslation();
  const { length } = useWatch<CaseFormValues, 'notes'>({ name: 'notes' });
  const hint =
    length < NOTES_COUNTER_THRESHOLD
      ? t('logbook.form.notesHint')
      : t('logbook.form.notesLength', { length, maxLength: MAX_CASE_NOTES_LENGTH });
  return <CaseTextField multiline scrollEnabled={false} name="notes" hint={hint} />;
}

const styles = StyleSheet.create({ suggestedField: { gap: SPACING.xs } });
