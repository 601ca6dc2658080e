import {
  listGuidelines,
  listIndexTerms,
  splitWords,
  type Guideline,
  type GuidelineKeyPoint,
} from '@primed/domain';
import {
  createPassageIndex,
  dropWeakMatches,
  type IndexedPassage,
  type PassageIndex,
  type PassageMatch,
} from './passageIndex';
import { isGenericTerm, SUPPORT_TYPE_GROUPS, UBIQUITOUS_NAMES, type Query, type QueryTerm } from './query';
import type { UnnumberedSource } from './teamIndex';

export interface GuidelineRetrieval {
  sources: UnnumberedSource[];
  furtherReadingIds: string[];
}

interface GuidelinePassage extends IndexedPassage {
  guideline: Guideline;
  /** Undefined for the passage that stands for the guideline's title and topics. */
  keyPoint?: GuidelineKeyPoint;
  titleNames: Set<string>;
  textNames: Set<string>;
}

type GuidelineMatch = PassageMatch<GuidelinePassage>;

const MAX_GUIDELINE_COUNT = 3;
const MAX_KEY_POINT_COUNT = 6;
const MAX_FURTHER_READING_COUNT = 3;
const MIN_SCORE_RATIO = 0.4;
const MIN_SUBJECT_COVERAGE = 0.6;

/** A vocabulary concept says more about a question's subject than an unlisted word does. */
const SUBJECT_WEIGHT_BY_CATEGORY = { perfusion: 2, general: 2, unlisted: 1, generic: 0 };

// The catalog writes the test as "ACT", so this is the verb.
const VERB_ACT_PATTERN = /\bact\b/g;

/** Terms that most key points share. They narrow a question's subject, but are not one. */
const BACKGROUND_NAMES = new Set([
  ...SUPPORT_TYPE_GROUPS.flat(),
  ...UBIQUITOUS_NAMES,
  'cabg',
  'elso',
  'sts',
  'amsect',
  'eacts',
]);

let cachedIndex: PassageIndex<GuidelinePassage> | undefined;

function buildIndex(): PassageIndex<GuidelinePassage> {
  const index = createPassageIndex<GuidelinePassage>();
  const listNames = (text: string): Set<string> => new Set(listIndexTerms(splitWords(text)));
  for (const guideline of listGuidelines()) {
    const supportTypes = guideline.topics.filter((topic) => BACKGROUND_NAMES.has(topic));
    const title = [guideline.shortTitle, ...guideline.societies, ...supportTypes].join(' ');
    [undefined, ...guideline.keyPoints].forEach((keyPoint, passageIndex) => {
      const text = keyPoint?.text.replace(VERB_ACT_PATTERN, '') ?? guideline.topics.join(' ');
      const id = `${guideline.id}/${passageIndex}`;
      index.addPassage({
        id,
        title,
        text,
        guideline,
        keyPoint,
        titleNames: listNames(title),
        textNames: listNames(text),
      });
    });
  }
  return index;
}

/** Returns the guidelines for the last of `questions`. Only one with a matching key point becomes a source. */
export function retrieveGuidelines(questions: string[]): GuidelineRetrieval {
  const { query, matches } = (cachedIndex ??= buildIndex()).searchPassages(questions);
  const applicableMatches = matches.filter(({ passage }) => !hasOtherSupportType(query, passage));

  const citableMatches = dropWeakMatches(
    applicableMatches.filter((match) => isCitable(query, match)),
    MIN_SCORE_RATIO,
  );
  const citableGuidelines = listMatchedGuidelines(citableMatches).slice(0, MAX_GUIDELINE_COUNT);
  const readingMatches = dropWeakMatches(
    applicableMatches.filter((match) => isFurtherReading(query, match)),
    MIN_SCORE_RATIO,
  );

  return {
    sources: citableGuidelines.map((guideline) => buildSource(guideline, citableMatches)),
    furtherReadingIds: listMatchedGuidelines(readingMatches)
      .filter((guideline) => !citableGuidelines.includes(guideline))
      .slice(0, MAX_FURTHER_READING_COUNT)
      .map((guideline) => guideline.id),
  };
}

function hasOtherSupportType(query: Query, { titleNames, textNames }: GuidelinePassage): boolean {
  return SUPPORT_TYPE_GROUPS.some((group) => {
    const askedNames = group.filter((name) => query.terms.some((term) => term.name === name));
    const statedNames = group.filter((name) => titleNames.has(name) || textNames.has(name));
    return (
      askedNames.length > 0 &&
      statedNames.length > 0 &&
      !askedNames.some((name) => statedNames.includes(name))
    );
  });
}

/** A key point is citable if it has most of the question's subject, at least part of that in its own text. */
function isCitable(query: Query, { passage, matchedTerms }: GuidelineMatch): boolean {
  const subjectTerms = query.terms.filter(isSubjectTerm);
  if (!passage.keyPoint || !subjectTerms.some((term) => passage.textNames.has(term.name))) return false;
  if (!query.isClinical && (query.hasUnknownTerm || matchedTerms.length < Math.min(2, query.terms.length)))
    return false;
  return [subjectTerms, subjectTerms.filter((term) => !term.isInherited)].some(
    (terms) =>
      getSubjectWeight(terms.filter((term) => matchedTerms.includes(term))) >
      getSubjectWeight(terms) * MIN_SUBJECT_COVERAGE,
  );
}

/** Matches the title and topics, through broader concepts too: "del Nido" leads to myocardial protection. */
function isFurtherReading(query: Query, { passage, matchedTerms, matchedNames }: GuidelineMatch): boolean {
  if (passage.keyPoint || !query.isClinical) return false;
  const subjectTerms = query.terms.filter(isSubjectTerm);
  const matchedCount = matchedTerms.filter(
    (term) => !isGenericTerm(term) && passage.titleNames.has(term.name),
  ).length;
  return (
    matchedCount >= (subjectTerms.length === 0 ? 1 : 2) ||
    subjectTerms
      .filter((term) => term.category === 'perfusion')
      .some((term) => [term.name, ...term.broaderNames].some((name) => matchedNames.includes(name)))
  );
}

function isSubjectTerm(term: QueryTerm): boolean {
  return !isGenericTerm(term) && !BACKGROUND_NAMES.has(term.name);
}

function getSubjectWeight(terms: QueryTerm[]): number {
  return terms.reduce((sum, term) => sum + term.weight * SUBJECT_WEIGHT_BY_CATEGORY[term.category], 0);
}

function listMatchedGuidelines(matches: GuidelineMatch[]): Guideline[] {
  return [...new Set(matches.map((match) => match.passage.guideline))];
}

function buildSource(guideline: Guideline, matches: GuidelineMatch[]): UnnumberedSource {
  const passage = matches
    .filter((match) => match.passage.guideline === guideline)
    .flatMap((match) => match.passage.keyPoint ?? [])
    .slice(0, MAX_KEY_POINT_COUNT)
    .map(({ text, grade }) => (grade ? `${text} (${grade})` : text))
    .join('\n\n');
  return { kind: 'guideline', id: guideline.id, title: guideline.shortTitle, passage };
}
