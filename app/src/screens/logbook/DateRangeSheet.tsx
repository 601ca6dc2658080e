import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { Sheet } from '../../components/Sheet';
import { toLocalDate } from '../../localization/formatters';

interface DateRangeFormProps {
  /** A null start is shown as January 1 of this year, and a null end as today. */
  initialRange: { startDate: string | null; endDate: string | null };
  /** Receives inclusive `YYYY-MM-DD` dates, before `onClose` is called. */
  onApply(range: { startDate: string; endDate: string }): void;
  onClose(): void;
}

/** Asks for the first and last date of a custom period. */
export function DateRangeSheet({
  isVisible,
  ...props
}: DateRangeFormProps & { isVisible: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t('logbook.periods.custom')} onClose={props.onClose}>
      <DateRangeForm {...props} />
    </Sheet>
  );
}

// A closed sheet unmounts its content, so each opening starts from `initialRange`.
function DateRangeForm({ initialRange, onApply, onClose }: DateRangeFormProps): ReactNode {
  const { t } = useTranslation();
  const [startDate, setStartDate] = useState(initialRange.startDate ?? toLocalDate(dayjs().startOf('year')));
  const [endDate, setEndDate] = useState(initialRange.endDate ?? toLocalDate());
  const isReversed = endDate < startDate;

  function applyRange(): void {
    onApply({ startDate, endDate });
    onClose();
  }

  return (
    <>
      <DateField label={t('logbook.periods.startDate')} date={startDate} onChange={setStartDate} />
      <DateField
        label={t('logbook.periods.endDate')}
        date={endDate}
        error={isReversed ? t('logbook.periods.endBeforeStart') : undefined}
        onChange={setEndDate}
      />
      <Button label={t('logbook.periods.apply')} isDisabled={isReversed} onPress={applyRange} />
    </>
  );
}
