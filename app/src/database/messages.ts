import { blankTeamPassages, messageDataSchema, type MessageData } from '@primed/domain';
import type { Question } from './drafts';
import type { Reader, Transaction } from './localDatabase';
import { findRecord, saveRecords, selectRecords } from './records';
import type { RecordContent } from './recordTables';

export type Message = RecordContent<'message'>;

/** The `failureCode` of an answer whose stream ended because the app was suspended or closed. */
export const INTERRUPTED_FAILURE_CODE = 'interrupted';

/** Lists the messages of `chatId`, oldest first. */
export async function listMessages(reader: Reader, chatId: string): Promise<Message[]> {
  const records = await selectRecords(reader, 'message', 'WHERE chat_id = ? ORDER BY created_at', [chatId]);
  return records.map(({ id, data }) => ({ id, data }));
}

/** Appends `question` and an empty answer with status `sending` to the chat, and returns that answer. */
export async function insertTurn(
  transaction: Transaction,
  { chatId, questionId, answerId }: { chatId: string; questionId: string; answerId: string },
  question: Question,
): Promise<Message> {
  const [lastMessage] = await selectRecords(
    transaction,
    'message',
    'WHERE chat_id = ? ORDER BY created_at DESC LIMIT 1',
    [chatId],
  );
  // createdAt orders the messages, so it must increase even if the clock was set back.
  const startTime = Math.max(
    transaction.startTime,
    lastMessage ? Date.parse(lastMessage.data.createdAt) + 1 : 0,
  );
  const buildMessage = (id: string, time: number, fields: Partial<MessageData>): Message => ({
    id,
    data: messageDataSchema.parse({ ...fields, chatId, createdAt: new Date(time).toISOString() }),
  });
  const answer = buildMessage(answerId, startTime + 1, { role: 'assistant', status: 'sending', text: '' });
  await saveRecords(transaction, 'message', [
    buildMessage(questionId, startTime, { role: 'user', status: 'done', ...question }),
    answer,
  ]);
  return answer;
}

/** Returns the updated message. Returns null, and writes nothing, if the message has been deleted. */
export async function updateMessage(
  transaction: Transaction,
  id: string,
  changes: Partial<MessageData>,
): Promise<Message | null> {
  const record = await findRecord(transaction, 'message', id);
  if (!record) return null;
  const message = { id, data: { ...record.data, ...changes } };
  await saveRecords(transaction, 'message', [message]);
  return message;
}

/** Returns false, and writes nothing, if the answer has been deleted. */
export async function savePartialAnswer(
  transaction: Transaction,
  answerId: string,
  { text, sources }: MessageData,
): Promise<boolean> {
  const rowCount = await transaction.runStatement(
    'REPLACE INTO partial_answers (message_id, text, sources) SELECT id, ?, ? FROM messages WHERE id = ?',
    [text, JSON.stringify(sources), answerId],
  );
  return rowCount > 0;
}

/** Stores the final fields of an answer in place of its partial text. */
export async function finishAnswer(
  transaction: Transaction,
  answerId: string,
  changes: Partial<MessageData>,
): Promise<void> {
  await updateMessage(transaction, answerId, changes);
  await transaction.runStatement('DELETE FROM partial_answers WHERE message_id = ?', [answerId]);
}

/** Marks as failed the answers that were in progress when the account was last open, with their partial text. */
export async function failInterruptedMessages(transaction: Transaction): Promise<void> {
  const answers = await transaction.selectRows<{ id: string; text: string | null; sources: string | null }>(
    `SELECT id, text, sources FROM messages LEFT JOIN partial_answers ON message_id = id
     WHERE status IN ('sending', 'streaming')`,
  );
  for (const { id, text, sources } of answers) {
    await finishAnswer(transaction, id, {
      ...(text && sources && { text, sources: JSON.parse(sources), furtherReadingIds: [] }),
      status: 'failed',
      failureCode: INTERRUPTED_FAILURE_CODE,
    });
  }
}

/** Blanks the stored passages of `teamId` in every answer, and queues those answers for sync. */
export async function removeTeamPassages(transaction: Transaction, teamId: string): Promise<void> {
  const messages = await selectRecords(
    transaction,
    'message',
    `WHERE EXISTS (
       SELECT 1 FROM json_each(data, '$.sources') WHERE value ->> 'teamId' = ? AND value ->> 'passage' <> ''
     )`,
    [teamId],
  );
  const blankedMessages = messages.map(({ id, data }) => ({
    id,
    data: blankTeamPassages(data, (sourceTeamId) => sourceTeamId === teamId),
  }));
  await saveRecords(transaction, 'message', blankedMessages);
}
