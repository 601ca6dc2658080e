import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createStyles, useTheme } from '../../../constants/theme';
import { MAX_FONT_SCALE } from '../../../constants/typography';
import { formatCount } from '../../../localization/formatters';
import type { CaseTotal } from './caseStats';

/** The width of a capital letter or digit of the caption style at the default font scale. */
const CHARACTER_WIDTH = 10;

interface BarChartCardProps<Key extends string> {
  title: string;
  totals: CaseTotal<Key>[];
  getLabel(key: Key): string;
  getColor?(key: Key): string;
}

/** One labeled horizontal bar for each of `totals` that has cases. */
export function BarChartCard<Key extends string>({
  title,
  totals,
  getLabel,
  getColor,
}: BarChartCardProps<Key>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const characterWidth = CHARACTER_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const bars = totals
    .filter(({ caseCount }) => caseCount > 0)
    .map((total) => ({ ...total, label: getLabel(total.key) }));
  const maxCount = Math.max(...bars.map(({ caseCount }) => caseCount));
  // Every row has the same column widths, so that the bars share one scale.
  const labelStyle = { minWidth: Math.max(...bars.map(({ label }) => label.length)) * characterWidth };
  const countStyle = { minWidth: formatCount(maxCount).length * characterWidth };

  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      {bars.map(({ key, label, caseCount }) => (
        <View
          key={key}
          accessible
          role="img"
          aria-label={t('logbook.stats.total', { label, count: caseCount })}
          style={styles.row}
        >
          <Text variant="caption" isTabular style={labelStyle}>
            {label}
          </Text>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(caseCount / maxCount) * 100}%`,
                  backgroundColor: getColor?.(key) ?? colors.primary,
                },
              ]}
            />
          </View>
          <Text variant="captionStrong" isTabular style={[styles.count, countStyle]}>
            {formatCount(caseCount)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  track: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceVariant },
  bar: { height: 8, minWidth: 8, borderRadius: RADIUS.pill },
  count: { textAlign: 'right' },
}));
