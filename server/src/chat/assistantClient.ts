export interface AssistantMessage {
  role: 'user' | 'assistant';
  text: string;
  jpegImages: Buffer[];
}

export interface AssistantRequest {
  systemPrompt: string;
  messages: AssistantMessage[];
  signal: AbortSignal;
}

export type AssistantEvent =
  { type: 'token'; text: string } | { type: 'finish'; finishReason: 'complete' | 'truncated' };

/** The model's operator refused the request because of its own rate limit. */
export class AssistantRateLimitError extends Error {}

/** The language model, behind an interface of our own. */
export interface AssistantClient {
  /** Ends or throws as soon as `request.signal` aborts. An end without a `finish` event is a failure. */
  streamAnswer(request: AssistantRequest): AsyncIterable<AssistantEvent>;
}
