import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SHADOW, SIZE } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../constants/typography';
import { playSelectionHaptic } from '../services/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.target}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            {/* Android drops the corner radius of a collapsed view that later gets a background. */}
            <View collapsable={false} style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant={isSelected ? 'captionStrong' : 'label'}
                color={isSelected ? 'accent' : 'textSecondary'}
                isCentered
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.input, backgroundColor: colors.surfaceVariant },
  target: { flex: 1, minHeight: SIZE.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.input - 2 },
  selected: { backgroundColor: colors.surface, boxShadow: SHADOW.card },
  label: { fontSize: 14 },
}));
