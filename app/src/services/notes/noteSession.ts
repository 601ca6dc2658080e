import { removeUnstorableCharacters, type NoteData } from '@primed/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalDatabase } from '../../database/localDatabase';
import { deleteNote, saveNote, updateNote } from '../../database/notes';
import { saveNoteDraft } from '../../database/notesDraft';
import { findRecord } from '../../database/records';
import { getErrorCode } from '../appError';
import { createTaskQueue } from '../taskQueue';
import {
  applyBodyEdit,
  applyStoredNote,
  createSessionState,
  hasUnsavedEdits,
  isBlankNote,
  type NoteSessionState,
} from './noteSessionState';

/** Counted from the first unsaved edit, so continuous typing does not postpone the save. */
const AUTOSAVE_DELAY_MS = 500;

/** One open note. It saves edits automatically and merges them with the changes that sync pulls. */
export interface NoteSession {
  noteId: string;
  store: StoreApi<NoteSessionState>;
  editTitle(title: string): void;
  editBody(html: string, loadedHtml: string | null): void;
  /** Resolves with false if the write failed. The edits then stay in the draft. */
  saveEdits(): Promise<boolean>;
  /** Like `saveEdits`, but deletes a note that this session created and that is blank again. */
  finishEditing(): Promise<boolean>;
  moveNote(folderId: string | null): Promise<void>;
  deleteNote(): Promise<void>;
  /** Saves the draft of a note that another device deleted. */
  restoreNote(): Promise<void>;
  /** Shows the stored body. Unsaved edits of the body are saved instead, beside a conflict copy. */
  reloadNote(): Promise<void>;
  dismissRemoteChange(): void;
  /** Follows the stored note until the returned function is called. */
  watchNote(): () => void;
}

interface NoteSessionOptions {
  database: LocalDatabase;
  /** Aborts just before `database` closes. */
  signal: AbortSignal;
  noteId: string;
  note: NoteData;
  isNew: boolean;
  createId(): string;
}

export function createNoteSession(options: NoteSessionOptions): NoteSession {
  const { database, signal, noteId, note, isNew, createId } = options;
  const store = createStore(() => createSessionState(note, !isNew));
  // Reads and writes take turns, so `baseline` is never compared with a write of this session in progress.
  const enqueueTask = createTaskQueue();
  let autosaveTimer: ReturnType<typeof setTimeout> | undefined;
  let isDeletedLocally = false;

  function updateDraft(fields: Partial<NoteData>): void {
    store.setState(({ draft }) => ({ draft: { ...draft, ...fields } }));
  }

  function scheduleAutosave(): void {
    autosaveTimer ??= setTimeout(() => enqueueTask(writeDraft), AUTOSAVE_DELAY_MS);
  }

  async function writeDraft(): Promise<boolean> {
    clearTimeout(autosaveTimer);
    autosaveTimer = undefined;
    try {
      if (!isDeletedLocally && hasUnsavedEdits(store.getState())) await writeEditedFields();
      store.setState({ saveErrorCode: null });
      return true;
    } catch (error) {
      store.setState({ saveErrorCode: getErrorCode(error) });
      return false;
    }
  }

  async function writeEditedFields(): Promise<void> {
    const { draft, baseline } = store.getState();
    const { hasConflict } = await database.runTransaction((transaction) =>
      saveNoteDraft(transaction, { noteId, draft, baseline, copyId: createId() }),
    );
    store.setState({ baseline: draft, isCreated: true });
    if (hasConflict) store.setState({ remoteChange: 'copied' });
  }

  async function writeTombstone(): Promise<void> {
    if (store.getState().isCreated)
      await database.runTransaction((transaction) => deleteNote(transaction, noteId));
    isDeletedLocally = true;
  }

  async function rewriteDeletedNote(): Promise<void> {
    const { draft } = store.getState();
    await database.runTransaction((transaction) => saveNote(transaction, { ...draft, id: noteId }));
    store.setState({ baseline: draft, remoteChange: null });
  }

  async function readStoredNote(): Promise<void> {
    if (isDeletedLocally || !store.getState().isCreated) return;
    const stored = await findRecord(database, 'note', noteId);
    if (stored) return store.setState((state) => applyStoredNote(state, stored.data));
    store.setState({ remoteChange: 'deleted' });
    if (!store.getState().isBodyEdited) return;
    await rewriteDeletedNote();
    store.setState({ remoteChange: 'restored' });
  }

  function refreshNote(): void {
    // A failed refresh loses nothing: each write compares with the stored note again.
    enqueueTask(readStoredNote).catch(() => {});
  }

  return {
    noteId,
    store,
    saveEdits: () => enqueueTask(writeDraft),
    deleteNote: () => enqueueTask(writeTombstone),
    restoreNote: () => enqueueTask(rewriteDeletedNote),
    dismissRemoteChange: () => store.setState({ remoteChange: null }),

    editTitle(title) {
      updateDraft({ title: removeUnstorableCharacters(title).replace(/[\r\n]+/g, ' ') });
      scheduleAutosave();
    },

    editBody(html, loadedHtml) {
      store.setState((state) => applyBodyEdit(state, removeUnstorableCharacters(html), loadedHtml));
      scheduleAutosave();
    },

    finishEditing: () =>
      enqueueTask(() => {
        const { draft, remoteChange } = store.getState();
        if (!isNew || remoteChange === 'replaced' || !isBlankNote(draft)) return writeDraft();
        return writeTombstone().then(() => true, writeDraft);
      }),

    moveNote: (folderId) =>
      enqueueTask(async () => {
        if (store.getState().isCreated)
          await database.runTransaction((transaction) => updateNote(transaction, { id: noteId, folderId }));
        updateDraft({ folderId });
      }),

    reloadNote: () =>
      enqueueTask(async () => {
        store.setState(({ draft, baseline }) => ({ isBodyEdited: draft.html !== baseline.html }));
        await writeDraft();
        await readStoredNote();
      }),

    watchNote() {
      const removeChangeListener = database.addChangeListener((tableNames) => {
        if (tableNames.includes('notes')) refreshNote();
      });
      // Not queued: the write must reach the database's own queue before its close does.
      signal.addEventListener('abort', writeDraft);
      refreshNote();
      return () => {
        removeChangeListener();
        signal.removeEventListener('abort', writeDraft);
      };
    },
  };
}
