import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createStyles } from '../../../constants/theme';
import { FONTS, MAX_COMPACT_FONT_SCALE } from '../../../constants/typography';
import { formatMonth } from '../periods';
import type { CaseTotal } from './caseStats';

const MAX_BAR_HEIGHT = 88;
/** The screen margin and the card padding, on both sides. */
const HORIZONTAL_INSET = 4 * SPACING.lg;
/** A narrower column is labeled with the month's initial. */
const MONTH_ABBREVIATION_WIDTH = 25;

export function MonthColumns({ monthTotals }: { monthTotals: CaseTotal[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = (width - HORIZONTAL_INSET) / monthTotals.length;
  const isNarrow = columnWidth < MONTH_ABBREVIATION_WIDTH * Math.min(fontScale, MAX_COMPACT_FONT_SCALE);
  const maxCount = Math.max(...monthTotals.map(({ caseCount }) => caseCount));

  return (
    <View style={styles.chart}>
      {monthTotals.map(({ key: month, caseCount }) => {
        const abbreviation = dayjs(month).format('MMM');
        return (
          <View
            key={month}
            accessible
            role="img"
            aria-label={t('logbook.stats.total', { label: formatMonth(month), count: caseCount })}
            style={styles.column}
          >
            {caseCount > 0 && (
              <Text
                variant="badge"
                isTabular
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              >
                {caseCount}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                caseCount > 0 ? { height: (caseCount / maxCount) * MAX_BAR_HEIGHT } : styles.emptyBar,
              ]}
            />
            <Text
              variant="badge"
              color="textSecondary"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              style={styles.month}
            >
              {isNarrow ? abbreviation[0] : abbreviation}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: {
    width: '74%',
    maxWidth: 48,
    minHeight: 3,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.primary,
  },
  emptyBar: { backgroundColor: colors.outline },
  month: { fontFamily: FONTS.regular, letterSpacing: -0.2 },
}));
