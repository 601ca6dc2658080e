import { isDateCell } from './dateCell';
import { getHeaderField, getHeaderKey, getHeaderUnit } from './headerCell';
import { InvalidFileError } from './invalidFileError';
import { memoizeByCell } from './memoize';
import { listFilledCells, type Row } from './rows';
import type { Table } from './table';
import type { IgnoredRow } from './types';
import { splitWords } from './words';

// Matches the whole label, so that "Total arch replacement" is not a total.
const TOTAL_LABEL_PATTERN =
  /^(?:\S+ ){0,2}(?:(?:sub)?totals?|sum|average|avg|mean|median|count|summe|gesamt|totaal|totale)(?: (?:\d+|cases?|minutes|mins?|time|cpb|bypass|number|of|rows|for .*))*$/;
// What a template leaves in its unused rows: unticked checkboxes and formulas without input.
const UNFILLED_CELL_PATTERN = /^(?:false|falsch|[0:.,]+|#[a-z/0]+[!?]?)$/i;

interface ClassifiedRows {
  caseRows: Row[];
  ignoredRows: IgnoredRow[];
}

function createIgnoredRow({ rowNumber, cells }: Row, reason: IgnoredRow['reason']): IgnoredRow {
  return { rowNumber, reason, text: listFilledCells(cells).join(', ') };
}

function isSameHeader(cell: string, header: string): boolean {
  const unit = getHeaderUnit(cell);
  const hasSameName =
    (getHeaderField(cell) ?? getHeaderKey(cell)) === (getHeaderField(header) ?? getHeaderKey(header));
  return hasSameName && (unit === null || unit === getHeaderUnit(header));
}

/** Separates the rows that are not cases from those that are. Below the header, a dated row is always a case. */
export function classifyRows({ headers, titleRows, bodyRows }: Table): ClassifiedRows {
  const isDate = memoizeByCell(isDateCell);
  const getField = memoizeByCell(getHeaderField);
  const dateIndex = headers.findIndex((header) => getField(header) === 'date');
  const firstColumnIndex = headers.findIndex(Boolean);

  function getIgnoreReason({ cells, rowNumber }: Row): IgnoredRow['reason'] | null {
    if (dateIndex >= 0 ? isDate(cells[dateIndex] ?? '') : cells.some(isDate)) return null;

    const filledCells = listFilledCells(cells);
    const hasSequenceNumber = /^\d+$/.test(cells[firstColumnIndex] ?? '') && firstColumnIndex !== dateIndex;
    const valueCells = hasSequenceNumber ? filledCells.slice(1) : filledCells;
    if (valueCells.every((cell) => UNFILLED_CELL_PATTERN.test(cell))) return 'unfilled';

    const label = splitWords(filledCells[0] ?? '').join(' ');
    const dateLabel = splitWords(cells[dateIndex] ?? '').join(' ');
    if (TOTAL_LABEL_PATTERN.test(label) || TOTAL_LABEL_PATTERN.test(dateLabel)) return 'total';

    const fields = filledCells.map(getField).filter(Boolean);
    if (fields.includes('date') && fields.length > 1) {
      if (cells.every((cell, index) => isSameHeader(cell, headers[index] ?? ''))) return 'repeatedHeader';
      // Labels such as "Surgeon:" and "Date:" are a signature line.
      if (filledCells[0]?.includes(':')) return 'title';
      throw new InvalidFileError('header_changed', rowNumber);
    }

    const isSingleLabel =
      filledCells.length === 1 && cells.findIndex((cell) => cell.trim()) <= firstColumnIndex;
    return isSingleLabel && !/^\d+ \S+ \d+$/.test(label) ? 'title' : null;
  }

  const caseRows: Row[] = [];
  const ignoredRows = titleRows.map((row) => createIgnoredRow(row, 'title'));
  for (const row of bodyRows) {
    const reason = getIgnoreReason(row);
    if (reason) ignoredRows.push(createIgnoredRow(row, reason));
    else caseRows.push(row);
  }
  return { caseRows, ignoredRows };
}
