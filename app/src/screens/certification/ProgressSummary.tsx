import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import type { GoalStatus } from '../../database/goalStatus';
import { joinDetails, toLocalDate } from '../../localization/formatters';
import { ProgressRing } from './ProgressRing';
import { formatPeriodBoundary, formatProgressCounts, formatRemainingCases } from './progressText';

const NO_BREAK_SPACE = '\u00A0';

/** The ring, with the goal's name and what remains beside it. */
export function ProgressSummary({
  status,
  trailing,
}: {
  status: GoalStatus;
  trailing?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { goal, period, progress } = status;
  const hasLargeText = useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
  const today = toLocalDate();
  return (
    <View style={styles.summary}>
      <View style={[styles.content, hasLargeText && styles.stackedContent]}>
        <ProgressRing progress={progress} />
        <View style={styles.texts}>
          <Text variant="overline" color="textSecondary">
            {t(`certification.goals.${goal.kind}.name`)}
          </Text>
          <Text variant="title">{formatRemainingCases(progress, period, today)}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              formatProgressCounts(progress),
              period && formatPeriodBoundary(period, today).replaceAll(' ', NO_BREAK_SPACE),
            ])}
          </Text>
        </View>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  stackedContent: { flexDirection: 'column', alignItems: 'stretch' },
  texts: { flexShrink: 1, gap: 3 },
});
