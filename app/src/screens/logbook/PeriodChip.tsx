import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/Chip';
import { useProfile } from '../../hooks/useProfile';
import { toLocalDate } from '../../localization/formatters';
import { showActionSheet } from '../../store/overlayStore';
import { DateRangeSheet } from './DateRangeSheet';
import { formatDateRange, listPresetPeriods, type Period, type PeriodSelection } from './periods';

interface PeriodChipProps {
  period: Period;
  /** Replaces the period's own label. */
  label?: string;
  onSelect(selection: PeriodSelection): void;
}

/** Shows the selected period, and opens a sheet of the presets and custom dates. */
export function PeriodChip({ period, label = period.label, onSelect }: PeriodChipProps): ReactNode {
  const { t } = useTranslation();
  const { certificationGoal } = useProfile();
  const [isRangeSheetVisible, setIsRangeSheetVisible] = useState(false);

  function showPeriods(): void {
    const presetActions = listPresetPeriods(certificationGoal, toLocalDate()).map((option) => ({
      label: option.label,
      description: formatDateRange(option.range),
      isSelected: option.preset === period.preset,
      onPress: () => onSelect(option.preset),
    }));
    const customAction = {
      label: t('logbook.periods.custom'),
      description: period.preset ? t('logbook.periods.customDescription') : period.label,
      isSelected: period.preset === null,
      onPress: () => setIsRangeSheetVisible(true),
    };
    showActionSheet({ title: t('logbook.periods.title'), actions: [...presetActions, customAction] });
  }

  return (
    <>
      <Chip
        hasMenu
        icon={Calendar}
        label={label}
        accessibilityLabel={t('logbook.periods.select', { period: label })}
        onPress={showPeriods}
      />
      <DateRangeSheet
        isVisible={isRangeSheetVisible}
        initialRange={period.range}
        onApply={onSelect}
        onClose={() => setIsRangeSheetVisible(false)}
      />
    </>
  );
}
