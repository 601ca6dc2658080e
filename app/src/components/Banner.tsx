import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TONES, type Tone } from '../constants/colors';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { useTheme } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon,
  message,
  tone = 'warning',
  action,
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon icon={icon} size={18} color={foreground} />
      <View style={styles.content}>
        <Text variant="label" color={foreground} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <Text variant="captionStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          size={16}
          color={foreground}
          label={t('common.dismiss')}
          style={styles.dismiss}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADIUS.input,
  },
  // The action sits beside a short message and wraps below a long one.
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  message: { flexGrow: 1, flexShrink: 1 },
  action: { minHeight: SIZE.touchTarget, marginVertical: -SPACING.md, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginHorizontal: -SPACING.md },
});
