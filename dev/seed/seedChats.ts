import { randomUUID } from 'node:crypto';
import {
  listCitedSources,
  MAX_CHAT_TITLE_LENGTH,
  truncateText,
  type DoneEvent,
  type PreviousMessage,
} from '@primed/domain';
import { retrieveSources } from '@primed/server/chat/retrieval/retrieveSources';
import { buildSystemPrompt } from '@primed/server/chat/systemPrompt';
import { HOUR_MS, MINUTE_MS } from '@primed/server/clock';
import { composeAnswer } from '../fakeAnswers/composeAnswer';
import type { SeedAccount, SeedRecord } from './seedAccount';

interface SampleChat {
  ageHours: number;
  questions: [string, ...string[]];
}

const SAMPLE_CHATS: SampleChat[] = [
  { ageHours: 2, questions: ['How fast can we rewarm on bypass?'] },
  { ageHours: 27, questions: ['Protamine dose for heparin reversal', 'What about heparin rebound?'] },
  {
    ageHours: 74,
    questions: ['Indications for VV ECMO in adults', 'What PaO2 range is recommended on ECMO?'],
  },
  { ageHours: 123, questions: ['Alpha-stat or pH-stat for deep hypothermia?'] },
  { ageHours: 220, questions: ['Options for urgent bypass with HIT'] },
  { ageHours: 385, questions: ['How do we prevent AKI on bypass?'] },
  { ageHours: 578, questions: ['Where should the LVAD inflow cannula sit?'] },
];

export async function seedChats(account: SeedAccount): Promise<void> {
  await account.pushRecords(SAMPLE_CHATS.flatMap(buildChatRecords));
}

function buildChatRecords({ ageHours, questions }: SampleChat): SeedRecord[] {
  const chatId = randomUUID();
  const startTime = Date.now() - ageHours * HOUR_MS;
  const getMessageTimestamp = (index: number): string =>
    new Date(startTime + index * MINUTE_MS).toISOString();

  const messages: PreviousMessage[] = [];
  for (const text of questions)
    messages.push({ role: 'user', text, imageUrls: [] }, buildAnswer(text, messages));

  return [
    {
      type: 'chat',
      id: chatId,
      updatedAt: getMessageTimestamp(messages.length - 1),
      data: {
        title: truncateText(questions[0], MAX_CHAT_TITLE_LENGTH),
        source: 'general',
        createdAt: getMessageTimestamp(0),
      },
    },
    ...messages.map((message, index): SeedRecord => {
      const createdAt = getMessageTimestamp(index);
      return {
        type: 'message',
        updatedAt: createdAt,
        data: { ...message, chatId, status: 'done', createdAt },
      };
    }),
  ];
}

function buildAnswer(question: string, previousMessages: PreviousMessage[]): PreviousMessage & DoneEvent {
  const { sources, furtherReadingIds } = retrieveSources({ text: question, previousMessages });
  const text = composeAnswer(buildSystemPrompt('general', sources), [
    { role: 'user', text: question, jpegImages: [] },
  ]);
  return {
    role: 'assistant',
    text,
    imageUrls: [],
    finishReason: 'complete',
    sources: listCitedSources(text, sources),
    furtherReadingIds,
  };
}
