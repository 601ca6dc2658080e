import { createDictionary, listIndexTerms, splitWords } from '@primed/domain';
import { createBm25Index } from './bm25Index';
import { buildQuery, type Query, type QueryTerm } from './query';

export interface IndexedPassage {
  title: string;
  text: string;
}

export interface PassageMatch<Passage> {
  passage: Passage;
  score: number;
  /** The names and related names of the query's terms that the passage's title or text has. */
  matchedNames: string[];
}

export interface PassageIndex<Passage> {
  addPassage(passage: Passage): void;
  removePassage(passage: Passage): void;
  /** Searches for the last of `questions`. Returns every passage that has a term of the query, best first. */
  searchPassages(questions: string[]): { query: Query; matches: PassageMatch<Passage>[] };
}

/** Added to the weight that a title has as part of each of its passages. */
const TITLE_BOOST = 0.4;
const RELATED_TERM_WEIGHT = 0.35;

export function createPassageIndex<Passage extends IndexedPassage>(): PassageIndex<Passage> {
  const dictionary = createDictionary();
  const titleIndex = createBm25Index<Passage>();
  const textIndex = createBm25Index<Passage>();

  function tokenizeText(text: string): string[] {
    const words = splitWords(text);
    dictionary.addWords(words);
    return listIndexTerms(words);
  }

  function listMatches(terms: QueryTerm[]): PassageMatch<Passage>[] {
    const matchByPassage = new Map<Passage, PassageMatch<Passage>>();
    for (const [name, weight] of getSearchWeights(terms)) {
      textIndex.scoreTerm(name, (passage, score) => {
        const match = matchByPassage.get(passage) ?? { passage, score: 0, matchedNames: [] };
        match.score += score * weight;
        match.matchedNames.push(name);
        matchByPassage.set(passage, match);
      });
      titleIndex.scoreTerm(name, (passage, score) => {
        const match = matchByPassage.get(passage);
        if (match) match.score += score * weight * TITLE_BOOST;
      });
    }
    return [...matchByPassage.values()];
  }

  return {
    addPassage(passage) {
      const titleNames = tokenizeText(passage.title);
      titleIndex.addDocument(passage, titleNames);
      textIndex.addDocument(passage, [...titleNames, ...tokenizeText(passage.text)]);
    },

    removePassage(passage) {
      titleIndex.removeDocument(passage);
      textIndex.removeDocument(passage);
    },

    searchPassages(questions) {
      const query = buildQuery(questions, { dictionary, isIndexed: textIndex.hasTerm });
      return { query, matches: listMatches(query.terms).sort((first, second) => second.score - first.score) };
    },
  };
}

/** Keeps those of the sorted `matches` that score at least `minScoreRatio` times the best one. */
export function dropWeakMatches<Passage>(
  matches: PassageMatch<Passage>[],
  minScoreRatio: number,
): PassageMatch<Passage>[] {
  const minScore = (matches[0]?.score ?? 0) * minScoreRatio;
  return matches.filter((match) => match.score >= minScore);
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
