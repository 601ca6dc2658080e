import type { AssistantClient } from '@primed/server/chat/assistantClient';

export function selectAssistantClient(_environment: NodeJS.ProcessEnv): AssistantClient {
  return { async *streamAnswer() {} };
}
