import { PROCEDURE_TYPES, type ProcedureType } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { PROCEDURE_COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/layout';
import type { ProcedureCount } from '../../../database/cases';
import { formatCount } from '../../../localization/formatters';
import { sumCaseCounts } from '../caseCounts';
import { PeriodChip } from '../PeriodChip';
import { ProcedureBar } from './ProcedureBar';
import type { CaseFilterState } from './useCaseFilter';

interface CaseSummaryProps {
  /** The counts within the period and the search, whichever type is selected. */
  procedureCounts: ProcedureCount[];
  filterState: CaseFilterState;
}

/** The counts and filters above the list. During a search they shrink to one row, so results clear the keyboard. */
export function CaseSummary({ procedureCounts, filterState }: CaseSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { selection, period, updateSelection } = filterState;
  const selectedType = selection.procedureType;
  const isSearching = selection.searchText !== null;
  const countCases = (type: ProcedureType | null): number =>
    sumCaseCounts(procedureCounts.filter(({ procedureType }) => type === null || type === procedureType));
  const listedCaseCount = countCases(selectedType);
  const chipCounts = PROCEDURE_TYPES.map((procedureType) => ({
    procedureType,
    caseCount: countCases(procedureType),
  })).filter(({ procedureType, caseCount }) => caseCount > 0 || procedureType === selectedType);
  const periodChip = <PeriodChip period={period} onSelect={(value) => updateSelection({ period: value })} />;

  return (
    <View style={styles.summary}>
      {!isSearching && (
        <Card style={styles.card}>
          <View style={styles.heading}>
            <Text variant="screenTitle" isTabular>
              {formatCount(listedCaseCount)}
              <Text color="textSecondary" style={styles.unit}>
                {` ${t('logbook.caseUnit', { count: listedCaseCount })}`}
              </Text>
            </Text>
            {periodChip}
          </View>
          <ProcedureBar counts={chipCounts} selectedType={selectedType} />
        </Card>
      )}
      <ChipRow>
        {isSearching && periodChip}
        <Chip
          label={t('logbook.list.allTypes')}
          count={isSearching ? countCases(null) : undefined}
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

const styles = StyleSheet.create({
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
});
