import {
  ANSWER_IDLE_TIMEOUT_MS,
  doneEventSchema,
  errorEventSchema,
  tokenEventSchema,
  type ChatRequest,
  type DoneEvent,
  type TokenEvent,
} from '@primed/domain';
import { createParser, type EventSourceMessage } from 'eventsource-parser';
import type { fetch as expoFetch } from 'expo/fetch';
import type { z } from 'zod';
import type { ApiClient } from '../apiClient';
import { AppError } from '../appError';

export interface ChatTransport {
  api: ApiClient;
  fetch: typeof expoFetch;
  idleTimeoutMs?: number;
}

interface StreamOptions {
  signal: AbortSignal;
  onToken(event: TokenEvent): void;
}

/** Calls POST /chat and resolves with its `done` event. Every other end, an abort included, throws an AppError. */
export async function streamAnswer(
  transport: ChatTransport,
  request: ChatRequest,
  { signal, onToken }: StreamOptions,
): Promise<DoneEvent> {
  const { idleTimeoutMs = ANSWER_IDLE_TIMEOUT_MS } = transport;
  const requestController = new AbortController();
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  try {
    // The timeout and the abort reject by themselves, because on iOS a read of a dropped stream can hang.
    return await new Promise<DoneEvent>((resolve, reject) => {
      function restartIdleTimer(): void {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(
          () => reject(new AppError('assistant_timeout', `No token for ${idleTimeoutMs} ms`)),
          idleTimeoutMs,
        );
      }
      function handleToken(event: TokenEvent): void {
        if (requestController.signal.aborted) return;
        restartIdleTimer();
        onToken(event);
      }

      if (signal.aborted) return reject(signal.reason);
      signal.addEventListener('abort', () => reject(signal.reason));
      restartIdleTimer();
      openEventStream(transport, request, requestController.signal)
        .then((body) => readEvents(body, handleToken))
        .then(resolve, reject);
    });
  } catch (cause) {
    throw cause instanceof AppError
      ? cause
      : new AppError('network_failed', 'POST /chat did not complete', { cause });
  } finally {
    clearTimeout(idleTimer);
    requestController.abort();
  }
}

async function openEventStream(
  { api, fetch }: ChatTransport,
  request: ChatRequest,
  signal: AbortSignal,
): Promise<ReadableStream<Uint8Array>> {
  const response = await fetch(`${api.baseUrl}/chat`, {
    method: 'POST',
    headers: {
      ...api.headers,
      'Content-Type': 'application/json',
      Accept: 'text/event-stream',
      // A compressing proxy would hold tokens back until its buffer is full.
      'Accept-Encoding': 'identity',
    },
    body: JSON.stringify(request),
    signal,
  });
  if (!response.ok) throw api.handleErrorResponse(response.status, await response.json().catch(() => null));
  const contentType = response.headers.get('Content-Type');
  if (!response.body || !contentType?.startsWith('text/event-stream'))
    throw new AppError('invalid_response', `POST /chat returned Content-Type ${contentType}`);
  return response.body;
}

async function readEvents(
  body: ReadableStream<Uint8Array>,
  onToken: (event: TokenEvent) => void,
): Promise<DoneEvent> {
  const reader = body.getReader();
  const decoder = new TextDecoder();
  const events: EventSourceMessage[] = [];
  const parser = createParser({ onEvent: (event) => events.push(event) });

  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    parser.feed(decoder.decode(chunk.value, { stream: true }));
    for (const { event, data } of events.splice(0)) {
      if (event === 'token') onToken(parseEventData(tokenEventSchema, data));
      if (event === 'done') return parseEventData(doneEventSchema, data);
      if (event === 'error')
        throw new AppError(parseEventData(errorEventSchema, data).code, 'POST /chat sent an error event');
    }
  }
  // On Android a dropped connection can look like a clean end.
  throw new AppError('network_failed', 'POST /chat ended without a done event');
}

function parseEventData<Data>(schema: z.ZodType<Data>, json: string): Data {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new AppError('invalid_response', 'An event of POST /chat does not match its schema', { cause });
  }
}
