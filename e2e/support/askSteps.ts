import { randomUUID } from 'node:crypto';
import { startLoopbackModel } from '@primed/dev/loopbackModel';
import { test as baseTest, expect } from './fixtures';
import { chooseFromSheet, openTab, tapButton } from './gestures';

export const FOOTER = 'Educational reference — verify against your protocols.';

export const test = baseTest.extend({
  /** Connects the server to a model that the test controls. Each call resolves with the reply to the next request. */
  async waitForModelRequest({ backend }, provide) {
    const replies = [];
    const model = await startLoopbackModel((reply) => replies.push(reply));
    await connectModel(backend, model);
    await provide(async () => {
      await expect.poll(() => replies.length).toBeGreaterThan(0);
      return replies.shift();
    });
    await model.close();
    await backend.restartServer();
  },
});

export function connectModel(backend, model) {
  return backend.restartServer({
    ASSISTANT_BASE_URL: model.baseUrl,
    ASSISTANT_MODEL: 'loopback',
    ASSISTANT_API_KEY: 'unused',
  });
}

export function getQuestionField(page) {
  return page.getByRole('textbox', { name: 'Question' });
}

export async function sendQuestion(page, text) {
  await getQuestionField(page).click();
  await getQuestionField(page).fill(text);
  await tapButton(page, 'Send');
}

export async function attachPhotos(page, photoCount) {
  const buffer = await page.screenshot({ type: 'jpeg' });
  await tapButton(page, 'Attach photos');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    chooseFromSheet(page, 'Choose from library'),
  ]);
  await fileChooser.setFiles(
    Array.from({ length: photoCount }, (_, index) => ({
      name: `${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer,
    })),
  );
}

/** Stores a chat on the server. `texts` alternate between question and answer. */
export function pushChat(account, texts, chatFields = {}) {
  const chatId = randomUUID();
  const startTime = Date.now() - texts.length;
  const getTimestamp = (index) => new Date(startTime + index).toISOString();
  return account.pushRecords([
    {
      type: 'chat',
      id: chatId,
      data: { title: texts[0], source: 'general', createdAt: getTimestamp(0), ...chatFields },
    },
    ...texts.map((text, index) => ({
      type: 'message',
      data: {
        chatId,
        text,
        role: index % 2 === 0 ? 'user' : 'assistant',
        status: 'done',
        createdAt: getTimestamp(index),
      },
    })),
  ]);
}

export function buildTurnTexts(turnCount) {
  return Array.from({ length: turnCount }, (_, index) => [
    `Question ${index + 1}?`,
    `**Answer ${index + 1}.**\n\n${'- A point that takes about one line.\n'.repeat(2 + (index % 7))}`,
  ]).flat();
}

export async function openChatFromHistory(page, title) {
  await tapButton(page, 'History');
  await page.getByRole('button', { name: title }).click();
}

/** Waits in the Team tab until the team has synced, then selects it as the source. */
export async function selectTeamSource(page, teamName) {
  await openTab(page, 'Team');
  await page.getByRole('button', { name: teamName }).waitFor();
  await openTab(page, 'Ask');
  await tapButton(page, 'Answer from: General');
  await chooseFromSheet(page, `General + ${teamName}`);
}
