import {
  ANSWER_IDLE_TIMEOUT_MS,
  listCitedSources,
  MAX_ANSWER_LENGTH,
  removeUnstorableCharacters,
  truncateText,
  type AnswerSource,
  type DoneEvent,
  type TokenEvent,
} from '@primed/domain';
import { ApiError } from '../errors';
import { AssistantRateLimitError, type AssistantClient, type AssistantRequest } from './assistantClient';

const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/**
 * Passes each token of the model's answer to `sendToken`, as text that PostgreSQL can store, up to a total of
 * MAX_ANSWER_LENGTH. Throws an ApiError, with the original error as its `cause`, unless the answer finishes.
 */
export async function relayAnswer(
  assistantClient: AssistantClient,
  request: AssistantRequest,
  sendToken: (text: string) => Promise<void>,
): Promise<DoneEvent['finishReason']> {
  const idleController = new AbortController();
  const idleTimer = setTimeout(() => idleController.abort(), ANSWER_IDLE_TIMEOUT_MS);
  const signal = AbortSignal.any([request.signal, idleController.signal]);
  const sanitizeToken = createTokenSanitizer();
  let answerLength = 0;
  try {
    for await (const event of assistantClient.streamAnswer({ ...request, signal })) {
      if (event.type === 'finish') {
        if (answerLength === 0) throw new Error('The model finished without any text');
        return event.finishReason;
      }
      const token = sanitizeToken(event.text);
      const text = truncateText(token, MAX_ANSWER_LENGTH - answerLength);
      if (text !== '') {
        idleTimer.refresh();
        answerLength += text.length;
        await sendToken(text);
      }
      if (text.length < token.length) return 'truncated';
    }
    throw new Error('The stream ended without a finish event');
  } catch (error) {
    throw Object.assign(toAssistantError(error, idleController.signal.aborted), { cause: error });
  } finally {
    clearTimeout(idleTimer);
  }
}

/** Returns a function that converts each token of one answer to its event, with the `sources` that it first cites. */
export function createTokenEventBuilder(sources: AnswerSource[]): (text: string) => TokenEvent {
  let answerText = '';
  let unsentSources = sources;
  return (text) => {
    answerText += text;
    const newSources = text.includes(']') ? listCitedSources(answerText, unsentSources) : [];
    if (newSources.length === 0) return { text };
    unsentSources = unsentSources.filter((source) => !newSources.includes(source));
    return { text, sources: newSources };
  };
}

/** A surrogate pair can span two tokens, so the sanitizer holds a trailing high surrogate until the next one. */
function createTokenSanitizer(): (token: string) => string {
  let pendingSurrogate = '';
  return (token) => {
    const text = pendingSurrogate + token;
    pendingSurrogate = text.match(TRAILING_HIGH_SURROGATE_PATTERN)?.[0] ?? '';
    return removeUnstorableCharacters(text);
  };
}

function toAssistantError(error: unknown, hasTimedOut: boolean): ApiError {
  if (hasTimedOut)
    return new ApiError(504, 'assistant_timeout', `The model sent no token for ${ANSWER_IDLE_TIMEOUT_MS} ms`);
  if (error instanceof AssistantRateLimitError)
    return new ApiError(429, 'rate_limited', "The model's rate limit was exceeded");
  return new ApiError(502, 'assistant_unavailable', 'The model did not complete the answer');
}
