import { PROCEDURE_TYPES } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { PROCEDURE_COLORS } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/layout';
import { createStyles } from '../../../constants/theme';
import type { ProcedureCount } from '../../../database/cases';
import { formatCount } from '../../../localization/formatters';
import { sumCaseCounts } from '../caseCounts';
import { PeriodChip } from '../PeriodChip';
import type { CaseFilterState } from './useCaseFilter';

interface CaseSummaryProps {
  /** The counts within the period and the search, whichever type is selected. */
  procedureCounts: ProcedureCount[];
  filterState: CaseFilterState;
}

/** The top of the list: the number of cases, the period, and a filter chip for each procedure type. */
export function CaseSummary({ procedureCounts, filterState }: CaseSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selection, period, updateSelection } = filterState;
  const selectedType = selection.procedureType;
  const chipCounts = PROCEDURE_TYPES.map((procedureType) => ({
    procedureType,
    caseCount: sumCaseCounts(procedureCounts.filter((count) => count.procedureType === procedureType)),
    isListed: selectedType === null || selectedType === procedureType,
  })).filter(({ procedureType, caseCount }) => caseCount > 0 || procedureType === selectedType);
  const listedCaseCount = sumCaseCounts(chipCounts.filter(({ isListed }) => isListed));

  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <Text variant="screenTitle" isTabular>
            {formatCount(listedCaseCount)}
            <Text
              color="textSecondary"
              style={styles.unit}
            >{` ${t('logbook.caseUnit', { count: listedCaseCount })}`}</Text>
          </Text>
          <PeriodChip period={period} onSelect={(selected) => updateSelection({ period: selected })} />
        </View>
        <View aria-hidden style={[styles.bar, procedureCounts.length === 0 && styles.emptyBar]}>
          {chipCounts
            .filter(({ caseCount }) => caseCount > 0)
            .map(({ procedureType, caseCount, isListed }) => (
              <View
                key={procedureType}
                style={[
                  styles.segment,
                  { flexGrow: caseCount, backgroundColor: PROCEDURE_COLORS[procedureType] },
                  !isListed && styles.dimmed,
                ]}
              />
            ))}
        </View>
      </Card>
      <ChipRow>
        <Chip
          label={t('logbook.list.allTypes')}
          isSelected={selectedType === null}
          onPress={() => updateSelection({ procedureType: null })}
        />
        {chipCounts.map(({ procedureType, caseCount }) => (
          <Chip
            key={procedureType}
            label={t(`logbook.procedureTypes.${procedureType}`)}
            dotColor={PROCEDURE_COLORS[procedureType]}
            count={caseCount}
            isSelected={procedureType === selectedType}
            onPress={() =>
              updateSelection({ procedureType: procedureType === selectedType ? null : procedureType })
            }
          />
        ))}
      </ChipRow>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  card: { gap: SPACING.sm, paddingTop: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  unit: { letterSpacing: 0 },
  bar: { flexDirection: 'row', gap: 3, height: 8, borderRadius: RADIUS.pill },
  emptyBar: { backgroundColor: colors.surfaceVariant },
  segment: { minWidth: 8, borderRadius: RADIUS.pill },
  dimmed: { opacity: 0.25 },
}));
