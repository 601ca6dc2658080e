import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { Field, useFieldBoxStyles, type FieldProps } from './Field';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  unit?: string;
  /** Marks the box as invalid when the message is shown elsewhere, as below a row of two fields. */
  isInvalid?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  style,
  unit,
  isInvalid,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[
          boxStyles.box,
          isFocused && boxStyles.focused,
          (isInvalid || Boolean(error)) && boxStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          style={[styles.input, props.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {unit ? (
          <Text variant="caption" color="textSecondary">
            {unit}
          </Text>
        ) : null}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, alignSelf: 'stretch', paddingVertical: SPACING.md },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
