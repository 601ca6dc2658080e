const BLANK_PATTERN = /^(?:#?n\/a|n\.?a\.?|not applicable|null|[-–—]*)$/i;
const FORMULA_PATTERN = /^[=+\-@＝＋－＠]/;

/** Returns true if `cell` is empty or a placeholder such as "N/A" or "-". */
export function isBlankCell(cell: string): boolean {
  return cell === '' || BLANK_PATTERN.test(cell.trim());
}

/** Returns true if a spreadsheet would evaluate `text`, or `parseTextCell` would trim or blank it. */
function needsEscape(text: string): boolean {
  // Leading apostrophes are skipped so that text which looks escaped is escaped again.
  const content = text.replace(/^'+/, '');
  return (
    content !== '' && (FORMULA_PATTERN.test(content) || content !== content.trim() || isBlankCell(content))
  );
}

/** Prefixes an apostrophe, the spreadsheet marker of literal text, where `text` needs one. */
export function formatTextCell(text: string): string {
  return needsEscape(text) ? `'${text}` : text;
}

/** The inverse of `formatTextCell`. Unescaped text is trimmed, and a placeholder becomes ''. */
export function parseTextCell(cell: string): string {
  if (cell.startsWith("'") && needsEscape(cell)) return cell.slice(1);
  return isBlankCell(cell) ? '' : cell.trim();
}
