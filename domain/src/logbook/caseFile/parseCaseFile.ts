import { classifyRows } from './classifyRows';
import { mapColumns } from './columnMapping';
import { listDateOrders, parseDateCandidates } from './dateCell';
import { getFieldCell } from './fieldParsers';
import { MAX_CASE_FILE_ROW_COUNT } from './fileLimits';
import { InvalidFileError } from './invalidFileError';
import { assertRowsSeparate } from './quoting';
import { createRowParser } from './rowParser';
import { readTable, type Table } from './table';
import type { CaseFileOptions, CaseFileQuestion, CaseFileResult, DateOrder, DateOrderExample } from './types';

function createEmptyResult(): CaseFileResult {
  return {
    cases: [],
    rowErrors: [],
    pendingRowNumbers: [],
    ignoredRows: [],
    columns: [],
    questions: [],
    fileError: null,
  };
}

/** Finds a date that depends on the order, preferably one that is valid in each of `dateOrders`. */
function findDateOrderExample(dateCells: string[], dateOrders: DateOrder[]): DateOrderExample {
  let example: DateOrderExample = { exampleValue: '', choices: [] };
  for (const cell of new Set(dateCells)) {
    const candidates = parseDateCandidates(cell);
    const choices = dateOrders.map((dateOrder) => ({ dateOrder, date: candidates[dateOrder] }));
    if (new Set(choices.map(({ date }) => date)).size === 1) continue;
    example = { exampleValue: cell.trim(), choices };
    if (choices.every(({ date }) => date)) break;
  }
  return example;
}

function parseTable(table: Table, options: CaseFileOptions): CaseFileResult {
  assertRowsSeparate(table);
  const { caseRows, ignoredRows } = classifyRows(table);
  if (caseRows.length === 0) throw new InvalidFileError('empty');
  if (caseRows.length > MAX_CASE_FILE_ROW_COUNT) throw new InvalidFileError('too_many_rows');

  const { headers, delimiter } = table;
  const columns = mapColumns(headers, caseRows, options.mapping);
  const dateCells = caseRows.map(({ cells }) => getFieldCell(cells, columns, 'date'));
  const dateHeader = columns.find(({ field }) => field === 'date')?.header ?? '';
  const dateOrders = options.dateOrder
    ? [options.dateOrder]
    : listDateOrders(dateHeader, dateCells, delimiter);
  const parseRow = createRowParser(columns, { delimiter, dateOrders }, options);

  const result = { ...createEmptyResult(), columns, ignoredRows };
  const rowCountsByQuestion = new Map<CaseFileQuestion['kind'], number>();
  for (const row of caseRows) {
    const rowResult = parseRow(row);
    if (rowResult.status === 'valid') {
      result.cases.push(rowResult.fields);
    } else if (rowResult.status === 'invalid') {
      result.rowErrors.push(...rowResult.errors);
    } else {
      result.pendingRowNumbers.push(row.rowNumber);
      for (const kind of rowResult.questions)
        rowCountsByQuestion.set(kind, (rowCountsByQuestion.get(kind) ?? 0) + 1);
    }
  }
  result.questions = [...rowCountsByQuestion].map(([kind, rowCount]) =>
    kind === 'dateOrder'
      ? { kind, rowCount, ...findDateOrderExample(dateCells, dateOrders) }
      : { kind, rowCount },
  );
  return result;
}

/**
 * Parses a CSV or TSV file of cases. Invalid input is reported in the result and never throws.
 * Call it again with `options` to answer `questions` or to change the mapping.
 */
export function parseCaseFile(bytes: Uint8Array, options: CaseFileOptions = {}): CaseFileResult {
  try {
    return parseTable(readTable(bytes), options);
  } catch (error) {
    if (!(error instanceof InvalidFileError)) throw error;
    const { code, message, rowNumber } = error;
    return { ...createEmptyResult(), fileError: { code, message, rowNumber } };
  }
}
