import { collapseWhitespace, MAX_CHAT_TITLE_LENGTH, truncateText, type ChatData } from '@primed/domain';
import type { SourceSelection } from './drafts';
import type { Reader, Transaction } from './localDatabase';
import { listMessages, type Message } from './messages';
import { deleteRecords, findRecord, saveRecords } from './records';

export function createChatTitle(text: string): string {
  return truncateText(collapseWhitespace(text), MAX_CHAT_TITLE_LENGTH).trimEnd();
}

/** Returns the fields that express `selection` in a chat or a chat request. */
export function toSourceFields({
  teamId,
  sharedItemId,
}: SourceSelection): Pick<ChatData, 'source' | 'teamId' | 'sharedItemId'> {
  return { source: teamId ? 'team' : 'general', teamId, sharedItemId };
}

export async function findChatWithMessages(
  reader: Reader,
  id: string,
): Promise<{ id: string; data: ChatData; messages: Message[] } | null> {
  const chat = await findRecord(reader, 'chat', id);
  return chat && { id, data: chat.data, messages: await listMessages(reader, id) };
}

export function insertChat(
  transaction: Transaction,
  id: string,
  firstQuestion: string,
  source: SourceSelection,
): Promise<void> {
  const createdAt = new Date(transaction.startTime).toISOString();
  const data = { title: createChatTitle(firstQuestion), ...toSourceFields(source), createdAt };
  return saveRecords(transaction, 'chat', [{ id, data }]);
}

/** Applies `changes` and advances `updatedAt`. Returns false, and writes nothing, if the chat has been deleted. */
export async function updateChat(
  transaction: Transaction,
  id: string,
  changes: Partial<ChatData> = {},
): Promise<boolean> {
  const chat = await findRecord(transaction, 'chat', id);
  if (chat) await saveRecords(transaction, 'chat', [{ id, data: { ...chat.data, ...changes } }]);
  return chat !== null;
}

export async function deleteChat(transaction: Transaction, id: string): Promise<void> {
  const messageIds = (await listMessages(transaction, id)).map((message) => message.id);
  await deleteRecords(transaction, 'message', messageIds);
  await deleteRecords(transaction, 'chat', [id]);
}
