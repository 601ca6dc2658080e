import { getSpanText, type Table, type TableCell } from '../../services/markdown/syntaxTree';

export const CELL_PADDING = 8;

// Upper estimates for Inter SemiBold at 13 points.
const NARROW_CHARACTER_WIDTH = 5;
const REGULAR_CHARACTER_WIDTH = 8.5;
const CAPITAL_WIDTH = 10;
const WIDE_CHARACTER_WIDTH = 13;

const SPACE_BEFORE_UNIT_PATTERN = /(?<=\d) (?=[°%µ]|[a-z]{1,4}\b)/gi;

/** Puts a no-break space between each number and its unit, so that a narrow column keeps them on one line. */
export function attachUnits({ header, rows }: Table): Table {
  const convertCell = (cell: TableCell): TableCell =>
    cell.map((span) => ({ ...span, text: span.text.replace(SPACE_BEFORE_UNIT_PATTERN, '\u00A0') }));
  return { header: header.map(convertCell), rows: rows.map((row) => row.map(convertCell)) };
}

/**
 * Divides `tableWidth` among the columns so that no word or number has to break across lines.
 * Returns undefined if that needs more than `tableWidth`.
 */
export function computeColumnWidths(
  { header, rows }: Table,
  tableWidth: number,
  fontScale: number,
): number[] | undefined {
  function measureColumn(texts: string[]): number {
    return Math.max(0, ...texts.map(estimateTextWidth)) * fontScale + 2 * CELL_PADDING;
  }

  const columns = header.map((_, index) => {
    const lines = [header, ...rows].flatMap((row) => getSpanText(row[index] ?? []).split('\n'));
    const minWidth = measureColumn(lines.flatMap((line) => line.split(' ')));
    const unwrappedWidth = Math.min(measureColumn(lines), tableWidth);
    return { minWidth, wrappedWidth: unwrappedWidth - minWidth };
  });
  const freeWidth = tableWidth - sumValues(columns.map((column) => column.minWidth));
  if (freeWidth < 0) return undefined;

  // Free width goes first to the columns whose text wraps. The remainder is divided equally.
  const totalWrappedWidth = sumValues(columns.map((column) => column.wrappedWidth));
  const unwrapRatio = totalWrappedWidth > freeWidth ? freeWidth / totalWrappedWidth : 1;
  const remainder = Math.max(0, freeWidth - totalWrappedWidth) / columns.length;
  return columns.map(({ minWidth, wrappedWidth }) => minWidth + wrappedWidth * unwrapRatio + remainder);
}

function estimateTextWidth(text: string): number {
  return sumValues([...text].map(estimateCharacterWidth));
}

function estimateCharacterWidth(character: string): number {
  if (/[ fijlrtI.,:;/()[\]]/.test(character)) return NARROW_CHARACTER_WIDTH;
  if (/[mwMW%—]/.test(character)) return WIDE_CHARACTER_WIDTH;
  return /[A-Z]/.test(character) ? CAPITAL_WIDTH : REGULAR_CHARACTER_WIDTH;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
