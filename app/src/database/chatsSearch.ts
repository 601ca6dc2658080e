import { buildMatchQuery } from '../services/textSearch';
import { countRows, type Page, type Reader } from './localDatabase';

/** From this many matching messages on, scanning chats newest first is faster than looking up each match. */
export const COMMON_TERM_MATCH_COUNT = 1500;

export interface ChatSummary {
  id: string;
  title: string;
  updatedAt: number;
  /** The newest matching message. Null without a search, or if only the title matches. */
  matchingMessageId: string | null;
  /** The Markdown of the matching message, or else of the last message that has text. */
  previewText: string;
}

const MATCHING_MESSAGES = 'SELECT rowid FROM messages_search WHERE messages_search MATCH ?';
const MATCHING_TITLES = 'SELECT rowid FROM chats_search WHERE chats_search MATCH ?';

// The unary plus makes SQLite test the chat's messages against the matches, instead of seeking once per match.
const NEWEST_MATCH = `SELECT row_id FROM messages WHERE chat_id = chats.id AND +row_id IN (${MATCHING_MESSAGES})
  ORDER BY created_at DESC LIMIT 1`;

/** Lists chats by last update. With `searchText`, only those whose title or one of whose messages has every term. */
export async function searchChats(reader: Reader, searchText: string, page: Page): Promise<ChatSummary[]> {
  if (!searchText.trim()) return selectSummaries(reader, 'NULL', 'true', [], page);
  const matchQuery = buildMatchQuery(searchText);
  if (!matchQuery) return [];

  const matchCount = await countRows(reader, `(${MATCHING_MESSAGES} LIMIT ${COMMON_TERM_MATCH_COUNT})`, [
    matchQuery,
  ]);
  if (matchCount === COMMON_TERM_MATCH_COUNT) {
    const condition = `match_row_id IS NOT NULL OR +row_id IN (${MATCHING_TITLES})`;
    return selectSummaries(reader, NEWEST_MATCH, condition, [matchQuery, matchQuery], page);
  }
  const condition = `row_id IN (${MATCHING_TITLES})
    OR id IN (SELECT chat_id FROM messages WHERE row_id IN (${MATCHING_MESSAGES}))`;
  return selectSummaries(reader, NEWEST_MATCH, condition, [matchQuery, matchQuery, matchQuery], page);
}

/** Selects the page first, so that message text is read for its chats only. */
function selectSummaries(
  reader: Reader,
  matchExpression: string,
  condition: string,
  parameters: string[],
  { limit, offset }: Page,
): Promise<ChatSummary[]> {
  return reader.selectRows(
    `WITH page AS MATERIALIZED (
       SELECT id, updated_at, data, (${matchExpression}) AS match_row_id FROM chats WHERE ${condition}
       ORDER BY updated_at DESC, row_id DESC LIMIT ? OFFSET ?
     )
     SELECT page.id, page.data ->> 'title' AS title, page.updated_at AS updatedAt, match.id AS matchingMessageId,
       coalesce(
         match.data ->> 'text',
         (SELECT data ->> 'text' FROM messages WHERE chat_id = page.id AND search_text <> ''
          ORDER BY created_at DESC LIMIT 1),
         ''
       ) AS previewText
     FROM page LEFT JOIN messages AS match ON match.row_id = match_row_id
     ORDER BY page.updated_at DESC`,
    [...parameters, limit, offset],
  );
}
