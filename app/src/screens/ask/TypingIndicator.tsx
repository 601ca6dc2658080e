import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS } from '../../constants/layout';
import { createStyles } from '../../constants/theme';

const PULSE_DURATION_MS = 480;
const DOT_DELAYS_MS = [0, 160, 320];

export function TypingIndicator(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('ask.answer.waiting')} style={styles.row}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <PulsingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}

function PulsingDot({ delayMs }: { delayMs: number }): ReactNode {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: PULSE_DURATION_MS }), -1, true)));
  }, [opacity, delayMs]);
  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', gap: 6, paddingVertical: 2 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
