import { randomUUID } from 'node:crypto';
import { ANSWER_IDLE_TIMEOUT_MS } from '@primed/domain';
import { AssistantRateLimitError } from '@primed/server/chat/assistantClient';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../apiClient';
import { streamAnswer } from './streamAnswer';
import { setUpChatServer } from './testing/setUpChatServer';

const server = await setUpChatServer();
const { token } = await server.createAccount();
const REQUEST = { chatId: randomUUID(), text: 'Target ACT on CPB?', source: 'general' };

/** `outcome` resolves with the done event or with the error. */
function startStream({ sessionToken = token, ...transport } = {}) {
  const tokens = [];
  const onUnauthorized = vi.fn();
  const abortController = new AbortController();
  const api = createApiClient({ baseUrl: server.url, token: sessionToken, onUnauthorized });
  const outcome = streamAnswer({ api, fetch, ...transport }, REQUEST, {
    signal: abortController.signal,
    onToken: ({ text }) => tokens.push(text),
  }).catch((error) => error);
  return { tokens, outcome, onUnauthorized, abortController };
}

async function startStreamWithToken() {
  const stream = startStream();
  const modelCall = await server.waitForModelCall();
  modelCall.sendToken('Keep ');
  await expect.poll(() => stream.tokens).toEqual(['Keep ']);
  return { ...stream, modelCall };
}

describe('streamAnswer with the real server', () => {
  it('delivers each token and resolves with the sources', async () => {
    const { modelCall, tokens, outcome } = await startStreamWithToken();

    modelCall.sendToken('480 s');
    modelCall.sendFinish();

    expect((await outcome).sources[0]).toMatchObject({ kind: 'guideline', citationIndex: 1 });
    expect(tokens).toEqual(['Keep ', '480 s']);
  });

  it('fails when the connection drops', async () => {
    const { outcome } = await startStreamWithToken();

    server.dropConnections();

    expect(await outcome).toMatchObject({ code: 'network_failed' });
  });

  it('fails with the code of an error event', async () => {
    const { modelCall, outcome } = await startStreamWithToken();

    modelCall.throwError();

    expect(await outcome).toMatchObject({ code: 'assistant_unavailable' });
  });

  it.each([
    [502, new Error('Overloaded'), 'assistant_unavailable'],
    [429, new AssistantRateLimitError(), 'rate_limited'],
  ])('fails on HTTP %i', async (_status, modelError, expectedCode) => {
    const { outcome } = startStream();

    (await server.waitForModelCall()).throwError(modelError);

    expect(await outcome).toMatchObject({ code: expectedCode });
  });

  it('reports an expired session on HTTP 401', async () => {
    const { outcome, onUnauthorized } = startStream({ sessionToken: 'expired' });

    expect(await outcome).toMatchObject({ code: 'unauthorized' });
    expect(onUnauthorized).toHaveBeenCalledOnce();
  });

  it('times out and ends the model request when the model stalls', async () => {
    const { outcome } = startStream({ idleTimeoutMs: 1500 });
    const modelCall = await server.waitForModelCall();

    expect(await outcome).toMatchObject({ code: 'assistant_timeout' });
    await expect.poll(() => modelCall.signal.aborted).toBe(true);
  });

  it('ends the model request when the signal aborts', async () => {
    const { modelCall, abortController } = await startStreamWithToken();

    abortController.abort();

    await expect.poll(() => modelCall.signal.aborted).toBe(true);
  });
});

describe('streamAnswer with a faulty network', () => {
  const TOKEN_EVENT = 'event: token\ndata: {"text":"SvO₂"}\n\n';
  const DONE_EVENT = 'event: done\ndata: {"finishReason":"complete","sources":[]}\n\n';

  /** The body ignores the abort signal, as a dropped stream can on iOS. */
  function startControlledStream() {
    let body;
    const stream = new ReadableStream({ start: (controller) => void (body = controller) });
    const headers = { 'Content-Type': 'text/event-stream' };
    return { body, ...startStream({ fetch: async () => new Response(stream, { headers }) }) };
  }

  afterEach(() => void vi.useRealTimers());

  it.each([200, 401])(
    'keeps the session when a captive portal returns HTML with status %i',
    async (status) => {
      const response = new Response('<html>Accept the terms</html>', {
        status,
        headers: { 'Content-Type': 'text/html' },
      });

      const { outcome, onUnauthorized } = startStream({ fetch: async () => response });

      expect(await outcome).toMatchObject({ code: 'invalid_response' });
      expect(onUnauthorized).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['ends without a done event', TOKEN_EVENT, 'network_failed'],
    ['has a malformed event', 'event: token\ndata: {\n\n', 'invalid_response'],
  ])('fails when the body %s', async (_description, content, expectedCode) => {
    const { body, outcome } = startControlledStream();

    body.enqueue(Buffer.from(content));
    body.close();

    expect(await outcome).toMatchObject({ code: expectedCode });
  });

  it('decodes a character that is split across chunks', async () => {
    const { body, outcome, tokens } = startControlledStream();

    for (const byte of Buffer.from(TOKEN_EVENT + DONE_EVENT)) body.enqueue(Uint8Array.of(byte));
    await outcome;

    expect(tokens).toEqual(['SvO₂']);
  });

  it.each([
    ['restarts the idle timeout on a token', TOKEN_EVENT, { finishReason: 'complete' }],
    ['times out despite a heartbeat', ': heartbeat\n\n', { code: 'assistant_timeout' }],
  ])('%s', async (_title, content, expectedOutcome) => {
    vi.useFakeTimers();
    const { body, outcome } = startControlledStream();

    await vi.advanceTimersByTimeAsync(ANSWER_IDLE_TIMEOUT_MS - 1);
    body.enqueue(Buffer.from(content));
    await vi.advanceTimersByTimeAsync(ANSWER_IDLE_TIMEOUT_MS - 1);
    body.enqueue(Buffer.from(DONE_EVENT));

    expect(await outcome).toMatchObject(expectedOutcome);
  });
});
