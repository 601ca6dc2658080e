import { MAX_QUESTION_LENGTH, truncateText, type MessageData } from '@primed/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { insertChat, updateChat } from '../../database/chats';
import { saveDraft, type Draft, type Question, type SourceSelection } from '../../database/drafts';
import type { Transaction } from '../../database/localDatabase';
import { insertTurn, updateMessage, type Message } from '../../database/messages';
import type { FileStore } from '../fileStore';
import { startAnswerRequest, type AnswerContext, type AnswerRequest } from './answerRequest';
import { createDraftStore, type DraftStore } from './draftStore';

interface ChatServiceOptions extends AnswerContext {
  files: FileStore;
  /** Aborts when the account closes. */
  signal: AbortSignal;
  initialDraft: Draft;
  createId(): string;
}

/** Asks questions for one account. A chat has at most one answer in progress, which continues on any screen. */
export interface ChatService {
  draft: DraftStore;
  /** The latest state of each answer requested since launch, by message id. It supersedes an incomplete row. */
  answers: StoreApi<Record<string, MessageData>>;
  /** Moves the draft into the open chat and starts its answer. If it throws or `signal` aborts, the draft stays. */
  sendDraft(source: SourceSelection, signal?: AbortSignal): Promise<void>;
  /** Like `sendDraft`, but asks `text` and leaves what the user has typed in the draft. */
  sendText(text: string, source: SourceSelection): Promise<void>;
  retryAnswer(answer: Message, source: SourceSelection): Promise<void>;
  stopAnswer(chatId: string): void;
  handleBackground(): void;
  handleForeground(): void;
}

export function createChatService(options: ChatServiceOptions): ChatService {
  const { database, files, createId } = options;
  const draft = createDraftStore(database, options.initialDraft);
  const answers: ChatService['answers'] = createStore(() => ({}));
  const requestsByChatId = new Map<string, AnswerRequest>();
  let isWritingAnswer = false;

  /** Commits `writeAnswer` and requests the answer that it returns. Returns null if `chatId` is busy, as on a double tap. */
  async function startAnswer(
    chatId: string | null,
    source: SourceSelection,
    writeAnswer: (transaction: Transaction) => Promise<Message | null>,
  ): Promise<Message | null> {
    if (isWritingAnswer || (chatId && requestsByChatId.has(chatId))) return null;
    isWritingAnswer = true;
    const answer = await database.runTransaction(writeAnswer).finally(() => (isWritingAnswer = false));
    if (!answer) return null;
    const request = startAnswerRequest(options, answer, source, (data) =>
      answers.setState({ [answer.id]: data }),
    );
    requestsByChatId.set(answer.data.chatId, request);
    void request.completion.then(() => requestsByChatId.delete(answer.data.chatId));
    return answer;
  }

  async function sendQuestion(
    targetChatId: string | null,
    question: Question,
    source: SourceSelection,
    draftChanges: Partial<Draft> = {},
  ): Promise<void> {
    function getNextDraft(chatId: string): Draft {
      const currentDraft = draft.getState();
      const isTargetStillOpen = currentDraft.chatId === targetChatId;
      return {
        ...currentDraft,
        ...draftChanges,
        ...(isTargetStillOpen && { chatId, anchorMessageId: null }),
      };
    }

    const answer = await startAnswer(targetChatId, source, async (transaction) => {
      // A deleted chat is never recreated: the question starts a new one.
      const chatId =
        targetChatId && (await updateChat(transaction, targetChatId)) ? targetChatId : createId();
      if (chatId !== targetChatId) await insertChat(transaction, chatId, question.text, source);
      await saveDraft(transaction, getNextDraft(chatId));
      return insertTurn(transaction, { chatId, questionId: createId(), answerId: createId() }, question);
    });
    if (answer) draft.setState(getNextDraft(answer.data.chatId));
  }

  options.signal.addEventListener('abort', () => requestsByChatId.forEach((request) => request.interrupt()));

  return {
    draft,
    answers,

    async sendDraft(source, signal) {
      const { chatId, text, imageUrls } = draft.getState();
      const question = { text: truncateText(text, MAX_QUESTION_LENGTH).trim(), imageUrls };
      if (!question.text) return;
      for (const url of imageUrls) {
        await files.uploadFile(url);
        if (signal?.aborted) return;
      }
      await sendQuestion(chatId, question, source, { text: '', imageUrls: [] });
    },

    sendText: (text, source) => sendQuestion(draft.getState().chatId, { text, imageUrls: [] }, source),

    async retryAnswer({ id, data: { chatId } }, source) {
      await startAnswer(chatId, source, async (transaction) => {
        await updateChat(transaction, chatId);
        return updateMessage(transaction, id, { status: 'sending', finishReason: null, failureCode: null });
      });
    },

    stopAnswer: (chatId) => requestsByChatId.get(chatId)?.stop(),
    handleBackground: () => requestsByChatId.forEach((request) => request.savePartialText()),
    handleForeground: () => requestsByChatId.forEach((request) => request.checkConnection()),
  };
}
