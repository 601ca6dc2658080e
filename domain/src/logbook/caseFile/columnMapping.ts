import {
  getHeaderKey,
  getHeaderUnit,
  HEADER_ALIASES,
  isClockHeader,
  isPatientIdentifierHeader,
} from './headerCell';
import { findKeywordField } from './headerKeywords';
import { parseFlag, parseProcedureType } from './labelCell';
import { isMajority } from './majority';
import type { Row } from './rows';
import { parseTextCell } from './textCell';
import type { CaseField, CaseFileColumn, CaseFileOptions, ColumnUnit } from './types';

const INSPECTED_VALUE_COUNT = 200;
const SAMPLE_VALUE_COUNT = 3;

const OPERATION_PATTERN =
  /cabg|opcab|\b(?:[amtp]vr|[av]sd|tof)\b|valve|aort|mitral|arch|repair|replace|transplant|bentall|dissection|ectomy|redo|maze|norwood|fontan|glenn/i;
// As h:mm durations these would be 6 hours or more, which is never typical of a column.
const TIME_OF_DAY_PATTERN = /(?:^|[\sT])(?:0?[6-9]|1\d|2[0-3]):\d\d|\d\s?[ap]\.?m\b/i;
const YES_NO_PATTERN = /^(?:yes|no|y|n|x|true|false)$/i;
const CASE_CATEGORY_PATTERN = /^(?:elective|urgent|emergen|adult|pa?ed)/i;

interface ColumnProfile {
  header: string;
  key: string;
  isPatientIdentifier: boolean;
  /** The column's first non-blank values. */
  values: string[];
}

function listColumnValues(rows: Row[], columnIndex: number): string[] {
  const values: string[] = [];
  for (const { cells } of rows) {
    const value = parseTextCell(cells[columnIndex] ?? '');
    if (value) values.push(value);
    if (values.length === INSPECTED_VALUE_COUNT) break;
  }
  return values;
}

function hasOperationNames({ key, values }: ColumnProfile): boolean {
  const hasKnownOperation = values.some(
    (value) => OPERATION_PATTERN.test(value) && !parseProcedureType(value),
  );
  const hasFewTypes = isMajority(values, (value) => !parseProcedureType(value));
  // A header that says "type" needs more evidence than "Procedure", which can mean either.
  return key.includes('type') ? hasKnownOperation && hasFewTypes : hasKnownOperation || hasFewTypes;
}

/** Returns false if the column's values contradict the `field` that its header suggests. */
function matchesValues(field: CaseField, profile: ColumnProfile): boolean {
  const { values } = profile;
  switch (field) {
    case 'procedureType':
      return !hasOperationNames(profile) && !isMajority(values, (value) => CASE_CATEGORY_PATTERN.test(value));
    case 'cpbMinutes':
    case 'crossClampMinutes':
    case 'circArrestMinutes': {
      if (getHeaderUnit(profile.header) === 'minutesAndSeconds') return true;
      const isFlagColumn = values.length > 0 && values.every((value) => YES_NO_PATTERN.test(value));
      return !isFlagColumn && !isMajority(values, (value) => TIME_OF_DAY_PATTERN.test(value));
    }
    case 'isObserved':
      // "Observer" can hold a name and "Observation" a remark.
      return (
        profile.key.startsWith('observed') ||
        !isMajority(values, (value) => parseFlag(value, field) === undefined)
      );
    default:
      return true;
  }
}

function proposeFields(profiles: ColumnProfile[]): (CaseField | null)[] {
  const fields: (CaseField | null)[] = profiles.map(() => null);

  function assignField(
    field: CaseField,
    aliases: string,
    predicate: (profile: ColumnProfile) => boolean,
  ): void {
    for (const alias of aliases.split(' ')) {
      if (fields.includes(field)) return;
      const columnIndex = profiles.findIndex(
        (profile, index) =>
          profile.key === alias && !fields[index] && !profile.isPatientIdentifier && predicate(profile),
      );
      if (columnIndex >= 0) fields[columnIndex] = field;
    }
  }

  for (const field of Object.keys(HEADER_ALIASES) as CaseField[]) {
    assignField(field, HEADER_ALIASES[field], (profile) => matchesValues(field, profile));
  }
  const hasTypeColumn = fields.includes('procedureType');
  assignField('operationName', 'procedure proc', (profile) => hasTypeColumn || hasOperationNames(profile));
  assignField('operationName', HEADER_ALIASES.procedureType, hasOperationNames);

  for (const [index, profile] of profiles.entries()) {
    if (fields[index] || profile.isPatientIdentifier || isClockHeader(profile.header)) continue;
    const field = findKeywordField(profile.header, profile.values);
    if (field && !fields.includes(field) && matchesValues(field, profile)) fields[index] = field;
  }
  return fields;
}

function getColumnUnit(header: string, field: CaseField | null): ColumnUnit | null {
  const unit = getHeaderUnit(header);
  const isApplicable = unit === 'fahrenheit' ? field === 'lowestTempC' : field?.endsWith('Minutes');
  return isApplicable ? unit : null;
}

/** Returns `columns` with `field` assigned to `columnIndex` and removed from the column that had it. */
export function assignColumnField(
  columns: CaseFileColumn[],
  columnIndex: number,
  field: CaseField | null,
): CaseFileColumn[] {
  return columns.map((column) => {
    if (column.index === columnIndex) return { ...column, field, unit: getColumnUnit(column.header, field) };
    return field && column.field === field ? { ...column, field: null, unit: null } : column;
  });
}

/** Describes each column and proposes its field from the header and the values in `rows`. */
export function mapColumns(
  headers: string[],
  rows: Row[],
  mapping: CaseFileOptions['mapping'],
): CaseFileColumn[] {
  const profiles = headers.map((header, index) => ({
    header,
    key: getHeaderKey(header),
    isPatientIdentifier: isPatientIdentifierHeader(header),
    values: listColumnValues(rows, index),
  }));
  const proposedFields = proposeFields(profiles);
  let columns = profiles.map(({ header, values, isPatientIdentifier }, index): CaseFileColumn => {
    const field = proposedFields[index] ?? null;
    return {
      index,
      header,
      sampleValues: [...new Set(values)].slice(0, SAMPLE_VALUE_COUNT),
      proposedField: field,
      field,
      unit: getColumnUnit(header, field),
      isPatientIdentifier,
    };
  });
  for (const index of headers.keys()) {
    const field = mapping?.[index];
    if (field !== undefined && field !== columns[index]?.field)
      columns = assignColumnField(columns, index, field);
  }
  return columns;
}
