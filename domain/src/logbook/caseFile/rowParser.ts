import dayjs from 'dayjs';
import { createCaseFieldsSchema, type CaseFields, type CaseIssueCode } from '../caseEntry';
import { createCellParser, type CellResult, type FileFormat } from './cellParser';
import { parseProcedureType } from './labelCell';
import { memoizeByCell } from './memoize';
import { listFilledCells, type Row } from './rows';
import type {
  CaseField,
  CaseFileColumn,
  CaseFileOptions,
  CaseFileQuestion,
  CaseFileRowError,
  RowErrorCode,
} from './types';

const REQUIRED_FIELDS: CaseField[] = ['date', 'procedureType', 'role'];

export type RowResult =
  | { status: 'valid'; fields: CaseFields }
  | { status: 'invalid'; errors: CaseFileRowError[] }
  | { status: 'pending'; questions: CaseFileQuestion['kind'][] };

type FieldParser = (cells: string[]) => CellResult;

export function getFieldCell(cells: string[], columns: CaseFileColumn[], field: CaseField): string {
  return cells[columns.findIndex((column) => column.field === field)] ?? '';
}

/** Creates the parser that supplies `field` to a row without a value for it. */
function createDefaultParser(
  field: CaseField,
  columns: CaseFileColumn[],
  options: CaseFileOptions,
): FieldParser {
  const { defaultRole, defaultProcedureType } = options;
  if (field === 'date') return () => ({ errorCode: 'date_missing' });
  if (field === 'role') return () => (defaultRole ? { value: defaultRole } : { question: 'defaultRole' });
  if (field !== 'procedureType') return () => ({});

  // An operation that names a type, such as "VA ECMO" among CABGs, takes precedence over the default.
  const parseOperation = memoizeByCell((operationName): CellResult => {
    const type = parseProcedureType(operationName);
    if (type && type !== 'ECMO') return { value: type };
    if (!defaultProcedureType) return { question: 'defaultProcedureType' };
    if (type === 'ECMO' && !defaultProcedureType.startsWith('ECMO'))
      return { errorCode: 'ecmo_mode_missing' };
    return { value: defaultProcedureType };
  });
  return (cells) => parseOperation(getFieldCell(cells, columns, 'operationName'));
}

function createFieldParser(
  field: CaseField,
  columns: CaseFileColumn[],
  format: FileFormat,
  options: CaseFileOptions,
): FieldParser {
  const parseDefault = createDefaultParser(field, columns, options);
  const column = columns.find((candidate) => candidate.field === field);
  if (!column) return parseDefault;
  const parseCell = createCellParser(field, column, format);
  return (cells) => {
    const result = parseCell(cells[column.index] ?? '');
    const isBlank = result.value === undefined && !result.errorCode && !result.question;
    return isBlank ? parseDefault(cells) : result;
  };
}

/** Finds a fault that may have shifted the row's cells into other columns. */
function findStructureError(
  { rowNumber, cells, quotingError }: Row,
  columnCount: number,
): CaseFileRowError | null {
  if (quotingError) {
    return {
      rowNumber,
      field: null,
      value: cells.find((cell) => cell.includes('"')) ?? '',
      code: 'broken_quoting',
    };
  }
  const extraCells = listFilledCells(cells.slice(columnCount));
  return extraCells.length > 0
    ? { rowNumber, field: null, value: extraCells.join(', '), code: 'extra_cells' }
    : null;
}

/** Creates the function that converts a row to a case and validates it with the case schema. */
export function createRowParser(
  columns: CaseFileColumn[],
  format: FileFormat,
  options: CaseFileOptions,
): (row: Row) => RowResult {
  const today = options.today ?? dayjs().format('YYYY-MM-DD');
  const schema = createCaseFieldsSchema(() => today);
  const fields = new Set([...REQUIRED_FIELDS, ...columns.flatMap((column) => column.field ?? [])]);
  const parsers = [...fields].map((field) => ({
    field,
    parseField: createFieldParser(field, columns, format, options),
  }));

  function createError({ rowNumber, cells }: Row, field: CaseField, code: RowErrorCode): CaseFileRowError {
    const value = getFieldCell(cells, columns, field).trim();
    const isFromOperation = field === 'procedureType' && value === '';
    return {
      rowNumber,
      field,
      value: isFromOperation ? getFieldCell(cells, columns, 'operationName') : value,
      code,
    };
  }

  return (row) => {
    const structureError = findStructureError(row, columns.length);
    if (structureError) return { status: 'invalid', errors: [structureError] };

    // A required field that is invalid or pending keeps its placeholder, so the schema checks only the rest.
    const values: Partial<Record<CaseField, unknown>> = {
      date: today,
      procedureType: 'other',
      role: 'primary',
    };
    const errors: CaseFileRowError[] = [];
    const questions: CaseFileQuestion['kind'][] = [];
    for (const { field, parseField } of parsers) {
      const { value, errorCode, question } = parseField(row.cells);
      if (errorCode) errors.push(createError(row, field, errorCode));
      else if (question) questions.push(question);
      else values[field] = value;
    }

    const result = schema.safeParse(values);
    for (const { path, message } of result.error?.issues ?? []) {
      errors.push(createError(row, path[0] as CaseField, message as CaseIssueCode));
    }
    if (!result.success || errors.length > 0) return { status: 'invalid', errors };
    return questions.length > 0 ? { status: 'pending', questions } : { status: 'valid', fields: result.data };
  };
}
