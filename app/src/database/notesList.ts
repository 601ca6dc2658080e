import { MAX_NOTE_TITLE_LENGTH, type NoteData } from '@primed/domain';
import { buildMatchQuery, createSnippet, normalizeSearchText } from '../services/textSearch';
import type { Page, Reader } from './localDatabase';
import type { SyncStatus } from './records';

const PREVIEW_TEXT_LENGTH = MAX_NOTE_TITLE_LENGTH + 300;

// Headings and list items would otherwise run together in a one-line snippet.
const UNPUNCTUATED_LINE_END = /([^\s.,:;!?]) ?\n/g;

const SUMMARY_COLUMNS = `id, updated_at AS updatedAt, metadata,
  (SELECT status FROM sync_states WHERE sync_states.id = notes.id) AS syncStatus`;

export interface NoteSummary extends Omit<NoteData, 'html'> {
  id: string;
  /** Milliseconds since the Unix epoch. */
  updatedAt: number;
  syncStatus: SyncStatus;
  /** One line of the body: its start, or the text around the first match of a search. */
  snippet: string;
}

interface SummaryRow extends Pick<NoteSummary, 'id' | 'updatedAt' | 'syncStatus'> {
  metadata: string;
  /** The title, followed by the text of the body. */
  text: string;
}

/** Lists the notes directly in `folderId`, newest first. The root, null, also has those of deleted folders. */
export async function listNotes(reader: Reader, folderId: string | null, page: Page): Promise<NoteSummary[]> {
  const orphanCondition = folderId === null ? 'OR folder_id NOT IN (SELECT id FROM folders)' : '';
  const rows = await reader.selectRows<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS}, substr(search_text, 1, ${PREVIEW_TEXT_LENGTH}) AS text FROM notes
     WHERE folder_id IS ? ${orphanCondition} ORDER BY updated_at DESC LIMIT ? OFFSET ?`,
    [folderId, page.limit, page.offset],
  );
  return rows.map((row) => createSummary(row, ''));
}

/** Searches the titles and text of all notes. Titles that contain `searchText` come first, then the newest. */
export async function searchNotes(reader: Reader, searchText: string, page: Page): Promise<NoteSummary[]> {
  const matchQuery = buildMatchQuery(searchText);
  if (matchQuery === null) return [];
  // The subquery sorts index entries, so only the rows of one page are read from the table.
  const rows = await reader.selectRows<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS}, search_text AS text FROM (
       SELECT row_id, instr(lower(title), lower(?)) > 0 AS is_title_match
       FROM notes INDEXED BY notes_updated_at
       WHERE row_id IN (SELECT rowid FROM notes_search WHERE notes_search MATCH ?)
       ORDER BY is_title_match DESC, updated_at DESC LIMIT ? OFFSET ?
     ) JOIN notes USING (row_id) ORDER BY is_title_match DESC, updated_at DESC`,
    [searchText.trim(), matchQuery, page.limit, page.offset],
  );
  return rows.map((row) => createSummary(row, searchText));
}

function createSummary({ metadata, text, ...columns }: SummaryRow, searchText: string): NoteSummary {
  const note: Omit<NoteData, 'html'> = JSON.parse(metadata);
  const bodyText = text
    .slice(normalizeSearchText(note.title).length)
    .trim()
    .replace(UNPUNCTUATED_LINE_END, '$1 · ');
  return { ...note, ...columns, snippet: createSnippet(bodyText, searchText) };
}
