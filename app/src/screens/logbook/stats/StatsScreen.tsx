import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { IconButton } from '../../../components/IconButton';
import { QueryView } from '../../../components/QueryView';
import { Screen, ScreenScrollView } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SPACING } from '../../../constants/layout';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useProfile } from '../../../hooks/useProfile';
import { toLocalDate } from '../../../localization/formatters';
import type { ScreenProps } from '../../../navigation/screenParams';
import { CertificationCard } from '../../certification/CertificationCard';
import { PeriodChip } from '../PeriodChip';
import {
  formatDateRange,
  resolvePeriod,
  resolvePreset,
  type PeriodPreset,
  type PeriodSelection,
} from '../periods';
import { readCaseStats } from './caseStats';
import { KeyFigures } from './KeyFigures';
import { StatsCharts } from './StatsCharts';

const SEGMENT_PRESETS: PeriodPreset[] = ['thisCycle', 'twelveMonths', 'allTime'];

export function StatsScreen({ navigation }: ScreenProps<'Stats'>): ReactNode {
  const { t } = useTranslation();
  const { certificationGoal } = useProfile();
  const [selection, setSelection] = useState<PeriodSelection>('thisCycle');
  const today = toLocalDate();
  const period = resolvePeriod(selection, certificationGoal, today);
  const segments = SEGMENT_PRESETS.map((preset) => resolvePreset(preset, certificationGoal, today));
  const statsQuery = useLocalQuery({
    key: ['logbook', 'stats', period.range, today],
    tables: ['cases'],
    shouldKeepPreviousData: true,
    read: (reader) => readCaseStats(reader, period.range, today),
  });

  return (
    <Screen>
      <ScreenHeader title={t('logbook.stats.title')}>
        <IconButton
          icon={Share}
          label={t('logbook.stats.share')}
          onPress={() => navigation.navigate('Report', period.range)}
        />
      </ScreenHeader>
      <QueryView query={statsQuery}>
        {(stats) => (
          <ScreenScrollView>
            <SegmentedControl
              label={t('logbook.periods.title')}
              options={segments.map(({ preset, label }) => ({ value: preset, label }))}
              value={period.preset}
              onChange={(preset) => setSelection(preset)}
            />
            <CertificationCard />
            <Card style={styles.summary}>
              <View style={styles.periodRow}>
                <PeriodChip period={period} label={formatDateRange(period.range)} onSelect={setSelection} />
              </View>
              {stats.caseCount > 0 && <KeyFigures stats={stats} />}
            </Card>
            <StatsCharts stats={stats} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingVertical: SPACING.md },
  periodRow: { flexDirection: 'row' },
});
