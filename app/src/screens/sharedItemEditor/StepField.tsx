import { MAX_CHECKLIST_TEXT_LENGTH } from '@primed/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError, useFieldBoxStyles } from '../../components/Field';
import { TextInput } from '../../components/TextInput';
import { SPACING } from '../../constants/layout';
import { splitPastedSteps, type ItemForm } from '../../services/sharedItems/itemForm';
import { StepNumber } from '../sharedItem/StepList';
import { RowActions, type RowCallbacks } from './RowActions';

interface StepFieldProps extends Omit<RowCallbacks, 'onInsertBelow'> {
  control: Control<ItemForm>;
  rowIndex: number;
  rowCount: number;
  isActive: boolean;
  onFocus(): void;
  onInsertSteps(texts: string[]): void;
}

export function StepField({
  control,
  isActive,
  onFocus,
  onInsertSteps,
  ...rowProps
}: StepFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const position = rowProps.rowIndex + 1;
  const { field, fieldState } = useController({
    control,
    name: `steps.${rowProps.rowIndex}.text`,
    // The first step carries the error for an empty checklist, which typing in any step resolves.
    rules: { deps: 'steps.0.text' },
  });
  const errorKey = fieldState.error?.message === 'text_required' ? 'stepRequired' : 'stepTooLong';

  function handleChangeText(text: string): void {
    const [firstLine, ...laterLines] = splitPastedSteps(text);
    field.onChange(laterLines.length > 0 ? firstLine : text);
    if (laterLines.length > 0) onInsertSteps(laterLines);
  }

  return (
    <View style={styles.step}>
      <View
        style={[
          boxStyles.box,
          styles.box,
          isActive && boxStyles.focused,
          fieldState.invalid && boxStyles.invalid,
        ]}
      >
        <View style={styles.position}>
          <StepNumber position={position} />
        </View>
        <TextInput
          ref={field.ref}
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          enterKeyHint="next"
          aria-label={t('sharedItem.editor.steps.label', { position })}
          placeholder={t('sharedItem.editor.steps.placeholder')}
          value={field.value}
          style={styles.input}
          onChangeText={handleChangeText}
          onFocus={onFocus}
          onSubmitEditing={() => onInsertSteps([''])}
        />
      </View>
      {fieldState.invalid && (
        <FieldError
          message={t(`sharedItem.editor.errors.${errorKey}`, { limit: MAX_CHECKLIST_TEXT_LENGTH })}
        />
      )}
      {isActive && (
        <View style={styles.actions}>
          <RowActions {...rowProps} text={field.value} onInsertBelow={() => onInsertSteps([''])} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: 6 },
  box: { alignItems: 'stretch', paddingLeft: SPACING.sm },
  position: { paddingTop: SPACING.sm },
  input: { flex: 1, paddingVertical: SPACING.md, textAlignVertical: 'top' },
  actions: { marginVertical: -6 },
});
