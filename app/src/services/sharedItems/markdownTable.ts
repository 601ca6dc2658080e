import { collapseWhitespace } from '@primed/domain';
import { lexMarkdown, splitMarkdownBlocks } from '../markdown/lexMarkdown';

/** Cells are inline Markdown. Every array has one element per column. */
export interface Table {
  header: string[];
  /** The cells of the second line, which hold each column's alignment. */
  delimiters: string[];
  rows: string[][];
}

export interface BodyParts {
  /** The Markdown before `table`. */
  introduction: string;
  table: Table | null;
  /** The Markdown after `table`, or the whole body if there is none. */
  text: string;
}

export const DEFAULT_DELIMITER = '---';

// Matching escapes as well keeps an escaped pipe from being matched by itself.
const ESCAPE_OR_PIPE_PATTERN = /\\.|\|/g;

/** Splits `body` around its first top-level table. */
export function splitBody(body: string): BodyParts {
  const source = body.replace(/\r\n?/g, '\n');
  let offset = 0;
  for (const block of splitMarkdownBlocks(source).map((markdown) => markdown.trim())) {
    const start = source.indexOf(block, offset);
    if (start === -1) continue;
    offset = start + block.length;
    if (lexMarkdown(block)[0]?.type !== 'table') continue;
    return {
      introduction: trimBlankLines(source.slice(0, start)),
      table: parseTable(block),
      text: trimBlankLines(source.slice(offset)),
    };
  }
  return { introduction: '', table: null, text: body };
}

/** The inverse of `splitBody`. Blank rows are left out. */
export function joinBody({ introduction, table, text }: BodyParts): string {
  return [introduction, table ? formatTable(table) : '', text]
    .map(trimBlankLines)
    .filter(Boolean)
    .join('\n\n');
}

export function isBlankRow(cells: string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function formatTable({ header, delimiters, rows }: Table): string {
  const lines = [header, delimiters, ...rows.filter((cells) => !isBlankRow(cells))];
  return lines.map((cells) => `| ${cells.map(formatCell).join(' | ')} |`).join('\n');
}

function trimBlankLines(text: string): string {
  return text.replace(/^\s*\n/, '').trimEnd();
}

/** Keeps each cell's source, which the syntax tree lacks. A row longer than the header adds unnamed columns. */
function parseTable(markdown: string): Table {
  const lines = markdown.split('\n').map(splitCells);
  const columnCount = Math.max(...lines.map((cells) => cells.length));
  const [header = [], delimiters = [], ...rows] = lines.map((cells) =>
    Array.from({ length: columnCount }, (_, index) => cells[index] ?? ''),
  );
  return { header, delimiters: delimiters.map((delimiter) => delimiter || DEFAULT_DELIMITER), rows };
}

function splitCells(line: string): string[] {
  const oneCellPerLine = replaceUnescapedPipes(line.trim(), '\n').replace(/^\n|\n$/g, '');
  return oneCellPerLine.split('\n').map((cell) => cell.trim());
}

function formatCell(cell: string): string {
  return replaceUnescapedPipes(collapseWhitespace(cell), '\\|');
}

function replaceUnescapedPipes(text: string, replacement: string): string {
  return text.replace(ESCAPE_OR_PIPE_PATTERN, (match) => (match === '|' ? replacement : match));
}
