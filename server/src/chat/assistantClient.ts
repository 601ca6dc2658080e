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

/** The language model, behind an interface of our own. */
export interface AssistantClient {
  streamAnswer(request: AssistantRequest): AsyncIterable<AssistantEvent>;
}
