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
import {
  hasUnknownTerm,
  isGenericTerm,
  isKeyTerm,
  SUPPORT_TYPE_GROUPS,
  UBIQUITOUS_NAMES,
  type Query,
  type QueryTerm,
} from './query';
import type { UnnumberedSource } from './teamIndex';

interface GuidelineRetrieval {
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
const MAX_KEY_POINT_COUNT = 8;
const MAX_FURTHER_READING_COUNT = 2;
const MIN_SCORE_RATIO = 0.4;
const MIN_SUBJECT_COVERAGE = 0.5;

const KEY_TERM_FACTOR = 2;

// The catalog writes the test as "ACT", so this is the verb.
const VERB_ACT_PATTERN = /\bact\b/g;

/** Terms that most key points share. They narrow a question's subject, but are not one. */
const BACKGROUND_NAMES = new Set([
  ...SUPPORT_TYPE_GROUPS.flat(),
  ...UBIQUITOUS_NAMES,
  'cabg',
  'initiation',
  'elso',
  'sts',
  'amsect',
  'eacts',
]);

/** A guideline with one of these in its title does not apply to a general question. */
const SPECIALTY_NAMES = ['ecmo', 'mcs', 'pediatric'];

let cachedIndex: PassageIndex<GuidelinePassage> | undefined;

function buildIndex(): PassageIndex<GuidelinePassage> {
  const index = createPassageIndex<GuidelinePassage>();
  const listNames = (text: string): Set<string> => new Set(listIndexTerms(splitWords(text)));
  for (const guideline of listGuidelines()) {
    const supportTypes = guideline.topics.filter((topic) => BACKGROUND_NAMES.has(topic));
    const title = [guideline.shortTitle, ...guideline.societies, ...supportTypes].join(' ');
    for (const keyPoint of [undefined, ...guideline.keyPoints]) {
      const text = keyPoint?.text.replace(VERB_ACT_PATTERN, '') ?? guideline.topics.join(' ');
      index.addPassage({
        title,
        text,
        guideline,
        keyPoint,
        titleNames: listNames(title),
        textNames: listNames(text),
      });
    }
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
    applicableMatches.filter(
      ({ passage }) =>
        isFurtherReading(query, passage) &&
        (citableMatches.length === 0 || hasEveryTermInTitle(query, passage)),
    ),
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
    const askedNames = group.filter((name) => hasConcept(query, name));
    const statedNames = group.filter((name) => titleNames.has(name) || textNames.has(name));
    return (
      askedNames.length > 0 &&
      statedNames.length > 0 &&
      !askedNames.some((name) => statedNames.includes(name))
    );
  });
}

/** A key point is citable if it has most of the question's subject, at least part of that in its own text. */
function isCitable(query: Query, { passage, matchedNames }: GuidelineMatch): boolean {
  // The catalog is small, so a word that it lacks is more often a paraphrase than another subject.
  const subjectTerms = query.terms.filter((term) => isSubjectTerm(term) && !term.isUnknown);
  if (!passage.keyPoint || !subjectTerms.some((term) => passage.textNames.has(term.name))) return false;
  const matchedCount = query.terms.filter((term) => matchedNames.includes(term.name)).length;
  // Without a perfusion term the question may be off topic, more likely so if it has an unknown word.
  const minMatchedCount = hasUnknownTerm(query) ? 3 : Math.min(2, query.terms.length);
  if (!query.isClinical && matchedCount < minMatchedCount) return false;
  return [subjectTerms, subjectTerms.filter((term) => !term.isInherited)].some(
    (terms) => getSubjectCoverage(terms, matchedNames) > MIN_SUBJECT_COVERAGE,
  );
}

/** Returns the weighted share of `terms` that is in `matchedNames`. A broader concept counts half. */
function getSubjectCoverage(terms: QueryTerm[], matchedNames: string[]): number {
  let totalWeight = 0;
  let matchedWeight = 0;
  for (const term of terms) {
    const weight = term.weight * (isKeyTerm(term) ? KEY_TERM_FACTOR : 1);
    totalWeight += weight;
    if (matchedNames.includes(term.name)) matchedWeight += weight;
    else if (term.broaderNames.some((name) => matchedNames.includes(name))) matchedWeight += weight / 2;
  }
  return totalWeight === 0 ? 0 : matchedWeight / totalWeight;
}

/** Matches the title, or a topic through broader concepts too: "del Nido" leads to myocardial protection. */
function isFurtherReading(query: Query, { keyPoint, titleNames, textNames }: GuidelinePassage): boolean {
  if (keyPoint || !query.isClinical) return false;
  const specialtyNames = SPECIALTY_NAMES.filter((name) => titleNames.has(name));
  if (specialtyNames.length > 0 && !specialtyNames.some((name) => hasConcept(query, name))) return false;

  const subjectTerms = query.terms.filter(isSubjectTerm);
  const titleTerms = query.terms.filter((term) => !isGenericTerm(term) && titleNames.has(term.name));
  return (
    titleTerms.length >= (subjectTerms.length === 0 ? 1 : 2) ||
    subjectTerms.some(
      ({ name, broaderNames, category }) =>
        category === 'perfusion' &&
        (titleNames.has(name) || [name, ...broaderNames].some((topicName) => textNames.has(topicName))),
    )
  );
}

/** Beside citable key points, only a guideline on exactly the question's subject is worth a row. */
function hasEveryTermInTitle(query: Query, { titleNames }: GuidelinePassage): boolean {
  return query.terms.every((term) => isGenericTerm(term) || titleNames.has(term.name));
}

function hasConcept(query: Query, name: string): boolean {
  return query.terms.some((term) => term.name === name || term.broaderNames.includes(name));
}

function isSubjectTerm(term: QueryTerm): boolean {
  return !isGenericTerm(term) && !BACKGROUND_NAMES.has(term.name);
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
