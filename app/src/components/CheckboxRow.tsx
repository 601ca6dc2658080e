import { Checkbox } from 'expo-checkbox';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LIGHT_COLORS } from '../constants/colors';
import { SIZE, SPACING } from '../constants/layout';
import { useTheme } from '../constants/theme';
import { playSelectionHaptic } from '../services/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

const BOX_SIZE = 26;

interface CheckboxRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is the control, because the checkbox alone is smaller than a touch target. */
export function CheckboxRow({ label, description, isChecked, onChange }: CheckboxRowProps): ReactNode {
  const { colors } = useTheme();
  // The check mark is always white, so the fill is the darker accent in both themes.
  const color = isChecked ? LIGHT_COLORS.accent : colors.textSecondary;

  function toggleCheckbox(): void {
    playSelectionHaptic();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      style={styles.row}
      onPress={toggleCheckbox}
    >
      <View
        aria-hidden
        style={[styles.frame, { borderColor: color }, isChecked && { backgroundColor: color }]}
      >
        <Checkbox
          value={isChecked}
          color={color}
          style={[styles.checkMark, !isChecked && styles.invisible]}
        />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: SIZE.touchTarget },
  frame: {
    width: BOX_SIZE,
    height: BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 8,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  checkMark: { width: 20, height: 20 },
  invisible: { opacity: 0 },
  texts: { flex: 1 },
});
