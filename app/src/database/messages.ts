import type { MessageData } from '@primed/domain';
import type { Reader, Transaction } from './localDatabase';
import { findRecord, saveRecords, selectRecords } from './records';
import type { RecordContent } from './recordTables';

export type Message = RecordContent<'message'>;

/** The `failureCode` of an answer whose stream ended with the app. */
export const INTERRUPTED_FAILURE_CODE = 'interrupted';

/** Lists the messages of `chatId`, oldest first. */
export async function listMessages(reader: Reader, chatId: string): Promise<Message[]> {
  const records = await selectRecords(reader, 'message', 'WHERE chat_id = ? ORDER BY created_at', [chatId]);
  return records.map(({ id, data }) => ({ id, data }));
}

/** Returns false, and writes nothing, if the message has been deleted. */
export async function updateMessage(
  transaction: Transaction,
  id: string,
  changes: Partial<MessageData>,
): Promise<boolean> {
  const message = await findRecord(transaction, 'message', id);
  if (message) await saveRecords(transaction, 'message', [{ id, data: { ...message.data, ...changes } }]);
  return message !== null;
}

/** Marks as failed the answers that were in progress when the account was last open. Their text stays. */
export async function failInterruptedMessages(transaction: Transaction): Promise<void> {
  const messages = await selectRecords(transaction, 'message', "WHERE status IN ('sending', 'streaming')");
  for (const { id } of messages)
    await updateMessage(transaction, id, { status: 'failed', failureCode: INTERRUPTED_FAILURE_CODE });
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
  for (const { id, data } of messages) {
    const sources = data.sources.map((source) =>
      source.teamId === teamId ? { ...source, passage: '' } : source,
    );
    await updateMessage(transaction, id, { sources });
  }
}
