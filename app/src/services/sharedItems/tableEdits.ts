import { DEFAULT_DELIMITER, type Table } from './markdownTable';
import { formatScheduleDate, getNextScheduleDate, parseScheduleDate } from './scheduleDates';

export function createTable(header: readonly string[]): Table {
  return { header: [...header], delimiters: header.map(() => DEFAULT_DELIMITER), rows: [] };
}

export function addColumn({ header, delimiters, rows }: Table, name: string): Table {
  return {
    header: [...header, name],
    delimiters: [...delimiters, DEFAULT_DELIMITER],
    rows: rows.map((cells) => [...cells, '']),
  };
}

export function renameColumn(table: Table, columnIndex: number, name: string): Table {
  return { ...table, header: table.header.with(columnIndex, name) };
}

export function moveColumn(table: Table, fromIndex: number, toIndex: number): Table {
  return mapLines(table, (cells) => moveElement(cells, fromIndex, toIndex));
}

export function removeColumn(table: Table, columnIndex: number): Table {
  return mapLines(table, (cells) => cells.toSpliced(columnIndex, 1));
}

/** Inserts a blank row at `rowIndex`. If the first column holds dates, the row starts with the next date. */
export function insertRow(table: Table, rowIndex: number, today: string): Table {
  const cells = table.header.map(() => '');
  if (isDateColumn(table, 0, today)) {
    cells[0] = formatScheduleDate(getNextScheduleDate(table.rows[rowIndex - 1]?.[0] ?? '', today));
  }
  return { ...table, rows: table.rows.toSpliced(rowIndex, 0, cells) };
}

export function replaceRow(table: Table, rowIndex: number, cells: string[]): Table {
  return { ...table, rows: table.rows.with(rowIndex, cells) };
}

export function moveRow(table: Table, fromIndex: number, toIndex: number): Table {
  return { ...table, rows: moveElement(table.rows, fromIndex, toIndex) };
}

export function removeRow(table: Table, rowIndex: number): Table {
  return { ...table, rows: table.rows.toSpliced(rowIndex, 1) };
}

/** The column's first value decides. Without a value, its name does. */
export function isDateColumn(
  { header, rows }: Pick<Table, 'header' | 'rows'>,
  columnIndex: number,
  today: string,
): boolean {
  const firstValue = rows.find((cells) => cells[columnIndex])?.[columnIndex];
  if (firstValue) return parseScheduleDate(firstValue, today) !== null;
  return /\bdate\b/i.test(header[columnIndex] ?? '');
}

function mapLines({ header, delimiters, rows }: Table, mapCells: (cells: string[]) => string[]): Table {
  return { header: mapCells(header), delimiters: mapCells(delimiters), rows: rows.map(mapCells) };
}

function moveElement<Element>(elements: Element[], fromIndex: number, toIndex: number): Element[] {
  return elements.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, ...elements.slice(fromIndex, fromIndex + 1));
}
