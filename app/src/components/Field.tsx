import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Shown in place of `hint`. */
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a form control, and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View style={[styles.field, style]}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <View style={styles.errorIcon}>
        <Icon icon={CircleAlert} size={15} color="error" />
      </View>
      <Text variant="caption" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  error: { flexDirection: 'row', gap: 6 },
  errorIcon: { paddingTop: 1.5 },
  errorText: { flex: 1 },
});

/** The filled box around the value of a text or date field. */
export const useFieldBoxStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.input,
    paddingHorizontal: SPACING.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.input,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.error, backgroundColor: colors.errorContainer },
}));
