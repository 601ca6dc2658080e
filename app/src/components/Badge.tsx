import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES, type Tone } from '../constants/colors';
import { RADIUS } from '../constants/layout';
import { useTheme } from '../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../constants/typography';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].background] }]}>
      <Text variant="badge" color={TONES[tone].foreground} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADIUS.badge },
});
