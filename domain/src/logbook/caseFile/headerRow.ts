import { isDateCell } from './dateCell';
import { getHeaderField } from './headerCell';
import { listFilledCells, type Row } from './rows';

const MIN_HEADER_SCORE = 2;

interface HeaderMatch {
  row: Row;
  score: number;
}

/** Counts the fields that `cells` name. The date counts twice, since every table needs it. */
function scoreHeader(cells: string[]): number {
  const fields = new Set(listFilledCells(cells).map(getHeaderField).filter(Boolean));
  return fields.size + (fields.has('date') ? 1 : 0);
}

function hasDateHeader(cells: string[]): boolean {
  return cells.some((cell) => getHeaderField(cell) === 'date');
}

/**
 * Finds the row above the data that names the most fields. If no row names enough of them, the
 * header is the row of labels directly above the first date, and the user maps its columns.
 */
export function findHeader(rows: Row[]): HeaderMatch | undefined {
  let bestMatch: HeaderMatch | undefined;
  let labelRow: Row | undefined;
  for (const row of rows) {
    const cells = listFilledCells(row.cells);
    if (cells.some(isDateCell)) {
      if (bestMatch && bestMatch.score > MIN_HEADER_SCORE && hasDateHeader(bestMatch.row.cells)) break;
      if (labelRow) bestMatch ??= { row: labelRow, score: 0 };
      continue;
    }
    const score = scoreHeader(cells);
    if (score >= MIN_HEADER_SCORE && score > (bestMatch?.score ?? 0)) bestMatch = { row, score };
    labelRow = cells.length > 1 && cells.every((cell) => !/^\d/.test(cell)) ? row : undefined;
  }
  return bestMatch;
}
