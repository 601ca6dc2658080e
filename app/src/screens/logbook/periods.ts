import { getCertificationPeriod, type CertificationGoal } from '@primed/domain';
import dayjs, { type Dayjs } from 'dayjs';
import type { DateRange } from '../../database/cases';
import { formatFullDate, toLocalDate } from '../../localization/formatters';
import { t } from '../../localization/i18n';

export type PeriodPreset =
  'allTime' | 'thisMonth' | 'thisCycle' | 'lastCycle' | 'twelveMonths' | 'thisYear' | 'lastYear';

/** A preset is kept by name, so that its dates follow the clock and the goal. */
export type PeriodSelection = PeriodPreset | DateRange;

export interface Period {
  /** Null for custom dates. */
  preset: PeriodPreset | null;
  label: string;
  range: DateRange;
}

type PresetPeriod = Period & { preset: PeriodPreset };

/** Lists the presets in menu order. A cycle is included only if `goal` has one. */
export function listPresetPeriods(goal: CertificationGoal | null, today: string): PresetPeriod[] {
  const day = dayjs(today);
  const thisCycle = goal && getCertificationPeriod(goal, today);
  const lastCycle =
    goal && goal.kind !== 'custom'
      ? getCertificationPeriod(goal, toLocalDate(day.subtract(1, 'year')))
      : null;
  const twelveMonths = { startDate: toLocalDate(day.subtract(11, 'month').startOf('month')), endDate: today };
  return [
    createPresetPeriod('allTime', { startDate: null, endDate: null }),
    createPresetPeriod('thisMonth', getCalendarRange(day, 'month')),
    thisCycle && createPresetPeriod('thisCycle', thisCycle),
    lastCycle && createPresetPeriod('lastCycle', lastCycle),
    createPresetPeriod('twelveMonths', twelveMonths),
    createPresetPeriod('thisYear', getCalendarRange(day, 'year')),
    createPresetPeriod('lastYear', getCalendarRange(day.subtract(1, 'year'), 'year')),
  ].filter((period) => period !== null);
}

/** A cycle that `goal` lacks resolves to the calendar year. */
export function resolvePreset(
  preset: PeriodPreset,
  goal: CertificationGoal | null,
  today: string,
): PresetPeriod {
  const period = listPresetPeriods(goal, today).find((candidate) => candidate.preset === preset);
  return period ?? resolvePreset('thisYear', goal, today);
}

export function resolvePeriod(
  selection: PeriodSelection,
  goal: CertificationGoal | null,
  today: string,
): Period {
  if (typeof selection === 'string') return resolvePreset(selection, goal, today);
  return { preset: null, label: formatDateRange(selection), range: selection };
}

/** Formats as "Jul 1, 2026 – Jun 30, 2027", or as "Jan 1 – Mar 31, 2027" within one year. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (!startDate || !endDate) return t('logbook.periods.allDates');
  if (startDate === endDate) return formatFullDate(startDate);
  const start = dayjs(startDate);
  return t('logbook.periods.range', {
    start: start.isSame(endDate, 'year') ? start.format('MMM D') : formatFullDate(start),
    end: formatFullDate(endDate),
  });
}

/** Returns the `YYYY-MM` month of a `YYYY-MM-DD` date. */
export function getMonth(date: string): string {
  return date.slice(0, 7);
}

/** Formats a date or a `YYYY-MM` month as "January 2027". */
export function formatMonth(date: string): string {
  return dayjs(date).format('MMMM YYYY');
}

function createPresetPeriod(preset: PeriodPreset, { startDate, endDate }: DateRange): PresetPeriod {
  return { preset, label: t(`logbook.periods.${preset}`), range: { startDate, endDate } };
}

function getCalendarRange(day: Dayjs, unit: 'month' | 'year'): DateRange {
  return { startDate: toLocalDate(day.startOf(unit)), endDate: toLocalDate(day.endOf(unit)) };
}
