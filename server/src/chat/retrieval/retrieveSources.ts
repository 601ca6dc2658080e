import { MAX_SOURCE_COUNT, type ChatRequest, type DoneEvent } from '@primed/domain';
import { retrieveGuidelines } from './guidelineRetrieval';
import type { TeamIndex } from './teamIndex';

/** Returns the numbered sources for a question: guidelines, then the items of `teamIndex`. */
export function retrieveSources(
  { text, previousMessages, sharedItemId }: Pick<ChatRequest, 'text' | 'previousMessages' | 'sharedItemId'>,
  teamIndex?: TeamIndex,
): Pick<DoneEvent, 'sources' | 'furtherReadingIds'> {
  const previousQuestions = previousMessages.filter((message) => message.role === 'user');
  const questions = [...previousQuestions.map((message) => message.text), text];
  const { sources: guidelineSources, furtherReadingIds } = retrieveGuidelines(questions);
  const teamSources = teamIndex?.searchItems(questions, sharedItemId) ?? [];
  return {
    sources: [...guidelineSources, ...teamSources].slice(0, MAX_SOURCE_COUNT).map((source, index) => ({
      citationIndex: index + 1,
      ...source,
    })),
    furtherReadingIds,
  };
}
