import {
  MAX_PREVIOUS_MESSAGE_COUNT,
  MAX_PREVIOUS_MESSAGES_LENGTH,
  type PreviousMessage,
} from '@primed/domain';
import type { Message } from '../../database/messages';

/** A question and its answer. Either can be missing, because another phone syncs them separately. */
export interface Turn {
  id: string;
  question?: Message;
  answer?: Message;
}

/** Pairs each question in `messages`, which are oldest first, with the answer that follows it. */
export function groupIntoTurns(messages: Message[]): Turn[] {
  const turns: Turn[] = [];
  for (const message of messages) {
    const lastTurn = turns.at(-1);
    if (message.data.role === 'user') turns.push({ id: message.id, question: message });
    else if (lastTurn && !lastTurn.answer) lastTurn.answer = message;
    else turns.push({ id: message.id, answer: message });
  }
  return turns;
}

/** Returns the messages of the newest answered `turns` that fit in a chat request, oldest first. */
export function selectPreviousMessages(turns: Turn[]): PreviousMessage[] {
  const messages: Message[] = [];
  let totalLength = 0;
  for (const { question, answer } of [...turns].reverse()) {
    if (!question || answer?.data.status !== 'done' || !answer.data.text) continue;
    totalLength += question.data.text.length + answer.data.text.length;
    if (totalLength > MAX_PREVIOUS_MESSAGES_LENGTH || messages.length + 2 > MAX_PREVIOUS_MESSAGE_COUNT) break;
    messages.unshift(question, answer);
  }
  return messages.map(({ data: { role, text, imageUrls } }) => ({ role, text, imageUrls }));
}
