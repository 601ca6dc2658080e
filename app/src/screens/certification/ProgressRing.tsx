import type { CertificationProgress } from '@primed/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../components/Text';
import { useTheme } from '../../constants/theme';
import { formatCount } from '../../localization/formatters';

export const RING_SIZE = 84;
const STROKE_WIDTH = 9;
const CENTER = RING_SIZE / 2;
const RING_RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RING_RADIUS;
const CIRCLE = { cx: CENTER, cy: CENTER, r: RING_RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

/** Decorative: the text beside it states the same numbers. */
export function ProgressRing({ progress }: { progress: CertificationProgress }): ReactNode {
  const { counted, target, isComplete } = progress;
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE} stroke={colors.surfaceVariant} />
        {counted > 0 && (
          <Circle
            {...CIRCLE}
            stroke={isComplete ? colors.success : colors.primary}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * Math.min(1, counted / target), CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text variant={counted < 1000 ? 'heading' : 'bodyStrong'} isTabular allowFontScaling={false}>
        {formatCount(counted)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
