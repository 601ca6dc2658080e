import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import type { ColorName } from '../constants/colors';
import { RADIUS, SHADOW, SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_VIEWS: ToastConfig = {
  success: ({ text1 }) => <ToastView icon={CircleCheck} color="success" message={text1} />,
  info: ({ text1 }) => <ToastView icon={Info} color="accent" message={text1} />,
  error: ({ text1 }) => <ToastView icon={CircleAlert} color="error" message={text1} />,
};

/** A toast covers the header, so it lets taps through to the buttons beneath. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.host]}>
      <Toast config={TOAST_VIEWS} swipeable={false} topOffset={insets.top + SPACING.xs} />
    </View>
  );
}

function ToastView({
  icon,
  color,
  message,
}: {
  icon: LucideIcon;
  color: ColorName;
  message?: string;
}): ReactNode {
  const styles = useStyles();
  if (!message) return null;
  return (
    <View style={[styles.toast, styles.host]}>
      <Icon icon={icon} color={color} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  host: { pointerEvents: 'none' },
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginHorizontal: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.raised,
  },
  message: { flexShrink: 1 },
}));
