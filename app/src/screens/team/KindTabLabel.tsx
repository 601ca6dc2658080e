import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { RADIUS } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { FONTS, MAX_COMPACT_FONT_SCALE } from '../../constants/typography';

interface KindTabLabelProps {
  label: string;
  isActive: boolean;
  hasUnreadItems: boolean;
}

/** The tab bar cross-fades the active label over the inactive one, so both must have the same width. */
export function KindTabLabel({ label, isActive, hasUnreadItems }: KindTabLabelProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <Text
        color={isActive ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {hasUnreadItems && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  label: { fontFamily: FONTS.semibold, fontSize: 14 },
  dot: {
    position: 'absolute',
    top: 0,
    right: -7,
    width: 6,
    height: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
}));
