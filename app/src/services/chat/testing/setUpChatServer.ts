import { PassThrough } from 'node:stream';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { afterEach, vi } from 'vitest';

/** Starts the real server with a model whose events the test sends one at a time. */
export async function setUpChatServer() {
  const modelCalls = [];
  const assistantClient = {
    streamAnswer(request) {
      const events = new PassThrough({ objectMode: true, signal: request.signal }).on('error', () => {});
      modelCalls.push({
        ...request,
        sendToken: (text) => events.write({ type: 'token', text }),
        sendFinish: (finishReason = 'complete') => events.end({ type: 'finish', finishReason }),
        throwError: (error = new Error('The model failed')) => events.destroy(error),
      });
      return events;
    },
  };
  afterEach(() => void modelCalls.splice(0));
  const testServer = await setUpTestServer({ assistantClient });
  return {
    ...testServer,
    waitForModelCall: () => vi.waitUntil(() => modelCalls.shift(), { timeout: 15_000, interval: 5 }),
    dropConnections: () => testServer.server.server.closeAllConnections(),
  };
}
