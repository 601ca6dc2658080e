import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { openNodeConnection } from '../testing/nodeStorage';
import { buildData } from '../testing/recordData';
import { createChatTitle, deleteChat, insertChat, updateChat } from './chats';
import { COMMON_TERM_MATCH_COUNT, searchChats } from './chatsSearch';
import { EMPTY_DRAFT, GENERAL_SOURCE, getDraft, OPEN_CHAT_TIMEOUT_MS, saveDraft } from './drafts';
import { insertFile, listExpiredFiles } from './files';
import { openLocalDatabase } from './localDatabase';
import { finishAnswer, insertTurn, listMessages, removeTeamPassages } from './messages';
import { findRecord, saveRecords } from './records';

const DAY_MS = 86_400_000;

let database;
let currentTime;

beforeEach(async () => {
  currentTime = Date.UTC(2027, 0, 4);
  database = await openLocalDatabase(openNodeConnection(':memory:'), () => (currentTime += 1000));
});
afterEach(() => database.close());

const runWrite = (write, ...parameters) =>
  database.runTransaction((transaction) => write(transaction, ...parameters));

async function addTurn(chatId, question, answer, sources = []) {
  const ids = { chatId, questionId: randomUUID(), answerId: randomUUID() };
  await runWrite(insertTurn, ids, { text: question, imageUrls: [] });
  await runWrite(finishAnswer, ids.answerId, { status: 'done', text: answer, sources });
  return ids;
}

async function addChat(question, answer = 'An answer.', sources?) {
  const chatId = randomUUID();
  await runWrite(insertChat, chatId, question, GENERAL_SOURCE);
  return addTurn(chatId, question, answer, sources);
}

const searchPage = (searchText, page = { limit: 50, offset: 0 }) => searchChats(database, searchText, page);
const searchTitles = async (searchText, page?) =>
  (await searchPage(searchText, page)).map((chat) => chat.title);

describe('createChatTitle', () => {
  it.each([
    ['Target ACT\n\n on CPB?', 'Target ACT on CPB?'],
    ['a'.repeat(70), 'a'.repeat(60)],
    [`${'a'.repeat(59)}🫀`, 'a'.repeat(59)],
  ])('converts %j to one line of at most 60 characters', (question, expectedTitle) => {
    expect(createChatTitle(question)).toBe(expectedTitle);
  });
});

describe('searchChats', () => {
  it('lists every chat by last update when the search is blank', async () => {
    const { chatId } = await addChat('First');
    await addChat('Second');

    await runWrite(updateChat, chatId);

    expect(await searchTitles(' ')).toEqual(['First', 'Second']);
  });

  it.each([
    ['alpha-stat', 'Use alpha-stat in adults.'],
    ['4:1', 'Blood and crystalloid at 4:1.'],
    ['"del', 'One dose of del Nido.'],
    ['NOT', 'This is not advised.'],
    ['cardiopleg', 'Cold cardioplegia.'],
    ['SvO2', 'Keep SvO₂ above 65%.'],
  ])('finds %s in "%s"', async (searchText, answer) => {
    await addChat('Expected', answer);
    await addChat('Other');

    expect(await searchTitles(searchText)).toEqual(['Expected']);
  });

  it('finds nothing for punctuation alone', async () => {
    await addChat('First');

    expect(await searchTitles('"*')).toEqual([]);
  });

  it('previews the matching message instead of the last one', async () => {
    const { chatId, answerId } = await addChat('First', 'Give protamine.');
    await addTurn(chatId, 'Then?', 'Check the ACT.');

    expect(await searchPage('protamine')).toMatchObject([
      { matchingMessageId: answerId, previewText: 'Give protamine.' },
    ]);
  });

  it('omits a deleted chat', async () => {
    const { chatId } = await addChat('Protamine', 'Give protamine.');

    await runWrite(deleteChat, chatId);

    expect(await searchTitles('protamine')).toEqual([]);
  });

  it.each([2, COMMON_TERM_MATCH_COUNT])(
    'pages through title and message matches when one chat has %i of them',
    async (matchCount) => {
      const { chatId } = await addChat('Oldest');
      const data = buildData('message', { chatId, text: 'Heparin' });
      await runWrite(
        saveRecords,
        'message',
        Array.from({ length: matchCount }, () => ({ id: randomUUID(), data })),
      );
      await runWrite(updateChat, (await addChat('Untitled')).chatId, { title: 'Heparin notes' });
      await addChat('Unrelated');
      await addChat('Newest', 'More heparin.');

      expect(await searchTitles('heparin', { limit: 2, offset: 0 })).toEqual(['Newest', 'Heparin notes']);
      expect(await searchTitles('heparin', { limit: 2, offset: 2 })).toEqual(['Oldest']);
    },
  );
});

describe('insertTurn', () => {
  it('appends after the last message when the clock was set back', async () => {
    const { chatId } = await addChat('Q1', 'A1');
    currentTime -= DAY_MS;

    await addTurn(chatId, 'Q2', 'A2');

    expect((await listMessages(database, chatId)).map(({ data }) => data.text)).toEqual([
      'Q1',
      'A1',
      'Q2',
      'A2',
    ]);
  });
});

describe('removeTeamPassages', () => {
  it('blanks the passages of that team only and queues the answer', async () => {
    const teamId = randomUUID();
    const sources = [teamId, randomUUID(), undefined].map((id) => ({ teamId: id, passage: 'Text' }));
    const { answerId } = await addChat('Q1', 'A1', sources);
    await runWrite((transaction) => transaction.runStatement("UPDATE sync_states SET status = 'synced'"));

    await runWrite(removeTeamPassages, teamId);

    const { data, syncStatus } = await findRecord(database, 'message', answerId);
    expect(data.sources.map((source) => source.passage)).toEqual(['', 'Text', 'Text']);
    expect(syncStatus).toBe('pending');
  });
});

describe('saveDraft', () => {
  it('keeps the draft’s photos from expiring', async () => {
    const url = `/media/${randomUUID()}`;
    await runWrite(insertFile, { url, mimeType: 'image/jpeg', isUploaded: 0 });

    await runWrite(saveDraft, { ...EMPTY_DRAFT, imageUrls: [url] });
    currentTime += 7 * DAY_MS;

    expect(await runWrite(listExpiredFiles)).toEqual([]);
  });
});

describe('getDraft', () => {
  const OPEN_DRAFT = { ...EMPTY_DRAFT, chatId: randomUUID() };

  async function getDraftAfter(elapsedMs, draft) {
    await runWrite(saveDraft, draft);
    return getDraft(database, currentTime + elapsedMs);
  }

  it('keeps the open chat before OPEN_CHAT_TIMEOUT_MS', async () => {
    expect(await getDraftAfter(OPEN_CHAT_TIMEOUT_MS / 2, OPEN_DRAFT)).toEqual(OPEN_DRAFT);
  });

  it('starts a new chat with the same team after OPEN_CHAT_TIMEOUT_MS', async () => {
    const newChatSource = { teamId: randomUUID(), sharedItemId: null };

    const draft = await getDraftAfter(OPEN_CHAT_TIMEOUT_MS, { ...OPEN_DRAFT, newChatSource });

    expect(draft).toMatchObject({ chatId: null, newChatSource });
  });

  it('keeps the chat of an unsent follow-up after OPEN_CHAT_TIMEOUT_MS', async () => {
    const draft = { ...OPEN_DRAFT, text: 'And in children?' };

    expect(await getDraftAfter(OPEN_CHAT_TIMEOUT_MS, draft)).toEqual(draft);
  });
});
