import type { CertificationPeriod, CertificationProgress } from '@primed/domain';
import dayjs from 'dayjs';
import { formatFullDate, formatShortDate, joinDetails } from '../../localization/formatters';
import { t } from '../../localization/i18n';

/** Formats as "6 cases to go", "6 cases short" once `period` has ended, or "Goal reached". */
export function formatRemainingCases(
  { isComplete, remaining }: Pick<CertificationProgress, 'isComplete' | 'remaining'>,
  period: CertificationPeriod | null,
  today: string,
): string {
  if (isComplete) return t('certification.complete');
  const hasEnded = period !== null && period.endDate < today;
  return t(hasEnded ? 'certification.shortfall' : 'certification.remaining', { count: remaining });
}

/** Formats as "34 of 40", or as "52 of 75 · 6 of 10 pediatric" if the goal requires pediatric cases. */
export function formatProgressCounts({ counted, target, requirements }: CertificationProgress): string {
  const pediatric = requirements.find(({ id }) => id === 'pediatricCases');
  return joinDetails([
    t('certification.countOfTarget', { counted, target }),
    pediatric &&
      t('certification.pediatricCountOfTarget', { counted: pediatric.counted, target: pediatric.target }),
  ]);
}

/** Formats as "starts Jul 1", "ends Jun 30" or "ended Jun 30". */
export function formatPeriodBoundary({ startDate, endDate }: CertificationPeriod, today: string): string {
  if (today < startDate) return t('certification.startsOn', { date: formatShortDate(startDate) });
  const key = endDate < today ? 'certification.endedOn' : 'certification.endsOn';
  return t(key, { date: formatShortDate(endDate) });
}

export function describeDeadline(
  { endDate, filingDeadline }: CertificationPeriod,
  today: string,
): { title: string; subtitle: string } {
  const remainingDayCount = dayjs(endDate).diff(today, 'day');
  const hasEnded = remainingDayCount < 0;
  return {
    title: t(`certification.deadline.${hasEnded ? 'endedOn' : 'endsOn'}`, { date: formatFullDate(endDate) }),
    subtitle: joinDetails([
      !hasEnded && t('certification.deadline.daysLeft', { count: remainingDayCount }),
      filingDeadline &&
        t(`certification.deadline.${filingDeadline < today ? 'wasDue' : 'fileBy'}`, {
          date: formatFullDate(filingDeadline),
        }),
    ]),
  };
}
