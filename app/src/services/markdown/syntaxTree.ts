/** A run of text in one style. `text` is final: it holds no markup or entity, and a line break is "\n". */
export interface Span {
  text: string;
  isBold?: boolean;
  isItalic?: boolean;
  isStrikethrough?: boolean;
  isCode?: boolean;
  /** Always http or https. */
  url?: string;
}

export interface ListItem {
  /** The Markdown that the item was parsed from. */
  source: string;
  /** A marker that carries meaning, as written: "3.", "3)" or "+". Undefined for a bullet. */
  marker?: string;
  /** Undefined unless the item is a task. */
  isChecked?: boolean;
  blocks: Block[];
}

export type TableCell = Span[];

/** `header` and every row have the same length. */
export interface Table {
  header: TableCell[];
  rows: TableCell[][];
}

export type Block =
  | { type: 'paragraph'; spans: Span[] }
  | { type: 'heading'; level: number; spans: Span[] }
  | { type: 'list'; items: ListItem[] }
  | { type: 'quote'; blocks: Block[] }
  | { type: 'code'; text: string }
  | ({ type: 'table' } & Table)
  | { type: 'rule' };

export function getSpanText(spans: Span[]): string {
  return spans.map((span) => span.text).join('');
}

/** Converts each row to one line, "Header: cell; Header: cell". A table without rows gives its header. */
export function flattenTable({ header, rows }: Table): Span[][] {
  const labeledRows = rows.map((row) => row.map((cell, index) => labelCell(cell, header[index] ?? [])));
  return (rows.length > 0 ? labeledRows : [header]).map((cells) =>
    cells
      .filter((cell) => cell.length > 0)
      .flatMap((cell, index) => (index > 0 ? [{ text: '; ' }, ...cell] : cell)),
  );
}

function labelCell(cell: TableCell, label: TableCell): Span[] {
  if (label.length === 0) return cell;
  const boldLabel = label.map((span) => ({ ...span, isBold: true }));
  return [...boldLabel, { text: cell.length > 0 ? ': ' : ':' }, ...cell];
}
