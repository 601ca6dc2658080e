import { createDictionary, listIndexTerms, splitWords } from '@primed/domain';
import MiniSearch from 'minisearch';
import { buildQuery, type Query, type QueryTerm } from './query';

export interface IndexedPassage {
  id: string;
  title: string;
  text: string;
}

export interface PassageMatch<Passage> {
  passage: Passage;
  score: number;
  /** The query terms that the passage's title or text has. */
  matchedTerms: QueryTerm[];
  /** The names of `matchedTerms`, and the related names that the passage has. */
  matchedNames: string[];
}

export interface PassageIndex<Passage> {
  addPassage(passage: Passage): void;
  removePassage(passage: Passage): void;
  /** Searches for the last of `questions`. Returns every passage that has a term of the query, best first. */
  searchPassages(questions: string[]): { query: Query; matches: PassageMatch<Passage>[] };
}

/** Added to the weight that a title has as part of each of its passages. */
const TITLE_BOOST = 0.6;
const RELATED_TERM_WEIGHT = 0.35;

export function createPassageIndex<Passage extends IndexedPassage>(): PassageIndex<Passage> {
  const dictionary = createDictionary();
  const indexedNames = new Set<string>();
  const miniSearch = new MiniSearch<IndexedPassage & { passage: Passage }>({
    fields: ['title', 'text'],
    storeFields: ['passage'],
    tokenize(text) {
      const words = splitWords(text);
      const names = listIndexTerms(words);
      dictionary.addWords(words);
      for (const name of names) indexedNames.add(name);
      return names;
    },
    searchOptions: { tokenize: (name) => [name], boost: { title: TITLE_BOOST } },
  });

  return {
    addPassage: (passage) => miniSearch.add(toDocument(passage)),
    removePassage: (passage) => miniSearch.remove(toDocument(passage)),

    searchPassages(questions) {
      const query = buildQuery(questions, { dictionary, isIndexed: (name) => indexedNames.has(name) });
      const weightByName = getSearchWeights(query.terms);
      const totalWeight = sumWeights(query.terms);
      const results = miniSearch.search(
        { combineWith: 'OR', queries: [...weightByName.keys()] },
        { boostTerm: (name) => weightByName.get(name) ?? 0 },
      );
      const matches = results.map(({ passage, score, queryTerms }) => {
        const matchedTerms = query.terms.filter((term) => queryTerms.includes(term.name));
        // MiniSearch multiplies BM25 by the count of matched terms. Their weighted share replaces that factor.
        const coverageFactor = 1 + sumWeights(matchedTerms) / totalWeight;
        return {
          passage: passage as Passage,
          score: (score / queryTerms.length) * coverageFactor,
          matchedTerms,
          matchedNames: queryTerms,
        };
      });
      return { query, matches: matches.sort((first, second) => second.score - first.score) };
    },
  };
}

function toDocument<Passage extends IndexedPassage>(passage: Passage): IndexedPassage & { passage: Passage } {
  return { id: passage.id, title: passage.title, text: `${passage.title}\n${passage.text}`, passage };
}

/** Keeps those of the sorted `matches` that score at least `minScoreRatio` times the best one. */
export function dropWeakMatches<Passage>(
  matches: PassageMatch<Passage>[],
  minScoreRatio: number,
): PassageMatch<Passage>[] {
  const minScore = (matches[0]?.score ?? 0) * minScoreRatio;
  return matches.filter((match) => match.score >= minScore);
}

export function sumWeights(terms: QueryTerm[]): number {
  return terms.reduce((sum, term) => sum + term.weight, 0);
}

function getSearchWeights(terms: QueryTerm[]): Map<string, number> {
  // A later entry replaces an earlier one, so a name that the question has itself keeps its full weight.
  return new Map([
    ...terms.flatMap((term) =>
      term.relatedNames.map((name) => [name, term.weight * RELATED_TERM_WEIGHT] as const),
    ),
    ...terms.map((term) => [term.name, term.weight] as const),
  ]);
}
