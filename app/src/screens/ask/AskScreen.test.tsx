import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { fetch } from 'expo/fetch';
import { insertChat } from '../../database/chats';
import { EMPTY_DRAFT, GENERAL_SOURCE, saveDraft } from '../../database/drafts';
import { finishAnswer, insertTurn } from '../../database/messages';
import { findRecord } from '../../database/records';
import { saveTeam } from '../../database/teams';
import { ChatProvider } from '../../store/ChatProvider';
import { openTestPhone } from '../../testing/testPhone';
import { HistoryScreen } from '../history/HistoryScreen';
import { AskScreen } from './AskScreen';

jest.mock('expo/fetch', () => ({
  fetch: jest.fn(async () => ({ ok: false, status: 429, json: async () => null })),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const QUESTION = 'Target ACT on CPB?';
const FOOTER = 'Educational reference — verify against your protocols.';
const BUSY_MESSAGE = 'Busy, try again shortly.';

afterEach(() => jest.clearAllMocks());

/** Renders `Screen` on a phone whose open chat has one turn. Every chat request is refused with HTTP 429. */
async function renderWithChat(Screen, { answer = {}, source = GENERAL_SOURCE, teams = [] } = {}) {
  const phone = await openTestPhone();
  const ids = { chatId: randomUUID(), questionId: randomUUID(), answerId: randomUUID() };
  await phone.database.runTransaction(async (transaction) => {
    for (const team of teams) await saveTeam(transaction, team);
    await insertChat(transaction, ids.chatId, QUESTION, source);
    await insertTurn(transaction, ids, { text: QUESTION, imageUrls: [] });
    await finishAnswer(transaction, ids.answerId, { status: 'done', text: 'Above 480 seconds.', ...answer });
    await saveDraft(transaction, { ...EMPTY_DRAFT, chatId: ids.chatId });
  });
  await phone.renderScreen(() => (
    <ChatProvider>
      <Screen />
    </ChatProvider>
  ));
  await screen.findByText(QUESTION);
  return { ...phone, findChat: () => findRecord(phone.database, 'chat', ids.chatId) };
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function sendQuestion(text) {
  fireEvent.changeText(screen.getByLabelText('Question'), text);
  await pressButton('Send');
}

async function waitForRequestBody() {
  await screen.findByText(BUSY_MESSAGE);
  return JSON.parse(fetch.mock.lastCall[1].body);
}

describe('AskScreen', () => {
  it('copies an answer with the footer', async () => {
    await renderWithChat(AskScreen);

    await pressButton('Copy answer');

    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(FOOTER));
  });

  it('shares an answer with the footer', async () => {
    const { adapters } = await renderWithChat(AskScreen);

    await pressButton('Share answer');

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining(FOOTER));
  });

  it.each([
    [{ finishReason: 'stopped' }, 'You stopped the answer.'],
    [{ finishReason: 'truncated' }, 'It reached the length limit.'],
    [{ status: 'failed', failureCode: 'code_of_a_newer_version' }, 'Something went wrong. Try again.'],
  ])('marks an answer with %j as incomplete', async (answer, expectedReason) => {
    await renderWithChat(AskScreen, { answer });

    expect(screen.getByText('This answer is incomplete.')).toBeOnTheScreen();
    expect(screen.getByText(expectedReason)).toBeOnTheScreen();
  });

  it('asks the same question on Retry', async () => {
    await renderWithChat(AskScreen, { answer: { status: 'failed', failureCode: 'network_failed' } });

    await pressButton('Retry');

    expect(await waitForRequestBody()).toMatchObject({ text: QUESTION, previousMessages: [] });
  });

  it('keeps a question with a record number unsent when the user chooses to edit it', async () => {
    await renderWithChat(AskScreen);

    await sendQuestion('ACT for MRN1234567?');
    await pressButton('Edit question');

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('ACT for MRN1234567?');
    expect(fetch).not.toHaveBeenCalled();
  });

  it('sends a question with a record number after confirmation', async () => {
    await renderWithChat(AskScreen);

    await sendQuestion('Is lot 1234567 recalled?');
    await pressButton('Send anyway');

    expect(await waitForRequestBody()).toMatchObject({ text: 'Is lot 1234567 recalled?' });
  });

  it('shows the character count near the limit', async () => {
    await renderWithChat(AskScreen);

    fireEvent.changeText(screen.getByLabelText('Question'), 'a'.repeat(3900));

    expect(screen.getByText('3,900 / 4,000')).toBeOnTheScreen();
  });

  it('stores the chosen source on the chat', async () => {
    const team = { id: randomUUID(), name: 'Lakeside', role: 'member', memberCount: 2, itemsRevision: 0 };
    const { findChat } = await renderWithChat(AskScreen, { teams: [team] });

    await pressButton('Answer from: General');
    fireEvent.press(await screen.findByText('General + Lakeside'));

    await screen.findByRole('button', { name: 'Answer from: General + Lakeside' });
    expect((await findChat()).data).toMatchObject({ source: 'team', teamId: team.id });
  });

  it('continues as General, with a notice, when the chat’s team is gone', async () => {
    await renderWithChat(AskScreen, { source: { teamId: randomUUID(), sharedItemId: randomUUID() } });
    await screen.findByText(/continues as General/);

    await sendQuestion('And in children?');

    expect(await waitForRequestBody()).toMatchObject({ source: 'general', teamId: null, sharedItemId: null });
  });
});

describe('HistoryScreen', () => {
  function runRowAction(actionName) {
    fireEvent(screen.getByText(QUESTION), 'accessibilityAction', { nativeEvent: { actionName } });
  }

  it('renames a chat', async () => {
    await renderWithChat(HistoryScreen);

    runRowAction('Rename');
    fireEvent.changeText(screen.getByDisplayValue(QUESTION), 'Anticoagulation');
    await pressButton('Save');

    expect(await screen.findByText('Anticoagulation')).toBeOnTheScreen();
  });

  it('deletes a chat after confirmation', async () => {
    await renderWithChat(HistoryScreen);

    runRowAction('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
  });

  it('keeps a chat when its deletion is canceled', async () => {
    const { findChat } = await renderWithChat(HistoryScreen);

    runRowAction('Delete');
    await pressButton('Cancel');

    expect(await findChat()).not.toBeNull();
  });
});
