import { leaveSpansAtCaret } from './inlineFormats';
import { createCaret, getLineRange, replaceRange, type TextState } from './textSelection';

const LIST_ITEM_PATTERN = /^( *)(?:([-*+])|(\d+)([.)])) /;

/**
 * If `text` is the `previous` text with one typed line break, moves the break out of bold or italic text
 * and continues or ends a list. Returns null if `text` needs no adjustment.
 */
export function adjustLineBreak(previous: TextState, text: string): TextState | null {
  const offset = findInsertedLineBreak(previous, text);
  if (offset === undefined) return null;
  const state = insertLineBreak(leaveSpansAtCaret({ text: previous.text, selection: createCaret(offset) }));
  return state.text === text ? null : state;
}

function insertLineBreak({ text, selection }: TextState): TextState {
  const range = getLineRange({ text, selection });
  const listItem = LIST_ITEM_PATTERN.exec(text.slice(range.start, selection.start));
  const isEmptyListItem = listItem?.[0].length === range.end - range.start;
  // The line stays blank, or Markdown would append the next paragraph to the last item.
  if (isEmptyListItem)
    return { text: replaceRange(text, range, '\n'), selection: createCaret(range.start + 1) };

  const insertion = `\n${listItem ? createNextPrefix(listItem) : ''}`;
  return {
    text: replaceRange(text, selection, insertion),
    selection: createCaret(selection.start + insertion.length),
  };
}

function createNextPrefix([prefix, indentation, bullet, position, delimiter]: RegExpExecArray): string {
  return bullet ? prefix : `${indentation}${Number(position) + 1}${delimiter} `;
}

/** The selection event precedes the text event on some platforms, so the caret can be on either side of the break. */
function findInsertedLineBreak(previous: TextState, text: string): number | undefined {
  const { start } = previous.selection;
  return [start, start - 1].find(
    (offset) => text[offset] === '\n' && replaceRange(previous.text, createCaret(offset), '\n') === text,
  );
}
