import {
  createNoteBase,
  MAX_NOTE_HTML_LENGTH,
  MAX_NOTE_TITLE_LENGTH,
  noteDataSchema,
  removeUnstorableCharacters,
  truncateText,
  type NoteData,
} from '@primed/domain';
import { AppError, type AppErrorCode } from '../services/appError';
import type { Reader, Transaction } from './localDatabase';
import { deleteRecords, findRecord, saveRecords } from './records';

/**
 * A note above MAX_NOTE_HTML_LENGTH is still stored, and the server rejects only that record.
 * Above this length its push could exceed MAX_PUSH_BYTES, which would block all other records.
 */
export const MAX_LOCAL_HTML_LENGTH = 2 * MAX_NOTE_HTML_LENGTH;

export const BLANK_NOTE = noteDataSchema.parse({ kind: 'note', title: '' });

export type NoteChange = { id: string } & Partial<NoteData>;

/** Creates or replaces the note `id`. Omitted fields get the values of BLANK_NOTE. */
export async function saveNote(transaction: Transaction, { id, ...fields }: NoteChange): Promise<void> {
  const { title, html, ...metadata } = { ...BLANK_NOTE, ...fields };
  if (html && html.length > MAX_LOCAL_HTML_LENGTH)
    throw new AppError('limit_exceeded', `html length ${html.length} exceeds ${MAX_LOCAL_HTML_LENGTH}`);
  const data = {
    ...metadata,
    title: truncateText(title, MAX_NOTE_TITLE_LENGTH),
    html: html && removeUnstorableCharacters(html),
  };
  await saveNoteBase(transaction, id);
  await saveRecords(transaction, 'note', [{ id, data }]);
}

/** Stores the base of `noteId` before the first edit of its synced version. */
async function saveNoteBase(transaction: Transaction, noteId: string): Promise<void> {
  const note = await findRecord(transaction, 'note', noteId);
  if (note?.syncStatus !== 'synced') return;
  await transaction.runStatement('UPDATE sync_states SET base = ? WHERE id = ?', [
    JSON.stringify(createNoteBase(note.data)),
    noteId,
  ]);
}

/** Changes the given fields of the note `id`. Without fields, it only queues the note for sync again. */
export async function updateNote(transaction: Transaction, change: NoteChange): Promise<void> {
  const note = await findRecord(transaction, 'note', change.id);
  if (!note) throw new AppError('not_found', `Note ${change.id} does not exist`);
  await saveNote(transaction, { ...note.data, ...change });
}

export function deleteNote(transaction: Transaction, noteId: string): Promise<void> {
  return deleteRecords(transaction, 'note', [noteId]);
}

/** Returns the error code with which the server rejected `noteId`, or null if it is not rejected. */
export async function findRejectionCode(reader: Reader, noteId: string): Promise<AppErrorCode | null> {
  const [row] = await reader.selectRows<{ code: AppErrorCode | null }>(
    'SELECT rejection_code AS code FROM sync_states WHERE id = ?',
    [noteId],
  );
  return row?.code ?? null;
}
