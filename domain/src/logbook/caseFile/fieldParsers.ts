import { createCellParser, type CellResult, type FileFormat } from './cellParser';
import { findProcedureType, isObserverLabel, parseProcedureType } from './labelCell';
import { memoizeByCell } from './memoize';
import { parseTextCell } from './textCell';
import type { CaseField, CaseFileColumn, CaseFileOptions } from './types';

type FieldParser = (cells: string[]) => CellResult;

export function getFieldCell(cells: string[], columns: CaseFileColumn[], field: CaseField): string {
  return cells[columns.findIndex((column) => column.field === field)] ?? '';
}

function isBlankResult({ value, errorCode, question }: CellResult): boolean {
  return value === undefined && !errorCode && !question;
}

/** Creates the parser of each field that a row can supply: from its column, another column or `options`. */
export function createFieldParsers(
  columns: CaseFileColumn[],
  format: FileFormat,
  { defaultProcedureType, defaultRole, ecmoType }: CaseFileOptions,
): Map<CaseField, FieldParser> {
  const columnParsers = new Map<CaseField, FieldParser>();
  for (const column of columns) {
    if (!column.field) continue;
    const parseCell = createCellParser(column.field, column, format);
    columnParsers.set(column.field, (cells) => parseCell(cells[column.index] ?? ''));
  }
  const findOperationType = memoizeByCell(findProcedureType);
  const parseTypeLabel = memoizeByCell(parseProcedureType);
  const isObserver = memoizeByCell(isObserverLabel);

  function parseColumn(field: CaseField, cells: string[]): CellResult {
    return columnParsers.get(field)?.(cells) ?? {};
  }

  function parseDate(cells: string[]): CellResult {
    const result = parseColumn('date', cells);
    return isBlankResult(result) ? { errorCode: 'date_missing' } : result;
  }

  /** A CPB time overrules a keyword, as in "OPCAB, converted" or "AVR, ECMO post-op". */
  function inferType(cells: string[]): CellResult {
    const operationName = getFieldCell(cells, columns, 'operationName');
    const hasCpbTime = Boolean(parseColumn('cpbMinutes', cells).value);
    const operationType = hasCpbTime ? parseTypeLabel(operationName) : findOperationType(operationName);
    const type = operationType ?? defaultProcedureType;
    return type ? { value: type } : { question: 'defaultProcedureType' };
  }

  function parseType(cells: string[]): CellResult {
    const columnResult = parseColumn('procedureType', cells);
    const result = isBlankResult(columnResult) ? inferType(cells) : columnResult;
    if (result.value !== 'ECMO') return result;
    return ecmoType ? { value: ecmoType } : { question: 'ecmoType' };
  }

  function parseRole(cells: string[]): CellResult {
    const result = parseColumn('role', cells);
    if (!isBlankResult(result)) return result;
    return defaultRole ? { value: defaultRole } : { question: 'defaultRole' };
  }

  /** Falls back to a type label that says more than the stored type, such as "Cell saver" for `other`. */
  function parseOperation(cells: string[]): CellResult {
    const result = parseColumn('operationName', cells);
    if (!isBlankResult(result)) return result;
    const label = parseTextCell(getFieldCell(cells, columns, 'procedureType'));
    const labelType = parseTypeLabel(label);
    const isLabelLost = labelType === undefined || (labelType === 'ECMO' && ecmoType === 'other');
    return label && isLabelLost ? { value: label } : {};
  }

  function parseObserved(cells: string[]): CellResult {
    const result = parseColumn('isObserved', cells);
    return isBlankResult(result) ? { value: isObserver(getFieldCell(cells, columns, 'role')) } : result;
  }

  return new Map([
    ...columnParsers,
    ['date', parseDate],
    ['procedureType', parseType],
    ['role', parseRole],
    ['operationName', parseOperation],
    ['isObserved', parseObserved],
  ]);
}
