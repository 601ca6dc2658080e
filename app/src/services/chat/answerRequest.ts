import {
  listCitedSources,
  MAX_ANSWER_LENGTH,
  truncateText,
  type AnswerSource,
  type DoneEvent,
  type MessageData,
  type TokenEvent,
} from '@primed/domain';
import { toSourceFields } from '../../database/chats';
import { GENERAL_SOURCE, type SourceSelection } from '../../database/drafts';
import type { LocalDatabase } from '../../database/localDatabase';
import {
  finishAnswer,
  INTERRUPTED_FAILURE_CODE,
  listMessages,
  savePartialAnswer,
  type Message,
} from '../../database/messages';
import { AppError, getErrorCode } from '../appError';
import { streamAnswer, type ChatTransport } from './streamAnswer';
import { createThrottle } from './throttle';
import { groupIntoTurns, selectPreviousMessages } from './turns';

// Each update parses the answer's Markdown again, so tokens are batched to fewer than 20 updates a second.
const UPDATE_INTERVAL_MS = 60;
const SAVE_INTERVAL_MS = 500;
const RESUME_TIMEOUT_MS = 5000;

const STOPPED: Partial<MessageData> = { status: 'done', finishReason: 'stopped' };
const INTERRUPTED: Partial<MessageData> = { status: 'failed', failureCode: INTERRUPTED_FAILURE_CODE };

export interface AnswerContext extends ChatTransport {
  database: LocalDatabase;
  resumeTimeoutMs?: number;
  /** Called when the server no longer counts the user as a member of the chat's team. */
  onTeamNotFound(): void;
}

export interface AnswerRequest {
  /** Resolves after the final update. It never rejects: a failure is a status of the answer. */
  completion: Promise<void>;
  stop(): void;
  interrupt(): void;
  savePartialText(): Promise<void>;
  /** Interrupts an answer that has begun unless it continues soon. Suspending the app can break its socket silently. */
  checkConnection(): void;
}

/** Streams the content of `answer`, a stored message with status `sending`, and stores the result. */
export function startAnswerRequest(
  context: AnswerContext,
  answer: Message,
  source: SourceSelection,
  onUpdate: (data: MessageData) => void,
): AnswerRequest {
  const { database, resumeTimeoutMs = RESUME_TIMEOUT_MS } = context;
  const abortController = new AbortController();
  const throttles = [
    createThrottle(() => onUpdate(getCurrentData()), UPDATE_INTERVAL_MS),
    createThrottle(savePartialText, SAVE_INTERVAL_MS),
  ];
  const receivedSources: AnswerSource[] = [];
  let receivedText = '';
  let abortResult: Partial<MessageData> | undefined;

  /** The content of an earlier attempt stays until the first token replaces it. */
  function getCurrentData(): MessageData {
    if (!receivedText) return answer.data;
    const text = truncateText(receivedText, MAX_ANSWER_LENGTH);
    const sources = listCitedSources(text, receivedSources);
    return { ...answer.data, status: 'streaming', text, sources, furtherReadingIds: [] };
  }

  function abortRequest(result: Partial<MessageData>): void {
    abortResult ??= result;
    abortController.abort();
  }

  function appendToken({ text, sources = [] }: TokenEvent): void {
    receivedText += text;
    receivedSources.push(...sources);
    throttles.forEach((throttle) => throttle.requestCall());
  }

  async function savePartialText(): Promise<void> {
    if (!receivedText) return;
    try {
      const data = getCurrentData();
      const isSaved = await database.runTransaction((transaction) =>
        savePartialAnswer(transaction, answer.id, data),
      );
      if (!isSaved) abortRequest(STOPPED);
    } catch {
      // The stream continues, and the final write reports a storage failure.
    }
  }

  async function receiveResult(): Promise<Partial<MessageData>> {
    try {
      const doneEvent = await requestAnswer(context, answer, source, abortController.signal, appendToken);
      return { ...doneEvent, status: 'done', sources: listCitedSources(receivedText, doneEvent.sources) };
    } catch (error) {
      return abortResult ?? { status: 'failed', failureCode: getErrorCode(error) };
    } finally {
      throttles.forEach((throttle) => throttle.cancel());
    }
  }

  async function storeResult(result: Partial<MessageData>): Promise<void> {
    const data = { ...getCurrentData(), ...result };
    try {
      await database.runTransaction((transaction) => finishAnswer(transaction, answer.id, data));
      onUpdate(data);
    } catch (error) {
      onUpdate({ ...data, status: 'failed', failureCode: getErrorCode(error) });
    }
  }

  onUpdate(answer.data);
  return {
    completion: receiveResult().then(storeResult),
    stop: () => abortRequest(STOPPED),
    interrupt: () => abortRequest(INTERRUPTED),
    savePartialText,
    checkConnection() {
      const textAtResume = receivedText;
      setTimeout(() => {
        if (textAtResume && receivedText === textAtResume) abortRequest(INTERRUPTED);
      }, resumeTimeoutMs);
    },
  };
}

/** Asks the question that precedes `answer`. If the user has lost the team, asks again with the general source. */
async function requestAnswer(
  context: AnswerContext,
  answer: Message,
  source: SourceSelection,
  signal: AbortSignal,
  onToken: (event: TokenEvent) => void,
): Promise<DoneEvent> {
  const { chatId } = answer.data;
  const turns = groupIntoTurns(await listMessages(context.database, chatId));
  const turnIndex = turns.findIndex((turn) => turn.answer?.id === answer.id);
  const question = turns[turnIndex]?.question?.data;
  if (!question) throw new AppError('not_found', `Answer ${answer.id} has no question`);

  const { text, imageUrls } = question;
  const previousMessages = selectPreviousMessages(turns.slice(0, turnIndex));
  const request = { chatId, text, imageUrls, previousMessages, ...toSourceFields(source) };
  try {
    return await streamAnswer(context, request, { signal, onToken });
  } catch (error) {
    if (!source.teamId || getErrorCode(error) !== 'not_found') throw error;
    context.onTeamNotFound();
    return streamAnswer(context, { ...request, ...toSourceFields(GENERAL_SOURCE) }, { signal, onToken });
  }
}
