import type { AssistantMessage } from '@primed/server/chat/assistantClient';
import { TEAM_RULES, type PromptSource } from '@primed/server/chat/systemPrompt';
import {
  CHIP_ANSWERS,
  DEVELOPMENT_NOTICE,
  REFUSAL,
  TOPIC_OVERVIEWS,
  type CannedStatement,
} from './cannedAnswers';
import { listTermNames, parsePromptSources, selectQuotation } from './promptSources';

interface AnswerParts {
  conclusion: string;
  table?: string;
  bullets: string[];
  uncertainty?: string;
}

const MAX_KEY_POINT_COUNT = 3;

const PATIENT_SPECIFIC_PATTERN =
  /\b(my|this|our) (patient|pt)\b|\d[ -]?(years?[ -]old|y\/?o)\b|\d[ -]?kg (patient|man|woman|male|female|adult|child|infant)\b/i;
const EMERGENCY_PATTERN =
  /\bright now\b|\bis (crashing|coding|arresting)\b|\b(is|have|having) an emergency\b|^\W*(emergency|help)\s*[!:,]/i;

/** Returns the fake assistant's answer to the last of `messages`. It cites only the sources in `systemPrompt`. */
export function composeAnswer(systemPrompt: string, messages: AssistantMessage[]): string {
  const { text: question = '', jpegImages = [] } = messages.at(-1) ?? {};
  if (PATIENT_SPECIFIC_PATTERN.test(question) || EMERGENCY_PATTERN.test(question)) return REFUSAL;

  const termNames = listTermNames(question);
  const sources = parsePromptSources(systemPrompt);
  const guidelines = sources.filter((source) => source.kind === 'guideline');
  const teamItem = sources.find((source) => source.kind === 'teamItem');
  const teamStatement = teamItem && quoteTeamItem(teamItem, termNames);
  const coverageStatement = systemPrompt.includes(TEAM_RULES)
    ? 'Your team’s documents do not cover this.'
    : undefined;

  const parts: AnswerParts | undefined =
    composeChipAnswer(termNames, guidelines) ??
    quoteKeyPoints(guidelines) ??
    TOPIC_OVERVIEWS.find((overview) => overview.termNames.some((name) => termNames.has(name)));
  const blocks = parts
    ? [
        parts.conclusion,
        parts.table,
        formatList([...parts.bullets, teamStatement ?? coverageStatement, parts.uncertainty]),
      ]
    : [teamStatement ?? '**I have no sample answer for that.**', DEVELOPMENT_NOTICE];
  if (jpegImages.length > 0) {
    const photos = jpegImages.length === 1 ? '1 photo' : `${jpegImages.length} photos`;
    blocks.push(`I received ${photos}, but the development assistant cannot look at images.`);
  }
  return blocks.filter(Boolean).join('\n\n');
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
    .slice(0, MAX_KEY_POINT_COUNT);
  if (!firstKeyPoint) return undefined;
  const { text, issuedBy, marker } = firstKeyPoint;
  return {
    conclusion: `**${text.replace(/ \(Class [^)]*\)$/, '')}** (${issuedBy}) ${marker}`,
    bullets: otherKeyPoints.map((keyPoint) => `${keyPoint.text} ${keyPoint.marker}`),
    uncertainty: 'The library’s summary is partial, so the original may say more.',
  };
}

function quoteTeamItem({ title, passage, marker }: PromptSource, termNames: Set<string>): string {
  return `Your team’s **${title}** says: “${selectQuotation(passage, termNames)}” ${marker}`;
}

function formatList(items: (string | undefined)[]): string {
  return items.flatMap((item) => (item ? `- ${item}` : [])).join('\n');
}
