import { MAX_CHECKLIST_TEXT_LENGTH } from '@primed/domain';
import { memo, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FieldError, useFieldBoxStyles } from '../../components/Field';
import { TextInput } from '../../components/TextInput';
import { SPACING } from '../../constants/layout';
import { TEXT_VARIANTS } from '../../constants/typography';
import { splitPastedSteps, type ItemForm } from '../../services/sharedItems/itemForm';
import { StepNumber } from '../sharedItem/StepList';
import { RowActions, type RowCallbacks } from './RowActions';

interface StepFieldProps {
  control: Control<ItemForm>;
  rowIndex: number;
  stepId: string;
  /** Set only for the active step, so that the others do not render again when it changes. */
  actions?: Omit<RowCallbacks, 'onInsertBelow'> & { rowCount: number };
  onFocus(stepId: string): void;
  onInsertSteps(index: number, texts: string[]): void;
}

export const StepField = memo(function StepField({
  control,
  rowIndex,
  stepId,
  actions,
  onFocus,
  onInsertSteps,
}: StepFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const position = rowIndex + 1;
  const { field, fieldState } = useController({
    control,
    name: `steps.${rowIndex}.text`,
    // The first step carries the error for an empty checklist, which typing in any step resolves.
    rules: { deps: 'steps.0.text' },
  });
  const errorKey = fieldState.error?.message === 'text_required' ? 'stepRequired' : 'stepTooLong';

  function handleChangeText(text: string): void {
    const [firstLine, ...laterLines] = splitPastedSteps(text);
    field.onChange(laterLines.length > 0 ? firstLine : text);
    if (laterLines.length > 0) onInsertSteps(rowIndex + 1, laterLines);
  }

  return (
    <View style={styles.step}>
      <View
        style={[
          boxStyles.box,
          styles.box,
          actions && boxStyles.focused,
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
          onFocus={() => onFocus(stepId)}
          onSubmitEditing={() => onInsertSteps(rowIndex + 1, [''])}
        />
      </View>
      {fieldState.invalid && (
        <FieldError
          message={t(`sharedItem.editor.errors.${errorKey}`, { limit: MAX_CHECKLIST_TEXT_LENGTH })}
        />
      )}
      {actions && (
        <View style={styles.actions}>
          <RowActions
            {...actions}
            rowIndex={rowIndex}
            text={field.value}
            onInsertBelow={() => onInsertSteps(rowIndex + 1, [''])}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  step: { gap: 6 },
  box: { alignItems: 'stretch', paddingLeft: SPACING.sm },
  // Centers the number on the first line of text.
  position: { paddingTop: 9 },
  input: {
    flex: 1,
    paddingVertical: SPACING.md,
    lineHeight: TEXT_VARIANTS.body.lineHeight,
    textAlignVertical: 'top',
  },
  actions: { marginVertical: -6 },
});
