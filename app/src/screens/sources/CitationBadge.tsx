import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { TONES } from '../../constants/colors';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../constants/theme';
import { MAX_FONT_SCALE } from '../../constants/typography';

const BADGE_SIZE = 18;
const BADGE_MARGIN = 4;
const DIGIT_WIDTH = 5;
// An inline view stands on the baseline and makes its line taller if it exceeds the font's ascent.
// Only this part of the badge takes space in the line, and the rest overflows below the baseline.
const HEIGHT_ABOVE_BASELINE = 14;

// Overlapping targets go to the later view, so a target grows mostly to the right and downward.
const HIT_SLOP = { top: 8, bottom: 22, left: 0, right: 22 };

interface CitationBadgeProps {
  displayNumber: number;
  /** Undefined while the answer's sources have not arrived. */
  onPress?(): void;
}

/** A numbered badge for use inside a Text. */
export function CitationBadge({ displayNumber, onPress }: CitationBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { foreground, background } = TONES[onPress ? 'accent' : 'neutral'];
  const width = (BADGE_SIZE + (displayNumber > 9 ? DIGIT_WIDTH : 0)) * scale;
  return (
    <Touchable
      aria-label={t('sources.badgeLabel', { number: displayNumber })}
      disabled={!onPress}
      hitSlop={HIT_SLOP}
      style={{ width: width + BADGE_MARGIN, height: HEIGHT_ABOVE_BASELINE * scale }}
      onPress={onPress}
    >
      <View
        style={[styles.badge, { width, height: BADGE_SIZE * scale, backgroundColor: colors[background] }]}
      >
        <Text variant="badge" color={foreground}>
          {displayNumber}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
  },
});
