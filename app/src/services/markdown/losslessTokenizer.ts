import { Tokenizer, type Tokens } from 'marked';

// Patterns with Unicode properties are compiled at run time: in a literal each adds 6 KB of Hermes bytecode.

// The contexts in which "*", "_" and "~" are not emphasis delimiters.
const LITERAL_DELIMITER_PATTERNS = [
  // An escape, a code span or a link destination.
  /\\.|`[^`]*`|\]\(https?:[^)]*\)/g,
  // Multiplication, as in 2.4*1.9 or (a+b)*[Hb].
  new RegExp(String.raw`[\p{L}\p{N})\]%]\*(?=[\p{L}\p{N}(]|[-−.]\d|\[\D)`, 'gu'),
  // Unevenly spaced multiplication, as in 2.4 *BSA* 10.
  / \*[A-Z\d.^]+\*(?= \d)/g,
  // An exponent or a range, as in 10**9 or 32~~34.
  new RegExp(String.raw`[\p{L}\p{N})](?:\*\*|~~)(?=\d)`, 'gu'),
];
const OPERAND_END_PATTERN = new RegExp(String.raw`[\p{L}\p{N})]`, 'u');

// A quotation starts like a sentence. "> 480 s", ">= 2" and "> baseline" are comparisons.
const QUOTE_START_PATTERN = /^ *> +[*_]*(?:["“]|[A-Z][a-z ])/;
const QUOTE_LINE_PATTERN = /^ *>(?: *$| +(?:(?:[-*]|\d+[.)]) +)?[*_"“]*[a-z])/i;

// marked recurses once per level, so unlimited nesting overflows the stack.
const MAX_LIST_DEPTH = 6;

const CELL_SEPARATOR_PATTERN = /(?<!\\)\|/;

/**
 * Rejects the Markdown constructs that would drop or change a number or an operator in clinical text.
 * A method that returns undefined leaves its input as literal text.
 */
export class LosslessTokenizer extends Tokenizer {
  private listDepth = 0;

  /** "<target and MAP >" has the shape of an HTML tag. */
  override tag(): undefined {}

  override html(): undefined {}

  /** "[1]: 480" has the shape of a link definition, which is never displayed. */
  override def(): undefined {}

  /** A line of "=" or "-" would vanish as the underline of a heading. */
  override lheading(): undefined {}

  override list(source: string): Tokens.List | undefined {
    if (this.listDepth === MAX_LIST_DEPTH) return undefined;
    this.listDepth++;
    const list = super.list(source);
    this.listDepth--;
    return list;
  }

  override blockquote(source: string): Tokens.Blockquote | undefined {
    const isInListItem = !this.lexer.state.top;
    if (isInListItem || !QUOTE_START_PATTERN.test(source)) return undefined;
    const lines = this.rules.block.blockquote.exec(source)?.[0].trimEnd().split('\n');
    return lines?.every((line) => QUOTE_LINE_PATTERN.test(line)) ? super.blockquote(source) : undefined;
  }

  /** Keeps the lines of a rejected blockquote together, so that none is read as a quotation on its own. */
  override paragraph(source: string): Tokens.Paragraph | undefined {
    const text = this.rules.block.blockquote.exec(source)?.[0].trimEnd();
    return text
      ? { type: 'paragraph', raw: text, text, tokens: this.lexer.inline(text) }
      : super.paragraph(source);
  }

  /** Keeps the cells beyond the header's length, which marked discards. */
  override table(source: string): Tokens.Table | undefined {
    const table = super.table(source);
    const rowLines = table?.raw.split('\n').slice(2) ?? [];
    table?.rows.forEach((row, rowIndex) => {
      for (const text of splitRow(rowLines[rowIndex] ?? '').slice(row.length)) {
        row.push({ text, tokens: this.lexer.inline(text), header: false, align: null });
      }
    });
    return table;
  }

  // marked's own mask hides all text between "<" and ">", which breaks "**ACT <400** or **MAP >60**".
  override emStrong(source: string, _mask: string, previous = ''): Tokens.Em | Tokens.Strong | undefined {
    const mask = /^[*_]/.test(source) && maskLiteralDelimiters(source, previous);
    return mask ? super.emStrong(source, mask, previous) : undefined;
  }

  /** Requires two tildes: a single one is a range or an approximation. */
  override del(source: string, _mask: string, previous = ''): Tokens.Del | undefined {
    const mask = source.startsWith('~~') && maskLiteralDelimiters(source, previous);
    return mask ? super.del(source, mask, previous) : undefined;
  }

  override link(source: string): Tokens.Link | Tokens.Image | undefined {
    return filterWebLink(super.link(source));
  }

  override autolink(source: string): Tokens.Link | undefined {
    return filterWebLink(super.autolink(source));
  }

  override url(source: string): Tokens.Link | undefined {
    return filterWebLink(super.url(source));
  }
}

/** Replaces each literal delimiter with "+". Returns undefined if the one that starts `source` is literal. */
function maskLiteralDelimiters(source: string, previousCharacter: string): string | undefined {
  if (OPERAND_END_PATTERN.test(previousCharacter)) return undefined;
  const mask = LITERAL_DELIMITER_PATTERNS.reduce(
    (text, pattern) => text.replace(pattern, (match) => match.replace(/[*_~]/g, '+')),
    previousCharacter + source,
  ).slice(previousCharacter.length);
  return mask.startsWith('+') ? undefined : mask;
}

function splitRow(line: string): string[] {
  const cells = line.trim().replace(/^\|/, '').split(CELL_SEPARATOR_PATTERN);
  while (cells.at(-1)?.trim() === '') cells.pop();
  return cells.map((cell) => cell.trim());
}

function filterWebLink<Link extends { href: string }>(link: Link | undefined): Link | undefined {
  return link && /^https?:\/\/\S+$/i.test(link.href) ? link : undefined;
}
