import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import type { GoalStatus } from '../../database/certificationCases';
import { joinDetails, toLocalDate } from '../../localization/formatters';
import { ProgressRing } from './ProgressRing';
import { formatPeriodBoundary, formatRemainingCases } from './progressText';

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
  const { counted, target } = progress;
  const today = toLocalDate();
  return (
    <View style={styles.summary}>
      <ProgressRing counted={counted} target={target} />
      <View style={styles.texts}>
        <Text variant="overline" color="textSecondary">
          {t(`certification.goals.${goal.kind}.name`)}
        </Text>
        <Text variant="title">{formatRemainingCases(progress, period, today)}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            t('certification.countOfTarget', { counted, target }),
            period && formatPeriodBoundary(period, today),
          ])}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, gap: 3, marginLeft: SPACING.lg },
});
