import Papa from 'papaparse';
import { MAX_CASE_FILE_ROW_COUNT } from './fileLimits';
import { InvalidFileError } from './invalidFileError';

// The exact limit is checked once titles and totals are known. These bounds stop the parser early.
const MAX_NON_BLANK_ROW_COUNT = MAX_CASE_FILE_ROW_COUNT + 5000;
const MAX_SPREADSHEET_ROW_COUNT = 2 ** 20;

export interface Row {
  /** 1-based. Blank rows count, and line breaks inside a cell do not. */
  rowNumber: number;
  cells: string[];
  quotingError: Papa.ParseError['code'] | undefined;
}

export function listFilledCells(cells: string[]): string[] {
  return cells.map((cell) => cell.trim()).filter(Boolean);
}

/** Splits `text`, whose rows end in LF, into its non-blank rows. */
export function parseRows(text: string, delimiter: string): Row[] {
  const rows: Row[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, so it cannot stop early.
    fastMode: false,
    step: ({ data: cells, errors }) => {
      if (rows.length > MAX_NON_BLANK_ROW_COUNT || rowNumber > MAX_SPREADSHEET_ROW_COUNT) {
        throw new InvalidFileError('too_many_rows');
      }
      rowNumber++;
      if (cells.some((cell) => cell.trim()))
        rows.push({ rowNumber, cells, quotingError: errors.at(-1)?.code });
    },
  });
  return rows;
}
