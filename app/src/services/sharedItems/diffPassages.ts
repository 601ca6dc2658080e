import type { ChangeObject } from 'diff';
import { diffArrays } from 'diff/lib/diff/array.js';
import { pairPassages } from './pairPassages';

export interface TextSegment {
  type: 'unchanged' | 'removed' | 'added';
  /** Only an unchanged segment that follows another keeps its leading space. */
  text: string;
}

/** A sentence, table row or checklist step with at least one changed segment. */
export type ChangedPassage = TextSegment[];

// The diff is quadratic in the number of edits, so these limits bound its time.
const MAX_PASSAGE_EDIT_COUNT = 300;
const MAX_WORD_EDIT_COUNT = 40;

// Punctuation inside a word belongs to it, so 2.4, .5, 10,000 and 7:30 are each one token.
const TOKEN_PATTERN = /\s*(?:\.?[^\s.,;:!?()]+(?:[.,:][^\s.,;:!?()]+)*|\S)/g;

/** Returns the passages that differ between `previous` and `current`, in reading order. */
export function diffPassages(previous: string[], current: string[]): ChangedPassage[] {
  const changes = diffArrays(previous, current, { maxEditLength: MAX_PASSAGE_EDIT_COUNT });
  if (!changes) return diffHunk(subtractPassages(previous, current), subtractPassages(current, previous));
  return changes.flatMap((change, index) => {
    const nextChange = changes[index + 1];
    if (change.removed) return diffHunk(change.value, nextChange?.added ? nextChange.value : []);
    return change.added && !changes[index - 1]?.removed ? diffHunk([], change.value) : [];
  });
}

/** Marks all of `removed` as replaced by all of `added`. Either may be empty. */
export function createReplacement(removed: string, added: string): ChangedPassage {
  const segments: TextSegment[] = [
    { type: 'removed', text: removed },
    { type: 'added', text: added },
  ];
  return segments.filter((segment) => segment.text !== '');
}

function diffHunk(removed: string[], added: string[]): ChangedPassage[] {
  return pairPassages(removed, added).map(([previous, current]) => diffWords(previous, current));
}

function diffWords(previous: string, current: string): ChangedPassage {
  const changes = diffArrays(splitTokens(previous), splitTokens(current), {
    maxEditLength: MAX_WORD_EDIT_COUNT,
  });
  return changes ? changes.map(convertToSegment) : createReplacement(previous, current);
}

function convertToSegment({ added, removed, value }: ChangeObject<string[]>, index: number): TextSegment {
  const text = value.join('');
  if (added || removed) return { type: added ? 'added' : 'removed', text: text.trim() };
  return { type: 'unchanged', text: index === 0 ? text.trim() : text };
}

/** Each token includes the space before it. The first gets one too, so that it still matches after a move. */
function splitTokens(passage: string): string[] {
  return ` ${passage}`.match(TOKEN_PATTERN) ?? [];
}

function subtractPassages(passages: string[], excluded: string[]): string[] {
  const excludedSet = new Set(excluded);
  return passages.filter((passage) => !excludedSet.has(passage));
}
