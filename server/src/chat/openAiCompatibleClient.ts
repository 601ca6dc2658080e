import { StringDecoder } from 'node:string_decoder';
import { createParser } from 'eventsource-parser';
import { request } from 'undici';
import { z } from 'zod';
import {
  AssistantRateLimitError,
  type AssistantClient,
  type AssistantEvent,
  type AssistantMessage,
} from './assistantClient';

interface OpenAiCompatibleOptions {
  baseUrl: string;
  model: string;
  apiKey: string;
}

// Some servers send usage and content-filter chunks without `choices` or `delta`.
const chunkSchema = z.object({
  choices: z
    .array(
      z.object({
        delta: z.object({ content: z.string().nullish() }).nullish(),
        finish_reason: z.string().nullish(),
      }),
    )
    .nullish(),
  error: z.unknown().optional(),
});

const END_OF_STREAM = '[DONE]';

/**
 * Creates a client for any server that implements the streaming Chat Completions API. It does not use the
 * `openai` package or `fetch`, whose web streams take too much memory at a thousand open answers.
 */
export function createOpenAiCompatibleClient({
  baseUrl,
  model,
  apiKey,
}: OpenAiCompatibleOptions): AssistantClient {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/?$/, '/chat/completions');

  return {
    async *streamAnswer({ systemPrompt, messages, signal }) {
      const vendorMessages = [{ role: 'system', content: systemPrompt }, ...messages.map(toVendorMessage)];
      const { statusCode, body } = await request(url, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${apiKey}`,
          'content-type': 'application/json',
          'user-agent': 'Primed',
        },
        body: JSON.stringify({ model, stream: true, messages: vendorMessages }),
        signal,
      });
      if (statusCode !== 200) {
        await body.dump();
        const error =
          statusCode === 429 ? new AssistantRateLimitError() : new Error('The model refused the request');
        // The log shows the code of an error, not its message.
        throw Object.assign(error, { code: `HTTP_${statusCode}` });
      }
      yield* parseEvents(body);
    },
  };
}

async function* parseEvents(body: AsyncIterable<Uint8Array>): AsyncGenerator<AssistantEvent> {
  const decoder = new StringDecoder();
  const payloads: string[] = [];
  const parser = createParser({ onEvent: ({ data }) => payloads.push(data) });
  let vendorFinishReason: string | undefined;

  // Reading to the end of the body, past the finish reason, keeps the connection reusable.
  for await (const bytes of body) {
    parser.feed(decoder.write(bytes));
    for (const payload of payloads.splice(0)) {
      if (payload === END_OF_STREAM || payload === '') continue;
      const { choices, error } = chunkSchema.parse(JSON.parse(payload));
      if (error) throw new Error('The model sent an error chunk');
      const choice = choices?.[0];
      if (choice?.delta?.content) yield { type: 'token', text: choice.delta.content };
      if (choice?.finish_reason) vendorFinishReason = choice.finish_reason;
    }
  }
  if (vendorFinishReason) {
    yield { type: 'finish', finishReason: vendorFinishReason === 'stop' ? 'complete' : 'truncated' };
  }
}

function toVendorMessage({ role, text, jpegImages }: AssistantMessage): object {
  if (jpegImages.length === 0) return { role, content: text };
  const imageParts = jpegImages.map((image) => ({
    type: 'image_url',
    image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` },
  }));
  return { role, content: [{ type: 'text', text }, ...imageParts] };
}
