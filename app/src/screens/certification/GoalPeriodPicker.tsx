import {
  getPeriodDueForFiling,
  listCertificationPeriods,
  type CertificationGoal,
  type CertificationPeriod,
} from '@primed/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { findEarliestCaseDate } from '../../database/cases';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { toLocalDate } from '../../localization/formatters';
import { formatPeriodDates } from '../../services/report/reportText';
import { showActionSheet } from '../../store/overlayStore';
import { FilingBanner } from './FilingBanner';

interface GoalPeriodPickerProps {
  goal: CertificationGoal;
  selectedPeriod: CertificationPeriod;
  onSelect(period: CertificationPeriod): void;
}

/** Offers the goal's periods back to the first case, and points to one that is due for filing. */
export function GoalPeriodPicker({ goal, selectedPeriod, onSelect }: GoalPeriodPickerProps): ReactNode {
  const { t } = useTranslation();
  const { data: earliestCaseDate = null } = useLocalQuery({
    key: ['earliestCaseDate'],
    tables: ['cases'],
    read: findEarliestCaseDate,
  });
  const today = toLocalDate();
  const duePeriod = getPeriodDueForFiling(goal, today);
  const label = formatPeriodDates(selectedPeriod);

  function showPeriods(): void {
    showActionSheet({
      title: t('logbook.periods.title'),
      actions: listCertificationPeriods(goal, today, earliestCaseDate).map((period, index) => ({
        label: formatPeriodDates(period),
        description: index === 0 ? t('certification.currentPeriod') : undefined,
        isSelected: period.endDate === selectedPeriod.endDate,
        onPress: () => onSelect(period),
      })),
    });
  }

  return (
    <>
      {duePeriod && duePeriod.endDate !== selectedPeriod.endDate && (
        <FilingBanner period={duePeriod} onOpen={() => onSelect(duePeriod)} />
      )}
      <View style={styles.row}>
        <Chip
          icon={Calendar}
          label={label}
          accessibilityLabel={t('logbook.periods.select', { period: label })}
          hasMenu
          onPress={showPeriods}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
