import { collapseWhitespace } from '../../text';
import { parseDateCandidates } from './dateCell';
import { isClockHeader } from './headerCell';
import { findProcedureType, parseCredit, parseFlag, parseRole } from './labelCell';
import { memoizeByCell } from './memoize';
import { parseMinutes, parseTemperature } from './numberCell';
import { isBlankCell, parseTextCell } from './textCell';
import type { CaseField, CaseFileColumn, CaseFileQuestion, DateOrder, RowErrorCode } from './types';

const TEXT_FIELDS = [
  'operationName',
  'hospital',
  'surgeon',
  'cannulationSite',
  'cardioplegia',
  'caseRef',
  'notes',
] as const;
type TextField = (typeof TEXT_FIELDS)[number];

const NO_VALUE_PATTERN = /^(?:no|n|none|nil)$/;
const MERIDIEM_PATTERN = /\d ?[ap]\.?m\b/;
const GROUPED_NUMBER_PATTERN = /^(1)([.,'’ ])(\d{3})(?!\d)/;

/** An undefined `value` is a blank cell. Limits are checked later, by the case schema. */
export interface CellResult {
  value?: string | number | boolean;
  errorCode?: RowErrorCode;
  question?: CaseFileQuestion['kind'];
}

export interface FileFormat {
  delimiter: string;
  dateOrders: DateOrder[];
}

function isTextField(field: CaseField): field is TextField {
  return TEXT_FIELDS.some((textField) => textField === field);
}

function requireValue(value: CellResult['value'], errorCode: RowErrorCode): CellResult {
  return value === undefined ? { errorCode } : { value };
}

function parseDate(text: string, dateOrders: DateOrder[]): CellResult {
  const candidates = parseDateCandidates(text);
  const dates = dateOrders.map((order) => candidates[order]);
  return new Set(dates).size > 1
    ? { question: 'dateOrder' }
    : requireValue(dates[0] ?? undefined, 'date_invalid');
}

function parseDuration(text: string, column: CaseFileColumn, delimiter: string): CellResult {
  if (NO_VALUE_PATTERN.test(text)) return {};
  if (isClockHeader(column.header) || MERIDIEM_PATTERN.test(text)) return { errorCode: 'clock_time' };

  const isInHours = column.unit === 'hours' || text.includes('h');
  const separator = isInHours ? undefined : GROUPED_NUMBER_PATTERN.exec(text)?.[2];
  if (!separator) return { value: parseMinutes(text, column.unit) };
  // "1.000" is 1 or 1000. A comma groups thousands where it also delimits cells.
  if (separator === '.' || (separator === ',' && delimiter !== ',')) return { errorCode: 'number_ambiguous' };
  return { value: parseMinutes(text.replace(GROUPED_NUMBER_PATTERN, '$1$3'), column.unit) };
}

function parseValue(
  text: string,
  field: Exclude<CaseField, TextField>,
  column: CaseFileColumn,
  format: FileFormat,
): CellResult {
  switch (field) {
    case 'date':
      return parseDate(text, format.dateOrders);
    case 'procedureType':
      return requireValue(findProcedureType(text), 'procedure_type_unknown');
    case 'role':
      return requireValue(parseRole(text), 'role_unknown');
    case 'activityCredit':
      return requireValue(parseCredit(text), 'credit_unknown');
    case 'isPediatric':
    case 'isObserved':
      return requireValue(parseFlag(text, field), 'flag_invalid');
    case 'cpbMinutes':
    case 'crossClampMinutes':
    case 'circArrestMinutes':
      return parseDuration(text, column, format.delimiter);
    case 'lowestTempC':
      return NO_VALUE_PATTERN.test(text) ? {} : { value: parseTemperature(text, column.unit) };
  }
}

/** Creates the function that converts a cell of `column` to a value of `field`. */
export function createCellParser(
  field: CaseField,
  column: CaseFileColumn,
  format: FileFormat,
): (cell: string) => CellResult {
  if (isTextField(field)) return (cell) => ({ value: parseTextCell(cell) || undefined });
  return memoizeByCell((cell) => {
    const text = collapseWhitespace(cell).replace(/^'/, '').toLowerCase();
    return isBlankCell(text) ? {} : parseValue(text, field, column, format);
  });
}
