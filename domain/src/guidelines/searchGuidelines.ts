import { createDictionary, listIndexTerms, parseTerms, splitWords, type Dictionary } from '../retrieval';
import {
  listGuidelines,
  type Guideline,
  type GuidelineKeyPoint,
  type GuidelineSociety,
  type GuidelineTopic,
} from './catalog';

interface GuidelineFilter {
  topic?: GuidelineTopic | null;
  society?: GuidelineSociety | null;
}

export interface GuidelineSearchResult {
  guideline: Guideline;
  /** Empty if the query is blank or matches only the title, societies, year or topics. */
  matchingKeyPoints: GuidelineKeyPoint[];
}

interface IndexEntry {
  guideline: Guideline;
  headingTerms: Set<string>;
  keyPoints: { keyPoint: GuidelineKeyPoint; terms: Set<string> }[];
}

interface SearchIndex {
  dictionary: Dictionary;
  entries: IndexEntry[];
}

let cachedIndex: SearchIndex | undefined;

function buildIndex(): SearchIndex {
  const dictionary = createDictionary();
  function indexText(text: string): Set<string> {
    const words = splitWords(text);
    dictionary.addWords(words);
    return new Set(listIndexTerms(words));
  }
  const entries = listGuidelines().map((guideline) => {
    const { title, shortTitle, societies, year, topics, keyPoints } = guideline;
    return {
      guideline,
      headingTerms: indexText([title, shortTitle, ...societies, year, ...topics].join(' ')),
      keyPoints: keyPoints.map((keyPoint) => ({ keyPoint, terms: indexText(keyPoint.text) })),
    };
  });
  return { dictionary, entries };
}

/**
 * Lists the guidelines that pass `filter` and have every term of `query`, most matching key points first.
 * The last word of `query` may be incomplete. A blank `query` keeps the catalog's order.
 */
export function searchGuidelines(query: string, filter: GuidelineFilter = {}): GuidelineSearchResult[] {
  const words = splitWords(query);
  const results =
    words.length === 0
      ? listGuidelines().map((guideline) => ({ guideline, matchingKeyPoints: [] }))
      : searchIndex(words);
  return results.filter(
    ({ guideline }) =>
      (!filter.topic || guideline.topics.includes(filter.topic)) &&
      (!filter.society || guideline.societies.includes(filter.society)),
  );
}

function searchIndex(words: string[]): GuidelineSearchResult[] {
  const { dictionary, entries } = (cachedIndex ??= buildIndex());
  const variants = listQueryVariants(dictionary, words);
  return entries
    .flatMap(({ guideline, headingTerms, keyPoints }) => {
      const matchingKeyPoints = keyPoints
        .filter(({ terms }) =>
          variants.some(
            (names) =>
              names.some((name) => terms.has(name)) &&
              names.every((name) => terms.has(name) || headingTerms.has(name)),
          ),
        )
        .map(({ keyPoint }) => keyPoint);
      const isHeadingMatch = variants.some((names) => names.every((name) => headingTerms.has(name)));
      return isHeadingMatch || matchingKeyPoints.length > 0 ? [{ guideline, matchingKeyPoints }] : [];
    })
    .sort((first, second) => second.matchingKeyPoints.length - first.matchingKeyPoints.length);
}

/** Returns the term names of `words` as typed, and with each completion of the last word. */
function listQueryVariants(dictionary: Dictionary, words: string[]): string[][] {
  const leadingWords = dictionary.correctWords(words.slice(0, -1));
  const completions = words.slice(-1).flatMap(dictionary.listCompletions);
  return [dictionary.correctWords(words), ...completions.map((word) => [...leadingWords, word])].map(
    (variant) => parseTerms(variant).map((term) => term.name),
  );
}
