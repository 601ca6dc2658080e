import { CELL, PAGE } from './reportStyles';

const HEADER_LINE_COUNT = 2;
const BODY_HEIGHT = PAGE.height - 2 * PAGE.margin - PAGE.headerHeight - getRowHeight(HEADER_LINE_COUNT);

// Upper bounds in em for Helvetica and Roboto. The first matching pattern applies.
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ .,:;'()fijlrtI-]/, 0.35],
  [/[mwMW@%]/, 1.02],
  [/[a-z\d]/, 0.58],
  [/[!-~]/, 0.78],
];
const MAX_CHARACTER_WIDTH = 1.4;

function getRowHeight(lineCount: number): number {
  return lineCount * CELL.lineHeight + 2 * CELL.paddingY + CELL.borderWidth;
}

function estimateTextWidth(text: string): number {
  let width = 0;
  for (const character of text)
    width += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? MAX_CHARACTER_WIDTH;
  return width * CELL.fontSize;
}

/** Wraps `text` as a browser does: between words, and within a word only if it is wider than `maxWidth`. */
function estimateLineCount(text: string, maxWidth: number): number {
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(word);
    if (lineWidth > 0 && lineWidth + wordWidth > maxWidth) {
      lineCount++;
      lineWidth = 0;
    }
    lineWidth += wordWidth;
    while (lineWidth > maxWidth) {
      lineCount++;
      // A break within a word can leave up to one character of the line unused.
      lineWidth -= maxWidth - MAX_CHARACTER_WIDTH * CELL.fontSize;
    }
    lineWidth += estimateTextWidth(' ');
  }
  return lineCount;
}

/**
 * Splits `rows` into pages that each fit below a table header, because WebKit does not repeat `thead` when it
 * breaks a table. Heights are overestimated, so a page can end early but does not overflow.
 */
export function paginateRows(rows: string[][], columnWidths: number[]): string[][][] {
  const pages: string[][][] = [];
  let freeHeight = 0;
  for (const cells of rows) {
    const lineCounts = columnWidths.map((width, index) =>
      estimateLineCount(cells[index] ?? '', width - 2 * CELL.paddingX),
    );
    const rowHeight = getRowHeight(Math.max(...lineCounts));
    if (rowHeight > freeHeight) {
      pages.push([]);
      freeHeight = BODY_HEIGHT;
    }
    pages.at(-1)?.push(cells);
    freeHeight -= rowHeight;
  }
  return pages;
}
