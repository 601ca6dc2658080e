import { dropWeakMatches, type PassageMatch } from './passageIndex';
import {
  FULL_TERM_WEIGHT,
  hasUnknownTerm,
  isGenericTerm,
  QUALIFIER_NAMES,
  type Query,
  type QueryTerm,
} from './query';

const MIN_SCORE_RATIO = 0.2;
const MIN_SUBJECT_COVERAGE = 0.5;

/**
 * Keeps those of the sorted `matches` that can answer `query`. It favors recall: the model ignores an irrelevant
 * item, but without the right one it reports that the team's documents do not cover the question.
 */
export function selectRelevantMatches<Passage>(
  query: Query,
  matches: PassageMatch<Passage>[],
): PassageMatch<Passage>[] {
  const subjectTerms = listSubjectTerms(query);
  const subjectMatches = matches.filter((match) => subjectTerms.some((term) => isMatched(term, match)));
  const isOnTopic =
    query.isClinical ||
    !hasUnknownTerm(query) ||
    subjectMatches.some((match) => isStrongMatch(query, subjectTerms, match));
  return isOnTopic ? dropWeakMatches(subjectMatches, MIN_SCORE_RATIO) : [];
}

function listSubjectTerms(query: Query): QueryTerm[] {
  const contentTerms = query.terms.filter((term) => !isGenericTerm(term));
  const specificTerms = contentTerms.filter((term) => !QUALIFIER_NAMES.includes(term.name));
  return specificTerms.length > 0 ? specificTerms : contentTerms;
}

/** True if the passage has more than one full term of `query`, or half of its subject. */
function isStrongMatch(query: Query, subjectTerms: QueryTerm[], match: PassageMatch<unknown>): boolean {
  const getMatchedWeight = (terms: QueryTerm[]): number =>
    sumWeights(terms.filter((term) => isMatched(term, match)));
  return (
    getMatchedWeight(query.terms) > FULL_TERM_WEIGHT ||
    getMatchedWeight(subjectTerms) >= MIN_SUBJECT_COVERAGE * sumWeights(subjectTerms)
  );
}

function isMatched({ name, broaderNames }: QueryTerm, { matchedNames }: PassageMatch<unknown>): boolean {
  return (
    matchedNames.includes(name) || broaderNames.some((broaderName) => matchedNames.includes(broaderName))
  );
}

function sumWeights(terms: QueryTerm[]): number {
  return terms.reduce((sum, term) => sum + term.weight, 0);
}
