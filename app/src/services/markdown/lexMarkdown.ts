import { Lexer, type MarkedToken, type Token, type Tokens } from 'marked';
import { decodeInlineHtml } from './decodeInlineHtml';
import { LosslessTokenizer } from './losslessTokenizer';
import type { Block, ListItem, Span, Table, TableCell } from './syntaxTree';

type SpanStyle = Omit<Span, 'text'>;

/** Parses `markdown` into the tree that the screen, the plain text and the note HTML are all built from. */
export function lexMarkdown(markdown: string): Block[] {
  return convertBlocks(createLexer().lex(markdown));
}

/** Returns the source of each top-level block. It skips inline lexing, so it is cheap enough for every token. */
export function splitMarkdownBlocks(markdown: string): string[] {
  return createLexer()
    .blockTokens(markdown.replace(/\r\n?/g, '\n'))
    .flatMap((token) => (token.type === 'space' ? [] : token.raw));
}

function createLexer(): Lexer {
  return new Lexer({ gfm: true, tokenizer: new LosslessTokenizer() });
}

function convertBlocks(tokens: Token[]): Block[] {
  return (tokens as MarkedToken[]).flatMap((token): Block | [] => {
    switch (token.type) {
      case 'paragraph':
      case 'text':
        return { type: 'paragraph', spans: convertSpans(token.tokens ?? []) };
      case 'heading':
        return { type: 'heading', level: token.depth, spans: convertSpans(token.tokens) };
      case 'list':
        return { type: 'list', items: token.items.map(convertListItem) };
      case 'blockquote':
        return { type: 'quote', blocks: convertBlocks(token.tokens) };
      case 'code':
        return { type: 'code', text: getCodeText(token) };
      case 'table':
        return { type: 'table', ...convertTable(token) };
      case 'hr':
        return { type: 'rule' };
      default:
        return [];
    }
  });
}

function convertListItem({ raw, checked, tokens }: Tokens.ListItem): ListItem {
  const marker = /^\s*(\d+[.)]|\+)/.exec(raw)?.[1];
  return { source: raw.trimEnd(), marker, isChecked: checked, blocks: convertBlocks(tokens) };
}

/** Keeps the text after the opening fence unless it is a language name. */
function getCodeText({ lang = '', text }: Tokens.Code): string {
  return /^[a-z]*$/.test(lang) ? text : `${lang}\n${text}`.trimEnd();
}

function convertTable({ header, rows }: Tokens.Table): Table {
  const columnCount = Math.max(header.length, ...rows.map((row) => row.length));
  const convertRow = (row: Tokens.TableCell[]): TableCell[] =>
    Array.from({ length: columnCount }, (_, index) => convertSpans(row[index]?.tokens ?? []));
  return { header: convertRow(header), rows: rows.map(convertRow) };
}

function convertSpans(tokens: Token[], style: SpanStyle = {}): Span[] {
  return (tokens as MarkedToken[]).flatMap((token): Span | Span[] => {
    switch (token.type) {
      case 'strong':
        return convertSpans(token.tokens, { ...style, isBold: true });
      case 'em':
        return convertSpans(token.tokens, { ...style, isItalic: true });
      case 'del':
        return convertSpans(token.tokens, { ...style, isStrikethrough: true });
      case 'link':
      case 'image':
        // An image becomes a link, so that displaying a text never sends a request.
        return token.text === ''
          ? { ...style, text: token.href, url: token.href }
          : convertSpans(token.tokens, { ...style, url: token.href });
      case 'codespan':
        return { ...style, text: token.text, isCode: true };
      case 'escape':
        return { ...style, text: token.text };
      case 'br':
        return { ...style, text: '\n' };
      case 'checkbox':
        return [];
      default:
        return { ...style, text: decodeInlineHtml(token.raw) };
    }
  });
}
