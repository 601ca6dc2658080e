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

export async function getDraft(reader: Reader): Promise<Draft> {
  const [row] = await reader.selectRows<{ data: string }>('SELECT data FROM drafts');
  return row ? JSON.parse(row.data) : EMPTY_DRAFT;
}

export async function saveDraft(transaction: Transaction, draft: Draft): Promise<void> {
  await transaction.runStatement(
    "INSERT INTO drafts (id, data) VALUES ('question', ?) ON CONFLICT (id) DO UPDATE SET data = excluded.data",
    [JSON.stringify(draft)],
  );
}
