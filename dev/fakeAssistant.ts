import { setTimeout } from 'node:timers/promises';
import type { AssistantClient } from '@primed/server/chat/assistantClient';
import { composeAnswer } from './fakeAnswers/composeAnswer';

/** Creates a stand-in for the model that streams a canned answer word by word over `durationMs`. */
export function createFakeAssistant({ durationMs = 1000 } = {}): AssistantClient {
  return {
    async *streamAnswer({ systemPrompt, messages, signal }) {
      const tokens = composeAnswer(systemPrompt, messages).split(/(?<=\s)(?=\S)/);
      for (const text of tokens) {
        await setTimeout(durationMs / tokens.length, undefined, { signal });
        yield { type: 'token', text };
      }
      yield { type: 'finish', finishReason: 'complete' };
    },
  };
}
