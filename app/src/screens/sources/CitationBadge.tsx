import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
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
  onPress(): void;
}

/** A numbered badge for use inside a Text. */
export function CitationBadge({ displayNumber, onPress }: CitationBadgeProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const width = (BADGE_SIZE + (displayNumber > 9 ? DIGIT_WIDTH : 0)) * scale;
  return (
    <Touchable
      aria-label={t('sources.badgeLabel', { number: displayNumber })}
      hitSlop={HIT_SLOP}
      style={{ width: width + BADGE_MARGIN, height: HEIGHT_ABOVE_BASELINE * scale }}
      onPress={onPress}
    >
      <View style={[styles.badge, { width, height: BADGE_SIZE * scale }]}>
        <Text variant="badge" color="accent">
          {displayNumber}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.badge,
    backgroundColor: colors.accentContainer,
  },
}));
