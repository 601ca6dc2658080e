import { randomUUID } from 'node:crypto';
import { retrieveGuidelines } from '@primed/server/chat/retrieval/guidelineRetrieval';
import { retrieveSources } from '@primed/server/chat/retrieval/retrieveSources';
import { createTeamIndex, type TeamIndex, type TeamItem } from '@primed/server/chat/retrieval/teamIndex';
import protocols from './protocols.json';

interface LabeledQuestion {
  question: string;
  expectedId: string;
}

export interface RankedQuestion {
  question: string;
  /** The 1-based rank of the expected item, or null if it was not retrieved. */
  rank: number | null;
}

export async function buildProtocolIndex(
  items: Pick<TeamItem, 'id' | 'title' | 'body'>[] = protocols,
): Promise<TeamIndex> {
  const index = createTeamIndex(randomUUID());
  for (const item of items) await index.setItem({ ...item, version: 1, pages: null });
  return index;
}

export function rankQuestions(index: TeamIndex, questions: LabeledQuestion[]): RankedQuestion[] {
  return questions.map(({ question, expectedId }) => {
    const sourceIndex = index.searchItems([question]).findIndex((source) => source.id === expectedId);
    return { question, rank: sourceIndex === -1 ? null : sourceIndex + 1 };
  });
}

/** Counts the questions for which the model gets the key point that contains `expectedText`. */
export function countRetrievedKeyPoints(questions: { question: string; expectedText: string }[]): number {
  return questions.filter(({ question, expectedText }) =>
    retrieveGuidelines([question]).sources.some((source) => source.passage.includes(expectedText)),
  ).length;
}

export function listQuestionsWithSources(questions: string[], index?: TeamIndex): string[] {
  return questions.filter(
    (text) => retrieveSources({ text, previousMessages: [] }, index).sources.length > 0,
  );
}
