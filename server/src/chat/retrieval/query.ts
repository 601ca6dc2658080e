import { AMBIGUOUS_WORDS, parseTerms, splitWords, type Dictionary, type Term } from '@primed/domain';

export interface QueryTerm extends Term {
  weight: number;
  /** True for a term of an earlier question that the last one continues. */
  isInherited: boolean;
  /** True for a word that is in neither the vocabulary nor the index. */
  isUnknown: boolean;
}

export interface Query {
  terms: QueryTerm[];
  /** True if a question has a term that occurs only in perfusion. */
  isClinical: boolean;
}

interface QueryContext {
  dictionary: Dictionary;
  isIndexed(termName: string): boolean;
}

interface ParsedQuestion extends Query {
  isFollowUp: boolean;
}

/** Mutually exclusive types of support. A statement about one does not answer a question about the other. */
export const SUPPORT_TYPE_GROUPS = [
  ['cpb', 'ecmo'],
  ['vv', 'va'],
];

/** Terms that nearly every perfusion document has. */
export const UBIQUITOUS_NAMES = ['cpb', 'perfusion', 'pump', 'blood'];

/** Concepts that apply to any subject: "myocardial protection" is no match for "kidney protection". */
export const QUALIFIER_NAMES = [
  'protection',
  'failure',
  'indication',
  'reaction',
  'resistance',
  'setup',
  'initiation',
];

const POPULATION_NAMES = ['pediatric', 'neonate', 'pregnancy'];

const MAX_QUESTION_COUNT = 3;
const MAX_WORD_COUNT = 160;
export const FULL_TERM_WEIGHT = 1;
const GENERIC_TERM_WEIGHT = 0.5;
const UBIQUITOUS_TERM_WEIGHT = 0.5;
const GENERAL_TERM_WEIGHT = 0.75;
const PREVIOUS_QUESTION_WEIGHT = 0.6;
/** An indexed word of this length that the vocabulary lacks is usually a drug or a device. */
const MIN_TECHNICAL_WORD_LENGTH = 10;

const FOLLOW_UP_PATTERN =
  /^\W*(and|but|also|what (about|if)|how about|same)\b|\b(it|its|that|those|they|them|instead)\b/i;

/**
 * Builds the query for the last of `questions`, which are in the order asked. A follow-up also gets the terms of
 * the questions that it continues, at a lower weight.
 */
export function buildQuery(questions: string[], context: QueryContext): Query {
  const termByName = new Map<string, QueryTerm>();
  let isClinical = false;
  let questionWeight = 1;
  for (const text of questions.slice(-MAX_QUESTION_COUNT).reverse()) {
    const question = parseQuestion(text, context);
    isClinical ||= question.isClinical;
    // "And on ECMO?" replaces the "CPB" of the question before it.
    const replacedNames = SUPPORT_TYPE_GROUPS.filter((group) =>
      group.some((name) => termByName.has(name)),
    ).flat();
    for (const term of question.terms) {
      if (termByName.has(term.name) || replacedNames.includes(term.name)) continue;
      termByName.set(term.name, {
        ...term,
        weight: term.weight * questionWeight,
        isInherited: questionWeight < 1,
      });
    }
    if (!question.isFollowUp) break;
    questionWeight *= PREVIOUS_QUESTION_WEIGHT;
  }
  return { terms: [...termByName.values()], isClinical };
}

function parseQuestion(text: string, { dictionary, isIndexed }: QueryContext): ParsedQuestion {
  const words = splitWords(text);
  // Bounds the cost of a long pasted text, whose question is at its start or its end.
  words.splice(MAX_WORD_COUNT / 2, words.length - MAX_WORD_COUNT);
  const terms = parseTerms(dictionary.correctWords(words));

  const subjectTerms = terms.filter((term) => !isGenericTerm(term));
  const perfusionTerms = terms.filter((term) => term.category === 'perfusion');
  const unlistedTerms = subjectTerms.filter((term) => term.category === 'unlisted');
  const unknownTerms = unlistedTerms.filter((term) => !isIndexed(term.name));
  const unknownCount = unknownTerms.length;
  const isInCapitals = (term: Term): boolean => text.includes(term.text.toUpperCase());
  const hasTechnicalWord = unlistedTerms.some(
    (term) => isIndexed(term.name) && (term.text.length >= MIN_TECHNICAL_WORD_LENGTH || isInCapitals(term)),
  );
  const isClinical =
    perfusionTerms.length > 1 ||
    (hasTechnicalWord && unknownCount <= 1) ||
    perfusionTerms.some(
      (term) => unknownCount === 0 || !AMBIGUOUS_WORDS.has(term.text) || isInCapitals(term),
    );
  const hasFollowUpForm =
    (FOLLOW_UP_PATTERN.test(text) && perfusionTerms.length <= 2 && subjectTerms.length <= 3) ||
    (!isClinical && unknownCount === 0 && subjectTerms.length <= 1);
  const mayBeOffTopic = !isClinical && unknownCount > 1 && unknownCount >= subjectTerms.length / 2;

  return {
    terms: terms.map((term) => ({
      ...term,
      weight: getTermWeight(term),
      isInherited: false,
      isUnknown: unknownTerms.includes(term),
    })),
    isClinical,
    isFollowUp: hasFollowUpForm && !mayBeOffTopic,
  };
}

function getTermWeight(term: Term): number {
  if (isGenericTerm(term)) return GENERIC_TERM_WEIGHT;
  if (UBIQUITOUS_NAMES.includes(term.name)) return UBIQUITOUS_TERM_WEIGHT;
  return term.category === 'general' && !isKeyTerm(term) ? GENERAL_TERM_WEIGHT : FULL_TERM_WEIGHT;
}

export function hasUnknownTerm(query: Query): boolean {
  return query.terms.some((term) => term.isUnknown);
}

/** True for a term that decides what a question is about: a perfusion concept, a qualifier or a population. */
export function isKeyTerm({ category, name }: Term): boolean {
  return category === 'perfusion' || QUALIFIER_NAMES.includes(name) || POPULATION_NAMES.includes(name);
}

export function isGenericTerm(term: Term): boolean {
  return term.category === 'generic' || /^[\d.]+$/.test(term.name);
}
