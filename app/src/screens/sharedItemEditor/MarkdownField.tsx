import { MAX_ITEM_BODY_LENGTH } from '@primed/domain';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, useFieldBoxStyles } from '../../components/Field';
import { TextInput } from '../../components/TextInput';
import { SPACING } from '../../constants/layout';
import { TEXT_VARIANTS } from '../../constants/typography';
import { formatCount } from '../../localization/formatters';
import type { ItemForm } from '../../services/sharedItems/itemForm';
import { adjustLineBreak } from '../../services/sharedItems/lineBreaks';
import type { MarkdownFieldName, TextFormatting } from './useTextFormatting';

interface MarkdownFieldProps {
  control: Control<ItemForm>;
  formatting: TextFormatting;
  name: MarkdownFieldName;
  label: string;
  /** Makes the field tall, for the kinds of item that are mostly text. */
  isPrimary?: boolean;
}

export function MarkdownField({
  control,
  formatting,
  name,
  label,
  isPrimary,
}: MarkdownFieldProps): ReactNode {
  const { t } = useTranslation();
  const boxStyles = useFieldBoxStyles();
  const { field, fieldState } = useController({ control, name });
  const isActive = formatting.activeField === name;
  const error =
    fieldState.error &&
    t('sharedItem.editor.errors.bodyTooLong', { limit: formatCount(MAX_ITEM_BODY_LENGTH) });

  function handleChangeText(text: string): void {
    const adjustedState = adjustLineBreak({ text: field.value, selection: formatting.selection }, text);
    if (adjustedState) formatting.applyEdit(name, adjustedState);
    else field.onChange(text);
  }

  return (
    <Field label={label} error={error}>
      <View style={[boxStyles.box, isActive && boxStyles.focused, fieldState.invalid && boxStyles.invalid]}>
        <TextInput
          ref={field.ref}
          multiline
          scrollEnabled={false}
          aria-label={label}
          placeholder={t(isPrimary ? 'sharedItem.editor.bodyPlaceholder' : 'sharedItem.editor.optional')}
          value={field.value}
          selection={isActive ? formatting.requestedSelection : undefined}
          style={[styles.input, isPrimary && styles.primaryInput]}
          onChangeText={handleChangeText}
          onSelectionChange={(event) => formatting.setSelection(event.nativeEvent.selection)}
          onFocus={() => formatting.activateField(name)}
          // Android's back button hides the keyboard but leaves the focus, so the next tap sends no focus event.
          onPress={() => formatting.activateField(name)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minHeight: 72,
    paddingVertical: SPACING.md,
    lineHeight: TEXT_VARIANTS.body.lineHeight,
    textAlignVertical: 'top',
  },
  primaryInput: { minHeight: 244 },
});
