import { createCaret, getLineRange, replaceRange, type TextState } from './textSelection';

type LineFormat = 'heading' | 'bulletList' | 'orderedList';

const LINE_FORMATS: Record<LineFormat, { pattern: RegExp; createMarker(position: number): string }> = {
  heading: { pattern: /^#{1,6} /, createMarker: () => '## ' },
  bulletList: { pattern: /^ *[-*+] /, createMarker: () => '- ' },
  orderedList: { pattern: /^ *(\d+)[.)] /, createMarker: (position) => `${position}. ` },
};

/** Matches the indentation and the heading or list marker of a line, both optional. */
export const LINE_PREFIX_PATTERN = /^( *)(?:(?:#{1,6}|[-*+]|\d+[.)]) +)?/;

export function hasLineFormat(state: TextState, format: LineFormat): boolean {
  const { start, end } = getLineRange(state);
  return LINE_FORMATS[format].pattern.test(state.text.slice(start, end));
}

/** Applies `format` to the selected lines, or removes it if the first of them has it. */
export function toggleLineFormat(state: TextState, format: LineFormat): TextState {
  const range = getLineRange(state);
  const lines = state.text.slice(range.start, range.end).split('\n');
  const shouldRemove = hasLineFormat(state, format);
  const previousLine = state.text.slice(0, range.start).split('\n').at(-2) ?? '';
  let position = Number(LINE_FORMATS.orderedList.pattern.exec(previousLine)?.[1] ?? 0);

  const replacement = lines
    .map((line) => {
      if (lines.length > 1 && line.trim() === '') return line;
      const marker = shouldRemove ? '' : LINE_FORMATS[format].createMarker(++position);
      return line.replace(LINE_PREFIX_PATTERN, (_prefix, indentation: string) =>
        shouldRemove || format === 'heading' ? marker : indentation + marker,
      );
    })
    .join('\n');
  const end = range.start + replacement.length;
  return {
    text: replaceRange(state.text, range, replacement),
    selection: lines.length > 1 ? { start: range.start, end } : createCaret(end),
  };
}
