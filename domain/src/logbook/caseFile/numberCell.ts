import { parseDecimal } from '../decimal';
import type { ColumnUnit } from './types';

const COLON_DURATION_PATTERN = /^(\d{1,4}):([0-5]\d)(?::([0-5]\d))? ?(?:h|hrs?|hours?)?$/;
const UNIT_DURATION_PATTERN =
  /^(?:([\d.,]+) ?(?:h|hrs?|hours?|std)\.?,? ?(?:and )?)?(?:([\d.,]+) ?(?:(?:m|mins?|minute[sn]?)\.?|['′’])?)?$/;
const RUN_SUM_PATTERN = /^\d+(?: ?\+ ?\d+){1,9}$/;
const DAY_FRACTION_PATTERN = /^0[.,]\d{4,}$/;
const TEMPERATURE_PATTERN = /^([+\d.,]+) ?(?:[°º˚]|deg(?:rees?)?\.?)? ?(?:c|℃|celsius|(f|℉|fahrenheit))?$/;
const CELSIUS_PATTERN = /[c℃]/;
const MINUTES_PER_DAY = 1440;

function convertHoursToMinutes(hours: number): number {
  return Math.round(hours * 60);
}

/** Converts a number in `unit`. A spreadsheet time that lost its format is a fraction of a day. */
function parseUnitlessMinutes(text: string, unit: ColumnUnit | null): number {
  const value = parseDecimal(text);
  if (unit === 'hours') return convertHoursToMinutes(value);
  if (unit === 'seconds') return Math.round(value / 60);
  if (!DAY_FRACTION_PATTERN.test(text)) return value;
  const minutes = value * MINUTES_PER_DAY;
  return Math.abs(minutes - Math.round(minutes)) < 0.1 ? Math.round(minutes) : NaN;
}

/** Parses the lowercase duration `text` into minutes, or NaN. `unit` applies if `text` names none. */
export function parseMinutes(text: string, unit: ColumnUnit | null): number {
  if (!Number.isNaN(parseDecimal(text))) return parseUnitlessMinutes(text, unit);
  if (unit === null && RUN_SUM_PATTERN.test(text))
    return text.split('+').reduce((sum, minutes) => sum + Number(minutes), 0);

  const [, first, second, third] = COLON_DURATION_PATTERN.exec(text) ?? [];
  if (first && !third && unit === 'minutesAndSeconds') return Math.round(Number(first) + Number(second) / 60);
  if (first) return Number(first) * 60 + Number(second) + Number(third ?? 0) / 60;

  const [, hours, minutes] = UNIT_DURATION_PATTERN.exec(text) ?? [];
  if (!hours && !minutes) return NaN;
  return convertHoursToMinutes(parseDecimal(hours ?? '0')) + parseDecimal(minutes ?? '0');
}

/** Parses the lowercase temperature `text` into °C, or NaN. `unit` applies if `text` names none. */
export function parseTemperature(text: string, unit: ColumnUnit | null): number {
  const [, digits = '', fahrenheitSuffix] = TEMPERATURE_PATTERN.exec(text) ?? [];
  const value = parseDecimal(digits);
  const isFahrenheit =
    fahrenheitSuffix !== undefined || (unit === 'fahrenheit' && !CELSIUS_PATTERN.test(text));
  return isFahrenheit ? Math.round(((value - 32) / 1.8) * 10) / 10 : value;
}
