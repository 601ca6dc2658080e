import { randomUUID } from 'node:crypto';
import { isRecordComplete } from '@primed/domain';
import { JPEG_BYTES } from '@primed/server/testing/fixtures';
import { expect, onTestFinished, vi } from 'vitest';
import { EMPTY_DRAFT, GENERAL_SOURCE } from '../../../database/drafts';
import { listMessages } from '../../../database/messages';
import { openTestDevice } from '../../../testing/testDevice';
import { createChatService } from '../chatService';

export const QUESTION = 'Target ACT on CPB?';

/** Opens a device with a ChatService, signed in to a new account on a server from `setUpChatServer`. */
export async function openChatDevice(server, overrides = {}) {
  const device = await openTestDevice(server.url, await server.createAccount());
  const onTeamNotFound = vi.fn();
  const accountController = new AbortController();
  const service = createChatService({
    ...device,
    fetch,
    onTeamNotFound,
    signal: accountController.signal,
    initialDraft: EMPTY_DRAFT,
    createId: randomUUID,
    ...overrides,
  });
  onTestFinished(() => {
    accountController.abort();
    return device.close();
  });

  const getLatestAnswer = () => Object.values(service.answers.getState()).at(-1);

  async function askQuestion(text = QUESTION, source = GENERAL_SOURCE) {
    service.draft.setState({ text });
    await service.sendDraft(source);
    return server.waitForModelCall();
  }

  /** Waits until the latest answer is done or failed, and returns its stored message. */
  async function waitForAnswer() {
    await expect.poll(() => isRecordComplete(getLatestAnswer()), { interval: 5 }).toBe(true);
    return (await listMessages(device.database, getLatestAnswer().chatId)).at(-1);
  }

  return {
    ...device,
    service,
    onTeamNotFound,
    getLatestAnswer,
    askQuestion,
    waitForAnswer,

    /** Asks a question and waits until the device shows `text` as the start of its answer. */
    async streamPartialAnswer(text) {
      const modelCall = await askQuestion();
      modelCall.sendToken(text);
      await expect.poll(getLatestAnswer, { interval: 5 }).toMatchObject({ status: 'streaming', text });
      return { modelCall, chatId: getLatestAnswer().chatId };
    },

    completeAnswer(modelCall, text, finishReason?) {
      modelCall.sendToken(text);
      modelCall.sendFinish(finishReason);
      return waitForAnswer();
    },

    async addPhoto() {
      const id = randomUUID();
      return (await device.files.addFile(id, await device.storage.writeCacheFile(id, JPEG_BYTES))).url;
    },
  };
}
