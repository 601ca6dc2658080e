export interface Selection {
  start: number;
  end: number;
}

export interface TextState {
  text: string;
  selection: Selection;
}

export function createCaret(offset: number): Selection {
  return { start: offset, end: offset };
}

export function replaceRange(text: string, { start, end }: Selection, replacement: string): string {
  return text.slice(0, start) + replacement + text.slice(end);
}

/** Extends the selection to whole lines. A line break at its end does not select the next line. */
export function getLineRange({ text, selection }: TextState): Selection {
  const lastOffset = selection.end > selection.start ? selection.end - 1 : selection.end;
  const lineBreakIndex = text.indexOf('\n', lastOffset);
  return {
    start: text.slice(0, selection.start).lastIndexOf('\n') + 1,
    end: lineBreakIndex === -1 ? text.length : lineBreakIndex,
  };
}
