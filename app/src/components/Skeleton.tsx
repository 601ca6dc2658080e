import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { RowGroup } from './Card';

const TITLE_WIDTHS = ['62%', '78%', '48%', '70%'] as const;

// Most local reads finish sooner than this, and then no skeleton flashes.
const APPEARANCE_DELAY_MS = 150;

/** The loading state of a list. */
export function Skeleton(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      entering={FadeIn.delay(APPEARANCE_DELAY_MS)}
      style={styles.container}
    >
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  tile: { width: 40, height: 40, borderRadius: RADIUS.input, backgroundColor: colors.surfaceVariant },
  lines: { flex: 1, gap: SPACING.sm },
  line: { width: '36%', height: 10, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
}));
