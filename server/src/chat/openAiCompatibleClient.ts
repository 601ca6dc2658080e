import OpenAI from 'openai';
import { AssistantRateLimitError, type AssistantClient, type AssistantMessage } from './assistantClient';

export interface OpenAiCompatibleOptions {
  baseUrl: string;
  model: string;
  apiKey: string;
}

/** Creates a client for any server that implements the streaming Chat Completions API. */
export function createOpenAiCompatibleClient({
  baseUrl,
  model,
  apiKey,
}: OpenAiCompatibleOptions): AssistantClient {
  // A retry would delay the "Busy" notice, and the SDK's log would quote malformed chunks of an answer.
  const openAi = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, logLevel: 'off' });

  return {
    async *streamAnswer({ systemPrompt, messages, signal }) {
      const chunks = await openAi.chat.completions
        .create(
          {
            model,
            stream: true,
            messages: [{ role: 'system', content: systemPrompt }, ...messages.map(toVendorMessage)],
          },
          { signal },
        )
        .catch((error: unknown) => {
          throw error instanceof OpenAI.RateLimitError
            ? new AssistantRateLimitError('The model returned 429')
            : error;
        });

      let vendorFinishReason: string | undefined;
      for await (const chunk of chunks) {
        // Some servers send usage and content-filter chunks without `choices` or `delta`.
        const choice = chunk.choices?.[0];
        if (choice?.delta?.content) yield { type: 'token', text: choice.delta.content };
        if (choice?.finish_reason) vendorFinishReason = choice.finish_reason;
      }
      if (vendorFinishReason) {
        yield { type: 'finish', finishReason: vendorFinishReason === 'stop' ? 'complete' : 'truncated' };
      }
    },
  };
}

function toVendorMessage({ role, text, jpegImages }: AssistantMessage): OpenAI.ChatCompletionMessageParam {
  if (role === 'assistant' || jpegImages.length === 0) return { role, content: text };
  const imageParts = jpegImages.map((image) => ({
    type: 'image_url' as const,
    image_url: { url: `data:image/jpeg;base64,${image.toString('base64')}` },
  }));
  return { role, content: [{ type: 'text', text }, ...imageParts] };
}
