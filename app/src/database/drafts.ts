import type { ChatData } from '@primed/domain';
import type { Reader, Transaction } from './localDatabase';

/** What a chat answers from. A null `teamId` is the general source. */
export type SourceSelection = Pick<ChatData, 'teamId' | 'sharedItemId'>;

export interface Question {
  text: string;
  imageUrls: string[];
}

/** The state of the Ask screen that survives a restart. It is never synced. */
export interface Draft extends Question {
  /** The open chat, or null for a new one. */
  chatId: string | null;
  /** The message that the chat is scrolled to, or null for its last turn. */
  anchorMessageId: string | null;
  newChatSource: SourceSelection;
}

export const GENERAL_SOURCE: SourceSelection = { teamId: null, sharedItemId: null };
export const EMPTY_DRAFT: Draft = {
  chatId: null,
  anchorMessageId: null,
  newChatSource: GENERAL_SOURCE,
  text: '',
  imageUrls: [],
};

export const OPEN_CHAT_TIMEOUT_MS = 60 * 60 * 1000;

/** After OPEN_CHAT_TIMEOUT_MS without a change, the draft is for a new chat unless it holds an unsent follow-up. */
export async function getDraft(reader: Reader, currentTime = Date.now()): Promise<Draft> {
  const [row] = await reader.selectRows<{ data: string; savedAt: number }>(
    'SELECT data, saved_at AS savedAt FROM drafts',
  );
  if (!row) return EMPTY_DRAFT;
  const draft: Draft = JSON.parse(row.data);
  const hasQuestion = draft.text.trim() !== '' || draft.imageUrls.length > 0;
  if (hasQuestion || currentTime - row.savedAt < OPEN_CHAT_TIMEOUT_MS) return draft;
  return { ...EMPTY_DRAFT, newChatSource: { ...draft.newChatSource, sharedItemId: null } };
}

export async function saveDraft(transaction: Transaction, draft: Draft): Promise<void> {
  await transaction.runStatement(
    `INSERT INTO drafts (id, data, saved_at) VALUES ('question', ?, ?)
     ON CONFLICT (id) DO UPDATE SET data = excluded.data, saved_at = excluded.saved_at`,
    [JSON.stringify(draft), transaction.startTime],
  );
}
