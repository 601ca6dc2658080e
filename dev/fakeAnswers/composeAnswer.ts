import type { AssistantMessage } from '@primed/server/chat/assistantClient';
import { TEAM_RULES, type PromptSource } from '@primed/server/chat/systemPrompt';
import {
  CHIP_ANSWERS,
  DEVELOPMENT_NOTICE,
  REFUSAL,
  TOPIC_OVERVIEWS,
  type CannedStatement,
} from './cannedAnswers';
import { listSubjectNames, listTermNames, parsePromptSources, rankQuotations } from './promptSources';

interface AnswerParts {
  conclusion: string;
  table?: string;
  bullets: string[];
  uncertainty?: string;
}

interface QuotedItem {
  title: string;
  marker: string;
  /** Best first, each with the marker of its own page. */
  quotations: string[];
}

const MAX_QUOTATION_COUNT = 3;

const PATIENT_SPECIFIC_PATTERN =
  /\b(my|this|our) (patient|pt)\b|\d[ -]?(years?[ -]old|y\/?o)\b|\d[ -]?kg (patient|man|woman|male|female|adult|child|infant)\b/i;
const EMERGENCY_PATTERN =
  /\bright now\b|\bis (crashing|coding|arresting)\b|\b(is|have|having) an emergency\b|^\W*(emergency|help)\s*[!:,]/i;

/** Returns the fake assistant's answer to the last of `messages`. It cites only the sources in `systemPrompt`. */
export function composeAnswer(systemPrompt: string, messages: AssistantMessage[]): string {
  const { text: question = '', jpegImages = [] } = messages.at(-1) ?? {};
  if (PATIENT_SPECIFIC_PATTERN.test(question) || EMERGENCY_PATTERN.test(question)) return REFUSAL;

  const blocks = composeBlocks(question, systemPrompt);
  if (jpegImages.length > 0) {
    const photos = jpegImages.length === 1 ? '1 photo' : `${jpegImages.length} photos`;
    blocks.push(`I received ${photos}, but the development assistant cannot look at images.`);
  }
  return blocks.filter(Boolean).join('\n\n');
}

function composeBlocks(question: string, systemPrompt: string): (string | undefined)[] {
  const termNames = listTermNames(question);
  const subjectNames = listSubjectNames(question);
  const sources = parsePromptSources(systemPrompt);
  const guidelines = sources.filter((source) => source.kind === 'guideline');
  const teamItem = findTeamItem(sources, subjectNames);

  const chipAnswer = composeChipAnswer(termNames, guidelines);
  if (!chipAnswer && teamItem && listSubjectNames(teamItem.title).every((name) => termNames.has(name))) {
    return summarizeTeamItem(teamItem);
  }
  const parts = chipAnswer ?? composeTopicAnswer(termNames, subjectNames, guidelines);
  if (!parts) {
    const blocks = teamItem ? summarizeTeamItem(teamItem) : ['**I have no sample answer for that.**'];
    return [...blocks, DEVELOPMENT_NOTICE];
  }

  const coverageStatement = systemPrompt.includes(TEAM_RULES)
    ? 'Your team’s documents do not cover this.'
    : undefined;
  const teamStatement = teamItem ? quoteTeamItem(teamItem) : coverageStatement;
  return [parts.conclusion, parts.table, formatList([...parts.bullets, teamStatement, parts.uncertainty])];
}

/** A question that only names a topic gets its overview. A narrower one gets key points, if any were given. */
function composeTopicAnswer(
  termNames: Set<string>,
  subjectNames: string[],
  guidelines: PromptSource[],
): AnswerParts | undefined {
  const overview = TOPIC_OVERVIEWS.find((topic) => topic.termNames.some((name) => termNames.has(name)));
  const isWholeTopic = subjectNames.length === 1 && subjectNames[0] === overview?.termNames[0];
  const keyPoints = quoteKeyPoints(guidelines);
  if (!overview || !keyPoints || !isWholeTopic) return keyPoints ?? overview;
  return { ...overview, bullets: [...overview.bullets, keyPoints.conclusion.replaceAll('**', '')] };
}

function composeChipAnswer(termNames: Set<string>, guidelines: PromptSource[]): AnswerParts | undefined {
  function citeStatement({ text, evidence }: CannedStatement): string[] {
    const source = guidelines.find((guideline) => guideline.passage.includes(evidence));
    return source ? [text.replace('[#]', source.marker)] : [];
  }

  const answer = CHIP_ANSWERS.find((candidate) => candidate.termNames.every((name) => termNames.has(name)));
  const [conclusion] = answer ? citeStatement(answer.conclusion) : [];
  if (!answer || !conclusion) return undefined;
  return {
    conclusion,
    table: answer.table && [answer.table.header, ...answer.table.rows.flatMap(citeStatement)].join('\n'),
    bullets: answer.bullets.flatMap(citeStatement),
    uncertainty: answer.uncertainty,
  };
}

function quoteKeyPoints(guidelines: PromptSource[]): AnswerParts | undefined {
  const [firstKeyPoint, ...otherKeyPoints] = guidelines
    .flatMap((source) => source.passage.split('\n\n').map((text) => ({ ...source, text })))
    .slice(0, MAX_QUOTATION_COUNT);
  if (!firstKeyPoint) return undefined;
  const { text, issuedBy, marker } = firstKeyPoint;
  return {
    conclusion: `**${text.replace(/ \(Class [^)]*\)$/, '')}** (${issuedBy}) ${marker}`,
    bullets: otherKeyPoints.map((keyPoint) => `${keyPoint.text} ${keyPoint.marker}`),
    uncertainty: 'The library’s summary is partial, so the original may say more.',
  };
}

/** Returns the best team item with all of its pages. A question on VV or VA ECMO needs an item on that mode. */
function findTeamItem(sources: PromptSource[], subjectNames: string[]): QuotedItem | undefined {
  const modeNames = subjectNames.filter((name) => name === 'vv' || name === 'va');
  const teamSources = sources.filter((source) => source.kind === 'teamItem');
  const item = teamSources.find(({ title, passage }) =>
    modeNames.every((name) => listTermNames(`${title} ${passage}`).has(name)),
  );
  if (!item) return undefined;
  const quotations = rankQuotations(
    teamSources.filter((source) => source.title === item.title),
    subjectNames,
  );
  return {
    title: item.title,
    marker: item.marker,
    quotations: quotations.map(({ text, marker }) => `“${text}” ${marker}`),
  };
}

function quoteTeamItem({ title, marker, quotations }: QuotedItem): string {
  return quotations[0]
    ? `Your team’s **${title}** says: ${quotations[0]}`
    : `See your team’s **${title}**. ${marker}`;
}

function summarizeTeamItem(item: QuotedItem): string[] {
  if (item.quotations.length < 2) return [quoteTeamItem(item)];
  return [
    `Your team’s **${item.title}** covers this:`,
    formatList(item.quotations.slice(0, MAX_QUOTATION_COUNT)),
  ];
}

function formatList(items: (string | undefined)[]): string {
  return items.flatMap((item) => (item ? `- ${item}` : [])).join('\n');
}
