const ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g;
const SYNTAX_PATTERN = /[*_`[]|~(?=~)|<(?=[a-z/])|&(?=#?\w+;)/gi;

/** Converts typed `text` to a cell that Markdown shows literally. */
export function escapeCell(text: string): string {
  return text.replaceAll('\\', '\\\\').replace(SYNTAX_PATTERN, '\\$&');
}

export function unescapeCell(cell: string): string {
  return cell.replace(ESCAPE_PATTERN, '$1');
}

export function hasMarkdownSyntax(cell: string): boolean {
  return cell.replace(ESCAPE_PATTERN, '').search(SYNTAX_PATTERN) !== -1;
}
