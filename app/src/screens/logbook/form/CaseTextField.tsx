import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../../components/TextField';
import {
  formatFieldError,
  INPUT_FIELD_NAMES,
  type CaseFormValues,
  type InputFieldName,
} from './caseFormValues';

interface CaseTextFieldProps extends Partial<TextFieldProps> {
  name: InputFieldName;
  /** Set when the parent shows the error message. The box is still marked as invalid. */
  isErrorHidden?: boolean;
}

/** A text field bound to the case form. */
export function CaseTextField({ name, isErrorHidden, ...props }: CaseTextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { control, getValues, setFocus } = useFormContext<CaseFormValues>();
  const { field, fieldState } = useController({ control, name });
  const nextName = INPUT_FIELD_NAMES[INPUT_FIELD_NAMES.indexOf(name) + 1];
  const nextKeyProps: Partial<TextFieldProps> | undefined = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  };
  return (
    <TextField
      ref={field.ref}
      label={t(`logbook.fields.${name}`)}
      value={field.value}
      isInvalid={fieldState.invalid}
      error={
        fieldState.error && !isErrorHidden ? formatFieldError(name, fieldState.error, getValues()) : undefined
      }
      autoComplete="off"
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...nextKeyProps}
      {...props}
    />
  );
}
