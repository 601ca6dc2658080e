import { randomUUID } from 'node:crypto';
import { startLoopbackModel } from '@primed/dev/loopbackModel';
import { afterAll, beforeEach, vi } from 'vitest';
import { setUpTestServer } from '../../testing/setUpTestServer';
import { createOpenAiCompatibleClient } from '../openAiCompatibleClient';

export function buildChatRequest(fields = {}) {
  return { chatId: randomUUID(), text: 'Target ACT on CPB?', source: 'general', ...fields };
}

/** Calls POST /chat as `account`, and returns the response with its parsed events. */
export async function askQuestion(account, fields?) {
  const response = await account.sendRequest('POST', '/chat', buildChatRequest(fields));
  const events = [...response.body.matchAll(/^event: (\w+)\ndata: (.*)$/gm)].map(([, name, data]) => ({
    name,
    ...JSON.parse(data),
  }));
  return {
    response,
    events,
    lastEvent: events.at(-1),
    answer: events.map((event) => event.text ?? '').join(''),
  };
}

/** Starts the server with the real AssistantClient, and a loopback model that `handleModelRequest` controls. */
export async function setUpChatServer(environment = {}) {
  const handleModelRequest = vi.fn((reply, _request) => {
    reply.sendToken('Over 480 s.');
    reply.sendFinish();
  });
  const model = await startLoopbackModel(handleModelRequest);
  beforeEach(() => void handleModelRequest.mockReset());
  afterAll(() => model.close());

  const assistantClient = createOpenAiCompatibleClient({
    baseUrl: model.baseUrl,
    model: 'test-model',
    apiKey: 'test-key',
  });
  return {
    ...(await setUpTestServer({ assistantClient, environment })),
    handleModelRequest,
    getModelRequest: () => handleModelRequest.mock.lastCall[1],
  };
}
