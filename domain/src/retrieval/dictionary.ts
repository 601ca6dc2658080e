import SearchableMap from 'minisearch/SearchableMap';
import { GENERAL_CONCEPTS, PERFUSION_CONCEPTS } from './vocabulary';
import { GENERIC_WORDS, STOP_WORDS } from './wordLists';
import { splitWords, stemWord } from './words';

const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MIN_COMPOUND_PART_LENGTH = 2;
const MAX_FRAGMENT_COUNT = 6;

// "hypocalcemia" is two edits from "hypercalcemia", and means the opposite.
const CONTRASTING_PREFIX_PATTERN = /^(hyper|hypo|intra|inter|.)/;

/** The words of the vocabulary and of the indexed documents. */
export interface Dictionary {
  addWords(words: string[]): void;
  /** Joins words that dictation split, and replaces each unknown word by the nearest known word or pair of words. */
  correctWords(words: string[]): string[];
  listCompletions(prefix: string): string[];
}

export function createDictionary(): Dictionary {
  const knownWords = new SearchableMap<true>();
  const knownStems = new Set<string>();

  function addWords(words: string[]): void {
    for (const word of words) {
      if (STOP_WORDS.has(word) || knownWords.has(word)) continue;
      knownWords.set(word, true);
      knownStems.add(stemWord(word));
    }
  }

  function findNearestWord(word: string): string | undefined {
    return [...knownWords.fuzzyGet(word, 2)]
      .map(([candidate, [, distance]]) => ({ candidate, distance }))
      .filter(({ candidate, distance }) => isPlausibleTypo(word, candidate, distance))
      .sort((first, second) => first.distance - second.distance)[0]?.candidate;
  }

  function splitCompound(word: string): string[] | undefined {
    for (let index = MIN_COMPOUND_PART_LENGTH; index < word.length - MIN_COMPOUND_PART_LENGTH; index++) {
      const parts = [word.slice(0, index), word.slice(index)];
      if (parts.every((part) => knownWords.has(part))) return parts;
    }
    return undefined;
  }

  /** True for the parts of a known word, as in "v a v d" or "angio max", but not for known words such as "a line". */
  function isSplitWord(parts: string[]): boolean {
    const isSpelledOut = parts.length > 2 && parts.every((part) => part.length === 1);
    const hasFragment = parts.some((part) => !STOP_WORDS.has(part) && !knownWords.has(part));
    return (isSpelledOut || hasFragment) && knownWords.has(parts.join(''));
  }

  function joinSplitWords(words: string[]): string[] {
    const joinedWords: string[] = [];
    let startIndex = 0;
    while (startIndex < words.length) {
      const parts = words.slice(startIndex, startIndex + MAX_FRAGMENT_COUNT);
      while (parts.length > 1 && !isSplitWord(parts)) parts.pop();
      joinedWords.push(parts.join(''));
      startIndex += parts.length;
    }
    return joinedWords;
  }

  function correctWord(word: string): string | string[] {
    if (!/^[a-z]{5,30}$/.test(word) || STOP_WORDS.has(word) || knownStems.has(stemWord(word))) return word;
    return findNearestWord(word) ?? splitCompound(word) ?? word;
  }

  addWords([...splitWords(PERFUSION_CONCEPTS + GENERAL_CONCEPTS), ...GENERIC_WORDS]);
  return {
    addWords,
    correctWords: (words) => joinSplitWords(words).flatMap(correctWord),
    listCompletions: (prefix) => [...knownWords.atPrefix(prefix).keys()],
  };
}

function isPlausibleTypo(word: string, candidate: string, distance: number): boolean {
  if (word.match(CONTRASTING_PREFIX_PATTERN)?.[0] !== candidate.match(CONTRASTING_PREFIX_PATTERN)?.[0])
    return false;
  const isTransposition = [...word].sort().join('') === [...candidate].sort().join('');
  // A dropped letter rarely gives another English word, whereas a replaced one does: "flood" and "floor".
  const isOmission = distance === 1 && candidate.length > word.length;
  return (
    isTransposition ||
    isOmission ||
    word.length >= (distance === 1 ? MIN_LENGTH_FOR_ONE_EDIT : MIN_LENGTH_FOR_TWO_EDITS)
  );
}
