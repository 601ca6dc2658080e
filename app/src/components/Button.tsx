import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ColorName } from '../constants/colors';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { useTheme } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'tonal' | 'neutral' | 'destructive' | 'text' | 'destructiveText';

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'accent', background: 'accentContainer' },
  neutral: { foreground: 'text', background: 'surfaceVariant' },
  destructive: { foreground: 'onDestructive', background: 'destructive' },
  text: { foreground: 'accent' },
  destructiveText: { foreground: 'error' },
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  const labelColor = isDisabled ? 'textSecondary' : foreground;
  const backgroundColor = background && colors[isDisabled ? 'surfaceVariant' : background];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      style={[styles.button, isCompact && styles.compact, { backgroundColor }, style]}
      onPress={onPress}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[labelColor]} />
      ) : (
        icon && <Icon icon={icon} size={isCompact ? 16 : 20} color={labelColor} />
      )}
      <Text variant={isCompact ? 'bodyStrong' : 'button'} color={labelColor} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.button,
    paddingHorizontal: 20,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.md, borderRadius: RADIUS.input },
  label: { flexShrink: 1 },
});
