import { collapseWhitespace } from '@primed/domain';

// The token characters of FTS5's unicode61 tokenizer.
const WORD_PATTERN = /[\p{L}\p{N}\p{M}]+/gu;
const ASCII_WORD_PATTERN = /^\w+$/;
const SNIPPET_LEAD_LENGTH = 18;
const SNIPPET_LENGTH = 160;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

/**
 * Replaces subscript digits and ligatures, so that "SvO2" and "SvO₂" match each other.
 * Superscripts stay: the result is also shown in previews, where 10⁹ must not read 109.
 */
export function normalizeSearchText(text: string): string {
  return text.replace(/[₀-₉ﬀ-ﬆ]/g, (character) => character.normalize('NFKC'));
}

/**
 * Converts typed text to an FTS5 query that requires every term as a prefix. Terms are quoted, so no input
 * is query syntax. Returns null if `searchText` has no letter or digit.
 */
export function buildMatchQuery(searchText: string): string | null {
  const phrases = normalizeSearchText(searchText)
    .split(/\s+/)
    .flatMap((term) => term.match(WORD_PATTERN)?.join(' ') ?? []);
  return phrases.length > 0 ? phrases.map((phrase) => `"${phrase}"*`).join(' ') : null;
}

/** Splits `text` into the words that start with a word of `searchText`, and the text between them. */
export function splitByMatches(text: string, searchText: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let endIndex = 0;
  for (const { 0: word, index } of findMatchingWords(text, searchText)) {
    segments.push({ text: text.slice(endIndex, index), isMatch: false }, { text: word, isMatch: true });
    endIndex = index + word.length;
  }
  return [...segments, { text: text.slice(endIndex), isMatch: false }];
}

/** Returns one line of whole words from `text` that starts shortly before the first match of `searchText`. */
export function createSnippet(text: string, searchText: string): string {
  const line = collapseWhitespace(text);
  const [firstMatch] = findMatchingWords(line, searchText);
  const matchIndex = firstMatch?.index ?? 0;
  const startIndex =
    matchIndex > SNIPPET_LEAD_LENGTH ? line.lastIndexOf(' ', matchIndex - SNIPPET_LEAD_LENGTH / 2) + 1 : 0;
  const endIndex = line.indexOf(' ', matchIndex + SNIPPET_LENGTH);
  const excerpt = endIndex < 0 ? line.slice(startIndex) : `${line.slice(startIndex, endIndex)}…`;
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}

/** Yields the words of `text` that start with a word of `searchText`, and reads no further than it is asked. */
function* findMatchingWords(text: string, searchText: string): Generator<RegExpExecArray> {
  const prefixes = searchText.match(WORD_PATTERN)?.map(foldWord);
  if (!prefixes) return;
  for (const match of text.matchAll(WORD_PATTERN)) {
    const foldedWord = foldWord(match[0]);
    if (prefixes.some((prefix) => foldedWord.startsWith(prefix))) yield match;
  }
}

/** Removes the differences that the FTS5 index ignores: letter case and diacritics. */
function foldWord(word: string): string {
  // On Android, Hermes calls into Java for each normalization.
  if (ASCII_WORD_PATTERN.test(word)) return word.toLowerCase();
  return normalizeSearchText(word).normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();
}
