import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { RADIUS } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import type { Dictation } from './useDictation';

const MAX_BAR_HEIGHTS = [8, 13, 20, 11, 24, 16, 9, 18, 12, 6];
const MIN_BAR_HEIGHT = 4;
const ANIMATION = { duration: 100 };

/** Bars that follow the input volume. With reduced motion they stay at full height. */
export function LevelBars({ store }: Pick<Dictation, 'store'>): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const level = useSharedValue(isMotionReduced ? 1 : 0);

  useEffect(() => {
    if (isMotionReduced) return;
    return store.subscribe((state) => level.set(withTiming(state.level, ANIMATION)));
  }, [isMotionReduced, level, store]);

  return (
    <View aria-hidden style={styles.bars}>
      {MAX_BAR_HEIGHTS.map((maxHeight) => (
        <LevelBar key={maxHeight} level={level} maxHeight={maxHeight} />
      ))}
    </View>
  );
}

function LevelBar({ level, maxHeight }: { level: SharedValue<number>; maxHeight: number }): ReactNode {
  const heightStyle = useAnimatedStyle(() => ({
    height: MIN_BAR_HEIGHT + (maxHeight - MIN_BAR_HEIGHT) * level.value,
  }));
  return <Animated.View style={[useStyles().bar, heightStyle]} />;
}

const useStyles = createStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'center', gap: 3, height: Math.max(...MAX_BAR_HEIGHTS) },
  bar: { width: 3, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
