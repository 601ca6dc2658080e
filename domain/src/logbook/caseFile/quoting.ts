import { isDateCell } from './dateCell';
import { EXPORT_HEADERS } from './formatCaseFile';
import { InvalidFileError } from './invalidFileError';
import type { Row } from './rows';
import type { Table } from './table';

function hasUnclosedQuote({ cells, quotingError }: Row): boolean {
  if (!quotingError) return false;
  return quotingError === 'MissingQuotes' || cells.some((cell) => cell.includes('\n'));
}

/**
 * A stray quotation mark that an inch mark (3/8") closes rows later is valid CSV. It shows as a line
 * inside a cell that has a date in the date column and as many cells as precede the closing mark.
 */
function hasEmbeddedRow({ cells }: Row, delimiter: string): boolean {
  return cells.some((cell, columnIndex) => {
    if (!cell.includes('\n')) return false;
    const lineCells = cell.slice(cell.lastIndexOf('\n') + 1).split(delimiter);
    return (
      lineCells.length > Math.max(columnIndex, 2) && isDateCell(lineCells[cells.findIndex(isDateCell)] ?? '')
    );
  });
}

/** Throws InvalidFileError if a quotation mark merged several rows of `table` into one cell. */
export function assertRowsSeparate({ headers, titleRows, bodyRows, delimiter }: Table): void {
  // The export is always quoted correctly, so a note in it may hold any text.
  const isExport = headers.join() === EXPORT_HEADERS.join();
  const brokenRow = [...titleRows, ...bodyRows].find(
    (row) => hasUnclosedQuote(row) || (!isExport && hasEmbeddedRow(row, delimiter)),
  );
  if (brokenRow) throw new InvalidFileError('broken_quoting', brokenRow.rowNumber);
}
