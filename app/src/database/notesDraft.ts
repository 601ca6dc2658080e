import type { NoteData } from '@primed/domain';
import type { Transaction } from './localDatabase';
import { saveNote } from './notes';
import { findRecord } from './records';

/** The fields that the editor changes. */
export type NoteContent = Pick<NoteData, 'title' | 'html'>;

export interface DraftWrite {
  noteId: string;
  draft: NoteData;
  /** The content that `draft` was edited from. */
  baseline: NoteContent;
  /** The id for a conflict copy, should one be needed. */
  copyId: string;
}

const CONTENT_FIELDS = ['title', 'html'] as const;

export function listChangedFields(first: NoteContent, second: NoteContent): (keyof NoteContent)[] {
  return CONTENT_FIELDS.filter((field) => first[field] !== second[field]);
}

/**
 * Writes the fields in which `draft` differs from `baseline`, or all of `draft` if the note does not exist.
 * If sync has replaced one of those fields, the stored note is first saved as a conflict copy. The server
 * cannot detect that conflict, because this phone has already pulled the other revision.
 */
export async function saveNoteDraft(
  transaction: Transaction,
  { noteId, draft, baseline, copyId }: DraftWrite,
): Promise<{ hasConflict: boolean }> {
  const stored = (await findRecord(transaction, 'note', noteId))?.data ?? draft;
  const editedFields = listChangedFields(draft, baseline);
  const hasConflict = editedFields.some(
    (field) => stored[field] !== baseline[field] && stored[field] !== draft[field],
  );
  if (hasConflict) await saveNote(transaction, { ...stored, id: copyId, isConflictCopy: true });
  const edits = Object.fromEntries(editedFields.map((field) => [field, draft[field]]));
  await saveNote(transaction, { ...stored, ...edits, id: noteId });
  return { hasConflict };
}
