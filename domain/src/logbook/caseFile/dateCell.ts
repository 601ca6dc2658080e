import { dateSchema } from '../../primitives';
import { getHeaderDateOrder } from './headerCell';
import type { DateOrder } from './types';
import { createAliasMap, splitWords } from './words';

const MONTHS = createAliasMap({
  '1': 'jan january januar januari janv janvier ene enero gen gennaio',
  '2': 'feb february februar februari fevr fevrier febrero febbraio',
  '3': 'mar march marz mrz mrt maart mars marzo',
  '4': 'apr april avr avril abr abril aprile',
  '5': 'may mai mei mayo mag maggio',
  '6': 'jun june juni juin junio giu giugno',
  '7': 'jul july juli juil juillet julio lug luglio',
  '8': 'aug august augustus aout ago agosto',
  '9': 'sep sept september septembre septiembre set settembre',
  '10': 'oct october okt oktober octobre octubre ott ottobre',
  '11': 'nov november novembre noviembre',
  '12': 'dec december dez dezember decembre dic diciembre dicembre',
});

const WEEKDAY_PATTERN =
  /^(?:(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?|mo|di|mi|do|fr|sa|so|[a-z]+tag|mittwoch)$/;
const FILLER_PATTERN = /^(?:st|nd|rd|th|of|at|de|er|年|月|日)$/;
const TIME_PATTERN =
  /(?:T|\b)\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?(?:\s?[ap]\.?m\.?)?(?:\s?(?:Z|UTC|GMT))?(?:\s?[+-]\d\d(?::?\d\d)?)?/i;
const NUMERIC_DATE_PATTERN = /^(\d+)[-/.](\d+)[-/.](\d+)$/;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;
// Serials 20000 to 59999 are the years 1954 to 2064. The fraction is the time of day.
const SERIAL_PATTERN = /^([2-5]\d{4})(?:[.,]\d+)?$/;
const MAX_DATE_LENGTH = 60;
const FIRST_SHORT_YEAR_OF_1900S = 69;

/** The `YYYY-MM-DD` date that a cell denotes in each order, or null where it is invalid. */
type DateCandidates = Record<DateOrder, string | null>;

function formatDate(year: string, month: string, day: string): string | null {
  const century = Number(year) < FIRST_SHORT_YEAR_OF_1900S ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  if (fullYear.length !== 4 || Number(month) > 12 || day.length > 2) return null;
  const date = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return dateSchema.safeParse(date).success ? date : null;
}

function createUnambiguousCandidates(date: string | null): DateCandidates {
  return { monthFirst: date, dayFirst: date, yearFirst: date };
}

function splitDateParts(text: string): string[] {
  // Fast path: most dates are three numbers.
  const numericMatch = NUMERIC_DATE_PATTERN.exec(text);
  if (numericMatch) return numericMatch.slice(1);
  const dateText = text.replace(TIME_PATTERN, '').trim().replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  return splitWords(dateText).filter((word) => !WEEKDAY_PATTERN.test(word) && !FILLER_PATTERN.test(word));
}

/** Parses the calendar date as written in `cell`. A weekday, time or time zone is ignored. */
export function parseDateCandidates(cell: string): DateCandidates {
  const text = cell.trim();
  if (text.length > MAX_DATE_LENGTH) return createUnambiguousCandidates(null);

  const serial = SERIAL_PATTERN.exec(text)?.[1];
  if (serial) {
    const date = new Date(Date.UTC(1899, 11, 30 + Number(serial)));
    return createUnambiguousCandidates(date.toISOString().slice(0, 10));
  }

  const parts = splitDateParts(text);
  if (parts.length !== 3) return createUnambiguousCandidates(null);

  const [first = '', second = '', third = ''] = parts;
  const leadingMonth = MONTHS.get(first);
  const middleMonth = MONTHS.get(second);
  if (leadingMonth) return createUnambiguousCandidates(formatDate(third, leadingMonth, second));
  if (first.length === 4) return createUnambiguousCandidates(formatDate(first, middleMonth ?? second, third));
  if (middleMonth) return createUnambiguousCandidates(formatDate(third, middleMonth, first));
  return {
    monthFirst: formatDate(third, first, second),
    dayFirst: formatDate(third, second, first),
    yearFirst: formatDate(first, second, third),
  };
}

export function isDateCell(cell: string): boolean {
  return Object.values(parseDateCandidates(cell)).some(Boolean);
}

/** Lists the orders that fit a column of dates. More than one means that the column does not decide. */
export function listDateOrders(header: string, cells: string[], delimiter: string): DateOrder[] {
  const numericDates = [...new Set(cells)]
    .map((cell) => ({ cell, ...parseDateCandidates(cell) }))
    .filter(({ monthFirst, dayFirst, yearFirst }) => monthFirst !== dayFirst || dayFirst !== yearFirst);
  const countYears = (order: DateOrder): number =>
    new Set(numericDates.map((date) => date[order]?.slice(0, 4))).size;

  // No locale that writes semicolons and dotted dates puts the month first.
  const isEuropean = delimiter === ';' && numericDates.every(({ cell }) => cell.includes('.'));
  const orders: DateOrder[] = isEuropean ? ['dayFirst'] : ['monthFirst', 'dayFirst'];
  // Most dd/mm/yy dates are also valid as yy/mm/dd, which is plausible only if it spans fewer years.
  const isYearFirstPlausible =
    numericDates.every((date) => date.yearFirst) && countYears('yearFirst') < countYears('dayFirst');
  const headerOrder = getHeaderDateOrder(header);
  if (isYearFirstPlausible || headerOrder === 'yearFirst') orders.push('yearFirst');

  const validDates = numericDates.filter((date) => orders.some((order) => date[order]));
  const consistentOrders = orders.filter((order) => validDates.every((date) => date[order]));
  if (headerOrder && consistentOrders.includes(headerOrder)) return [headerOrder];
  return consistentOrders.length > 0 ? consistentOrders : orders;
}
