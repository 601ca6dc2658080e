import dayjs from 'dayjs';
import { createCaseFieldsSchema, type CaseFields, type CaseIssueCode } from '../caseEntry';
import type { FileFormat } from './cellParser';
import { createFieldParsers, getFieldCell } from './fieldParsers';
import { listFilledCells, type Row } from './rows';
import type {
  CaseField,
  CaseFileColumn,
  CaseFileOptions,
  CaseFileQuestion,
  CaseFileRowError,
  RowErrorCode,
} from './types';

type RowResult =
  | { status: 'valid'; fields: CaseFields }
  | { status: 'invalid'; errors: CaseFileRowError[] }
  | { status: 'pending'; questions: CaseFileQuestion['kind'][] };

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
  const parsers = createFieldParsers(columns, format, options);

  function createError({ rowNumber, cells }: Row, field: CaseField, code: RowErrorCode): CaseFileRowError {
    return { rowNumber, field, value: getFieldCell(cells, columns, field).trim(), code };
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
    for (const [field, parseField] of parsers) {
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
