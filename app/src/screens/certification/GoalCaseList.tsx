import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card, CardSegment } from '../../components/Card';
import { Section } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { VirtualList } from '../../components/VirtualList';
import { SPACING } from '../../constants/layout';
import type { GoalStatus } from '../../database/goalStatus';
import type { LocalRecord } from '../../database/records';
import { formatFullDate, joinDetails } from '../../localization/formatters';
import { useAppNavigation } from '../../navigation/screenParams';
import { createCountLabeler } from '../../services/report/reportText';
import { CaseRow } from '../logbook/CaseRow';
import { formatCaseTitle } from '../logbook/caseText';

const CASE_GROUPS = ['counted', 'notCounted'] as const;
type CaseGroup = (typeof CASE_GROUPS)[number];

/** Each group is ordered newest first. */
function groupCases({ cases, progress }: GoalStatus): Record<CaseGroup, LocalRecord<'case'>[]> {
  const countedIds = new Set(progress.countedCases.map(({ id }) => id));
  return {
    counted: cases.filter(({ id }) => countedIds.has(id)).reverse(),
    notCounted: cases.filter(({ id }) => !countedIds.has(id)).reverse(),
  };
}

/** The cases of a period and how each one counted. `children` scroll with the list, above it. */
export function GoalCaseList({ status, children }: { status: GoalStatus; children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [group, setGroup] = useState<CaseGroup>('counted');
  const casesByGroup = useMemo(() => groupCases(status), [status]);
  const getCountLabels = useMemo(() => createCountLabeler(status.progress), [status]);
  const records = casesByGroup[group];
  const isCounted = group === 'counted';

  function renderCase(record: LocalRecord<'case'>): ReactNode {
    const { id, data } = record;
    const labels = getCountLabels(id);
    const subtitle = joinDetails([
      formatFullDate(data.date),
      data.isObserved ? t('logbook.row.observed') : t(`logbook.roles.${data.role}`),
    ]);
    return (
      <CaseRow
        record={record}
        aria-label={joinDetails([formatCaseTitle(data), subtitle, ...labels])}
        subtitle={subtitle}
        trailing={
          <View style={styles.badges}>
            {labels.map((label) => (
              <Badge key={label} label={label} tone={isCounted ? 'accent' : 'neutral'} />
            ))}
          </View>
        }
        onPress={() => navigation.navigate('CaseForm', { caseId: id })}
      />
    );
  }

  return (
    <VirtualList
      data={records}
      keyExtractor={({ id }) => id}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <Section title={t('certification.casesTitle')}>
            <SegmentedControl<CaseGroup>
              label={t('certification.casesTitle')}
              options={CASE_GROUPS.map((value) => ({
                value,
                label: t(`certification.${value}`, { count: casesByGroup[value].length }),
              }))}
              value={group}
              onChange={setGroup}
            />
          </Section>
        </View>
      }
      ListEmptyComponent={
        <Card>
          <Text color="textSecondary" isCentered>
            {t(isCounted ? 'certification.noCountedCases' : 'certification.noUncountedCases')}
          </Text>
          {isCounted && (
            <Button
              variant="tonal"
              label={t('logbook.list.logCase')}
              onPress={() => navigation.navigate('CaseForm')}
            />
          )}
        </Card>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === records.length - 1}>
          {renderCase(item)}
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  badges: { alignItems: 'flex-end', gap: SPACING.xs },
});
