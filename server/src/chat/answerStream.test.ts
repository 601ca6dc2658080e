import { startLoopbackModel } from '@primed/dev/loopbackModel';
import { ANSWER_IDLE_TIMEOUT_MS } from '@primed/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { relayAnswer } from './answerStream';
import { createOpenAiCompatibleClient } from './openAiCompatibleClient';

/** Relays from a loopback model that sends the token "first", and calls `handleToken` for each relayed token. */
async function relayWithFakeTimers(handleToken) {
  let modelReply;
  const model = await startLoopbackModel((reply) => {
    modelReply = reply;
    reply.sendToken('first');
  });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(async () => {
    vi.useRealTimers();
    await model.close();
  });
  const client = createOpenAiCompatibleClient({ baseUrl: model.baseUrl, model: 'model', apiKey: 'key' });
  const request = { systemPrompt: '', messages: [], signal: new AbortController().signal };
  return relayAnswer(client, request, async (text) => handleToken(text, modelReply));
}

describe('relayAnswer', () => {
  it('throws assistant_timeout when the model stalls', async () => {
    const result = relayWithFakeTimers(() => vi.advanceTimersByTime(ANSWER_IDLE_TIMEOUT_MS));

    await expect(result).rejects.toMatchObject({ code: 'assistant_timeout' });
  });

  it('restarts the idle timeout at each token', async () => {
    const finishReason = await relayWithFakeTimers((text, reply) => {
      vi.advanceTimersByTime(ANSWER_IDLE_TIMEOUT_MS - 1);
      if (text === 'first') reply.sendToken('second');
      else reply.sendFinish();
    });

    expect(finishReason).toBe('complete');
  });
});
