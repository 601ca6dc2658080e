import { parseTerms, splitWords, type Term } from '@primed/domain';
import type { TextSegment } from '../../services/textSearch';

// A number with its separators, or a word with its hyphens, so that neither is highlighted in part.
const WORD_PATTERN = /\d+(?:[.,]\d+)*|[a-zà-öø-ÿα-ω](?:-?[a-zà-öø-ÿα-ω]|[\d²³₀-₉])*/gi;

const MIN_PREFIX_LENGTH = 4;

/**
 * Splits `text` into the terms that it shares with `query` and the text between them. Terms match as in
 * retrieval: "ACT" matches "activated clotting time", but not "activity", and stop words match nothing.
 * The last word of `query` may be incomplete.
 */
export function splitByTerms(text: string, query: string): TextSegment[] {
  const matchesQuery = createTermMatcher(query);
  const words = [...text.matchAll(WORD_PATTERN)].flatMap(({ 0: match, index }) =>
    splitWords(match).map((word) => ({ word, startIndex: index, endIndex: index + match.length })),
  );
  const normalizedWords = words.map(({ word }) => word);

  const segments: TextSegment[] = [];
  let textIndex = 0;
  let wordIndex = 0;
  for (const term of parseTerms(normalizedWords)) {
    const termWords = term.text.split(' ');
    const firstWordIndex = findSequenceIndex(normalizedWords, termWords, wordIndex);
    wordIndex = firstWordIndex + termWords.length;
    const firstWord = words[firstWordIndex];
    const lastWord = words[wordIndex - 1];
    if (!firstWord || !lastWord || !matchesQuery(term)) continue;

    // Two terms can share one hyphenated word.
    const startIndex = Math.max(firstWord.startIndex, textIndex);
    segments.push(
      { text: text.slice(textIndex, startIndex), isMatch: false },
      { text: text.slice(startIndex, lastWord.endIndex), isMatch: true },
    );
    textIndex = lastWord.endIndex;
  }
  return [...segments, { text: text.slice(textIndex), isMatch: false }].filter((segment) => segment.text);
}

function createTermMatcher(query: string): (term: Term) => boolean {
  const queryTerms = parseTerms(splitWords(query)).filter((term) => term.category !== 'generic');
  const queryNames = new Set(queryTerms.map((term) => term.name));
  const prefix = queryTerms.at(-1)?.text ?? '';
  return (term) => {
    const wordTerms = term.text.split(' ').flatMap((word) => parseTerms([word]));
    return [term, ...wordTerms].some(
      ({ name, text }) =>
        queryNames.has(name) || (prefix.length >= MIN_PREFIX_LENGTH && text.startsWith(prefix)),
    );
  };
}

function findSequenceIndex(words: string[], sequence: string[], fromIndex: number): number {
  let index = fromIndex;
  while (index < words.length && sequence.some((word, offset) => words[index + offset] !== word)) index++;
  return index;
}
