import type { AssistantClient } from '@primed/server/chat/assistantClient';
import { createOpenAiCompatibleClient } from '@primed/server/chat/openAiCompatibleClient';
import { StartupError } from '@primed/server/errors';
import { createFakeAssistant } from './fakeAssistant';

/** Returns the real client if ASSISTANT_BASE_URL is set, and the fake assistant otherwise. */
export function selectAssistantClient(environment: NodeJS.ProcessEnv): AssistantClient {
  const { ASSISTANT_BASE_URL: baseUrl, ASSISTANT_MODEL: model, ASSISTANT_API_KEY: apiKey } = environment;
  if (!baseUrl) return createFakeAssistant();
  if (!model || !apiKey)
    throw new StartupError('ASSISTANT_BASE_URL requires ASSISTANT_MODEL and ASSISTANT_API_KEY');
  return createOpenAiCompatibleClient({ baseUrl, model, apiKey });
}
