import { collapseWhitespace } from '../../text';
import { MAX_CASE_FILE_BYTES } from './fileLimits';
import { isUnitCell } from './headerCell';
import { findHeader } from './headerRow';
import { InvalidFileError } from './invalidFileError';
import { listFilledCells, parseRows, type Row } from './rows';
import { parseTextCell } from './textCell';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 100;
const HEADER_SEARCH_LENGTH = 64 * 1024;
// ZIP (xlsx, ods, numbers) and OLE2 (xls).
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const DELIMITER_LINE_PATTERN = /^"?sep=([^"\n])"?[,;\t]*\n/i;
// The repetition is bounded because an unbounded group can overflow the regular expression stack.
const QUOTED_CELL_OR_CR_PATTERN = /((?:^|[,;\t|])(?:"[^"]*"){1,10000})|\r\r\n|\r\n?/gm;

export interface Table {
  delimiter: string;
  headers: string[];
  /** The non-blank rows above the header. */
  titleRows: Row[];
  /** The non-blank rows below the header. */
  bodyRows: Row[];
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidFileError('not_utf8');
  }
}

/** Papa takes one row ending for a file, but appended files mix them. Line breaks in cells are kept. */
function normalizeRowEndings(text: string): string {
  if (!text.includes('\r')) return text;
  return text.replace(QUOTED_CELL_OR_CR_PATTERN, (_match, quotedCell?: string) => quotedCell ?? '\n');
}

/** Selects the delimiter that yields the best header. Papa's guess fails on titles and decimal commas. */
function findLayout(text: string, delimiters: string[]): { delimiter: string; row: Row } {
  const leadingText = text.slice(0, HEADER_SEARCH_LENGTH).split('\n', HEADER_SEARCH_LINE_COUNT).join('\n');
  const [layout] = delimiters
    .flatMap((delimiter) => {
      const match = findHeader(parseRows(leadingText, delimiter));
      return match ? [{ delimiter, ...match }] : [];
    })
    .sort((first, second) => second.score - first.score || second.row.cells.length - first.row.cells.length);
  if (!layout) throw new InvalidFileError('no_header');
  return layout;
}

/** Splits `bytes` into a header and rows. Throws InvalidFileError if they do not hold a table. */
export function readTable(bytes: Uint8Array): Table {
  if (bytes.length > MAX_CASE_FILE_BYTES) throw new InvalidFileError('file_too_large');
  if (WORKBOOK_SIGNATURES.some((signature) => signature.every((byte, index) => bytes[index] === byte))) {
    throw new InvalidFileError('workbook');
  }

  const fileText = normalizeRowEndings(decodeText(bytes));
  // Excel hides a "sep=" line, so it has no row number.
  const [delimiterLine = '', declaredDelimiter] = DELIMITER_LINE_PATTERN.exec(fileText) ?? [];
  const text = fileText.slice(delimiterLine.length);
  if (!/[^\s,;|"]/.test(text)) throw new InvalidFileError('empty');

  const { delimiter, row: headerRow } = findLayout(
    text,
    declaredDelimiter ? [declaredDelimiter] : DELIMITERS,
  );
  if (headerRow.quotingError) throw new InvalidFileError('broken_quoting', headerRow.rowNumber);
  const rows = parseRows(text, delimiter);
  const titleRows = rows.filter((row) => row.rowNumber < headerRow.rowNumber);
  const bodyRows = rows.slice(titleRows.length + 1);

  const hasUnitRow = listFilledCells(bodyRows[0]?.cells ?? []).every(isUnitCell);
  const unitRow = hasUnitRow ? bodyRows.shift() : undefined;
  const headers = headerRow.cells.map((cell, index) =>
    collapseWhitespace(`${cell} ${parseTextCell(unitRow?.cells[index] ?? '')}`),
  );
  return { delimiter, headers, titleRows, bodyRows };
}
