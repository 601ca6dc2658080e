import { LINE_PREFIX_PATTERN } from './lineFormats';
import { createCaret, getLineRange, replaceRange, type Selection, type TextState } from './textSelection';

type InlineFormat = 'bold' | 'italic';

const INLINE_FORMATS: Record<InlineFormat, { marker: string; spanPattern: RegExp }> = {
  bold: { marker: '**', spanPattern: /\*\*(.*?)\*\*/g },
  italic: { marker: '_', spanPattern: /\b_(.*?)_\b/g },
};

// Latin and Greek letters, and digits with their superscripts and subscripts.
const WORD_PART = '[0-9A-Za-zµÀ-ž\\u0391-\\u03C9¹²³⁰-₉]+';
const WORD_PATTERN = new RegExp(`${WORD_PART}(?:[.,:/'’-]${WORD_PART})*`, 'g');

export function hasInlineFormat(state: TextState, format: InlineFormat): boolean {
  return findEnclosingMatch(state, INLINE_FORMATS[format].spanPattern, 1) !== undefined;
}

/** Applies `format` to the selection or the word at the caret, or removes it from the span around them. */
export function toggleInlineFormat(state: TextState, format: InlineFormat): TextState {
  const { marker, spanPattern } = INLINE_FORMATS[format];
  const span = findEnclosingMatch(state, spanPattern, 1);
  if (span) return closeOrUnwrapSpan(state, span, marker);

  const range = extendToWords(state);
  const lines = state.text.slice(range.start, range.end).replace(spanPattern, '$1').split('\n');
  const replacement = lines.map((line) => wrapLine(line, marker)).join('\n');
  if (!replacement.includes(marker)) {
    const text = replaceRange(state.text, createCaret(range.end), marker + marker);
    return { text, selection: createCaret(range.end + marker.length) };
  }
  const content = {
    start: range.start + replacement.indexOf(marker) + marker.length,
    end: range.start + replacement.lastIndexOf(marker),
  };
  // A caret stays a caret, or the next keystroke would replace the word.
  const { start, end } = state.selection;
  return {
    text: replaceRange(state.text, range, replacement),
    selection: start === end ? createCaret(start + marker.length) : content,
  };
}

/** Moves a caret that is at the end of bold or italic text past the closing markers. */
export function leaveSpansAtCaret(state: TextState): TextState {
  for (const { marker, spanPattern } of Object.values(INLINE_FORMATS)) {
    const span = findEnclosingMatch(state, spanPattern, 1);
    if (span?.end === state.selection.start + marker.length) {
      return leaveSpansAtCaret(closeOrUnwrapSpan(state, span, marker));
    }
  }
  return state;
}

/** Replaces the selection with a link to `address`, which is labeled with the selected text if there is any. */
export function insertLink({ text, selection }: TextState, address: string): TextState {
  const url = /^https?:\/\//i.test(address) ? address : `https://${address}`;
  const label = text.slice(selection.start, selection.end) || address;
  const link = `[${label.replace(/[[\]]/g, '\\$&')}](${url.replace(/[()]/g, '\\$&').replace(/\s/g, '%20')})`;
  return { text: replaceRange(text, selection, link), selection: createCaret(selection.start + link.length) };
}

/** With the caret at the end of the span's text, the user has finished typing it: the caret leaves the span. */
function closeOrUnwrapSpan({ text, selection }: TextState, span: Selection, marker: string): TextState {
  const content = text.slice(span.start + marker.length, span.end - marker.length);
  const isClosing = selection.start === span.end - marker.length;
  const replacement = isClosing ? wrapLine(content, marker) : content;
  const end = span.start + replacement.length;
  return {
    text: replaceRange(text, span, replacement),
    selection: isClosing ? createCaret(end) : { start: span.start, end },
  };
}

/** Markdown ignores a marker that is next to a space or before a list marker, so those stay outside. */
function wrapLine(line: string, marker: string): string {
  const start = LINE_PREFIX_PATTERN.exec(line)?.[0].length ?? 0;
  const end = line.trimEnd().length;
  return start < end ? replaceRange(line, { start, end }, marker + line.slice(start, end) + marker) : line;
}

function extendToWords({ text, selection }: TextState): Selection {
  // A caret takes the word that it touches, whereas a selection only completes the words that it splits.
  const inset = selection.start === selection.end ? 0 : 1;
  const findWord = (offset: number): Selection | undefined =>
    findEnclosingMatch({ text, selection: createCaret(offset) }, WORD_PATTERN, inset);
  return {
    start: findWord(selection.start)?.start ?? selection.start,
    end: findWord(selection.end)?.end ?? selection.end,
  };
}

/** Finds the match of `pattern` that contains the selection. A caret must be `inset` characters inside it. */
function findEnclosingMatch(state: TextState, pattern: RegExp, inset: number): Selection | undefined {
  const { start, end } = state.selection;
  const margin = start === end ? inset : 0;
  const lineRange = getLineRange(state);
  return [...state.text.slice(lineRange.start, lineRange.end).matchAll(pattern)]
    .map((match) => ({
      start: lineRange.start + match.index,
      end: lineRange.start + match.index + match[0].length,
    }))
    .find((range) => range.start + margin <= start && end <= range.end - margin);
}
