import { MAX_ANSWER_LENGTH } from '@primed/domain';
import { describe, expect, it } from 'vitest';
import { JPEG_BYTES, PNG_BYTES } from '../testing/fixtures';
import { MAX_REQUEST_IMAGE_BYTES } from './assistantMessages';
import { askQuestion, buildChatRequest, setUpChatServer } from './testing/setUpChatServer';

const { createAccount, anonymous, clock, url, logLines, handleModelRequest, getModelRequest } =
  await setUpChatServer({ QUESTIONS_PER_MINUTE: '2', QUESTIONS_PER_DAY: '3' });

describe('POST /chat', () => {
  it('streams the tokens, then done with the sources', async () => {
    const { events } = await askQuestion(await createAccount());

    expect(events).toMatchObject([
      { name: 'token', text: 'Over 480 s.' },
      {
        name: 'done',
        finishReason: 'complete',
        sources: [{ citationIndex: 1, id: 'sts-anticoagulation-2018' }],
      },
    ]);
  });

  it('forbids caching of the stream', async () => {
    const { response } = await askQuestion(await createAccount());

    expect(response.headers).toMatchObject({
      'content-type': 'text/event-stream',
      'cache-control': 'no-store',
    });
  });

  it('sends the model the key points and the conversation, without earlier markers', async () => {
    const previousMessages = [
      { role: 'user', text: 'Target ACT on CPB?' },
      { role: 'assistant', text: 'Over 480 s [1].' },
    ];

    await askQuestion(await createAccount(), { text: 'Why?', previousMessages });

    expect(getModelRequest()).toMatchObject({
      path: '/v1/chat/completions',
      headers: { authorization: 'Bearer test-key' },
      body: {
        model: 'test-model',
        messages: [
          { role: 'system', content: expect.stringContaining('over 480 seconds') },
          { role: 'user', content: 'Target ACT on CPB?' },
          { role: 'assistant', content: 'Over 480 s.' },
          { role: 'user', content: 'Why?' },
        ],
      },
    });
  });

  it('returns 401 without a token', async () => {
    expect((await askQuestion(anonymous)).response.statusCode).toBe(401);
  });

  it.each([{ text: ' ' }, { text: 'a'.repeat(4001) }, { source: 'team' }])(
    'returns 400 for invalid body %#',
    async (fields) => {
      expect((await askQuestion(await createAccount(), fields)).response.statusCode).toBe(400);
    },
  );

  it.each([
    ['before the first token', () => {}],
    ['during the answer', (reply) => reply.sendToken('Over')],
  ])('closes the request to the model when the client disconnects %s', async (_name, respond) => {
    const { headers } = await createAccount();
    const controller = new AbortController();
    handleModelRequest.mockImplementation(respond);
    fetch(`${url}/chat`, {
      method: 'POST',
      headers: { ...headers, 'content-type': 'application/json' },
      body: JSON.stringify(buildChatRequest()),
      signal: controller.signal,
    }).catch(() => {});
    await expect.poll(() => handleModelRequest.mock.calls).toHaveLength(1);

    controller.abort();

    await expect.poll(() => handleModelRequest.mock.lastCall[0].response.destroyed).toBe(true);
  });
});

describe('question limits', () => {
  async function askRepeatedly(account, count) {
    const statusCodes = [];
    while (statusCodes.length < count) statusCodes.push((await askQuestion(account)).response.statusCode);
    return statusCodes;
  }

  it('returns 429 above QUESTIONS_PER_MINUTE', async () => {
    expect(await askRepeatedly(await createAccount(), 3)).toEqual([200, 200, 429]);
  });

  it('counts only accepted questions against QUESTIONS_PER_DAY', async () => {
    const account = await createAccount();
    await askRepeatedly(account, 3);
    clock.advanceMinutes(2);

    expect(await askRepeatedly(account, 2)).toEqual([200, 429]);
  });
});

describe('responses of the model', () => {
  async function askWithModel(respond) {
    handleModelRequest.mockImplementation(respond);
    return askQuestion(await createAccount());
  }

  function askWithTokens(tokens, endReply = (reply) => reply.sendFinish()) {
    return askWithModel((reply) => {
      tokens.forEach(reply.sendToken);
      endReply(reply);
    });
  }

  it.each([
    [429, 429, 'rate_limited'],
    [401, 502, 'assistant_unavailable'],
    [500, 502, 'assistant_unavailable'],
  ])('converts status %i to %i %s', async (modelStatus, expectedStatus, expectedCode) => {
    const { response } = await askWithModel((reply) => reply.sendHttpError(modelStatus));

    expect([response.statusCode, response.json().code]).toEqual([expectedStatus, expectedCode]);
  });

  it('sends a source only with the token that completes its first marker', async () => {
    const { events } = await askWithTokens(['Over 480 s [', '1].', ' Repeat it [1].']);

    expect(events.slice(0, 3).map((event) => event.sources?.length)).toEqual([undefined, 1, undefined]);
  });

  it('returns 502 for an answer without text', async () => {
    expect((await askWithTokens([])).response.statusCode).toBe(502);
  });

  it.each([
    ['an error chunk', (reply) => reply.sendChunk({ error: { message: 'Overloaded' } })],
    ['a malformed chunk', (reply) => reply.response.write('data: {\n\n')],
    ['an early end', (reply) => reply.response.end()],
    ['a dropped connection', (reply) => reply.response.socket.end()],
  ])('ends with an error event after %s', async (_name, endReply) => {
    const { events } = await askWithTokens(['Over'], endReply);

    expect(events).toEqual([
      { name: 'token', text: 'Over' },
      { name: 'error', code: 'assistant_unavailable' },
    ]);
  });

  it.each(['length', 'content_filter'])('reports finish_reason %s as truncated', async (finishReason) => {
    const { lastEvent } = await askWithTokens(['Over'], (reply) => reply.sendFinish(finishReason));

    expect(lastEvent.finishReason).toBe('truncated');
  });

  it('truncates an unfinished answer at MAX_ANSWER_LENGTH', async () => {
    const { answer, lastEvent } = await askWithTokens(Array(5).fill('a'.repeat(9000)), () => {});

    expect([answer.length, lastEvent.finishReason]).toEqual([MAX_ANSWER_LENGTH, 'truncated']);
  });

  it('removes NUL and lone surrogates, but keeps a pair that spans two tokens', async () => {
    expect((await askWithTokens(['a\0\udc00', 'b\ud83d', '\ude00'])).answer).toBe('ab😀');
  });

  it('logs neither the question nor the error message of the model', async () => {
    await askWithTokens(['Over'], (reply) => reply.sendChunk({ error: { message: 'Rejected test-key' } }));

    expect(logLines.join('')).toContain('The model request failed');
    expect(logLines.join('')).not.toMatch(/Target ACT|test-key/);
  });
});

describe('images', () => {
  const LARGE_JPEG_BYTES = Buffer.concat([JPEG_BYTES, Buffer.alloc(MAX_REQUEST_IMAGE_BYTES / 2)]);
  const IMAGE_PART = {
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${JPEG_BYTES.toString('base64')}` },
  };

  const uploadImage = async (account, content = JPEG_BYTES) => (await account.uploadFile(content)).json().url;
  const buildHistory = (imageUrl) => [{ role: 'user', text: 'Which cannula?', imageUrls: [imageUrl] }];

  it("sends the bytes of the question's image", async () => {
    const account = await createAccount();

    await askQuestion(account, { imageUrls: [await uploadImage(account)] });

    expect(getModelRequest().body.messages[1].content).toContainEqual(IMAGE_PART);
  });

  it('sends an earlier image with a follow-up', async () => {
    const account = await createAccount();

    await askQuestion(account, { previousMessages: buildHistory(await uploadImage(account)) });

    expect(getModelRequest().body.messages[1].content).toContainEqual(IMAGE_PART);
  });

  it("omits another user's image from the earlier messages", async () => {
    const previousMessages = buildHistory(await uploadImage(await createAccount()));

    await askQuestion(await createAccount(), { previousMessages });

    expect(getModelRequest().body.messages[1].content).toBe('Which cannula?');
  });

  it('omits an earlier image that exceeds MAX_REQUEST_IMAGE_BYTES in total', async () => {
    const account = await createAccount();
    const previousMessages = buildHistory(await uploadImage(account, LARGE_JPEG_BYTES));

    await askQuestion(account, {
      previousMessages,
      imageUrls: [await uploadImage(account, LARGE_JPEG_BYTES)],
    });

    expect(getModelRequest().body.messages[1].content).toBe('Which cannula?');
  });

  it("returns 404 for another user's image", async () => {
    const imageUrls = [await uploadImage(await createAccount())];

    expect((await askQuestion(await createAccount(), { imageUrls })).response.statusCode).toBe(404);
  });

  it.each([
    [415, 'a PNG', [PNG_BYTES]],
    [413, 'oversized images', [LARGE_JPEG_BYTES, LARGE_JPEG_BYTES]],
  ])('returns %i for %s', async (expectedStatus, _name, files) => {
    const account = await createAccount();
    const imageUrls = await Promise.all(files.map((content) => uploadImage(account, content)));

    expect((await askQuestion(account, { imageUrls })).response.statusCode).toBe(expectedStatus);
  });
});
