import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/layout';
import { formatCount } from '../../../localization/formatters';
import type { CaseStats } from './caseStats';

/** A shorter total is shown in minutes, because rounding it to hours would lose too much. */
const MIN_MINUTES_SHOWN_AS_HOURS = 600;

export function KeyFigures({ stats }: { stats: CaseStats }): ReactNode {
  const { t } = useTranslation();

  function formatDuration(minutes: number | null): string {
    if (!minutes) return t('logbook.stats.noValue');
    if (minutes < MIN_MINUTES_SHOWN_AS_HOURS) return t('logbook.stats.minutes', { minutes });
    return t('logbook.stats.hours', { hours: Math.round(minutes / 60) });
  }

  const figures = [
    { label: t('logbook.stats.totalCases'), value: formatCount(stats.caseCount) },
    { label: t('logbook.stats.totalCpb'), value: formatDuration(stats.cpbMinutes) },
    { label: t('logbook.stats.averageCpb'), value: formatDuration(stats.averageCpbMinutes) },
  ];
  return (
    <View style={styles.row}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="heading" isTabular>
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  figure: { flexGrow: 1 },
});
