import { createStore, type StoreApi } from 'zustand/vanilla';
import { saveDraft, type Draft } from '../../database/drafts';
import type { LocalDatabase } from '../../database/localDatabase';

export type DraftStore = StoreApi<Draft>;

/** Creates a store that writes each change to `database`. Changes made while a write is queued share it. */
export function createDraftStore(database: LocalDatabase, initialDraft: Draft): DraftStore {
  const store = createStore(() => initialDraft);
  let savedDraft = initialDraft;
  let isSaving = false;

  async function saveChanges(): Promise<void> {
    isSaving = true;
    try {
      while (savedDraft !== store.getState()) {
        await database.runTransaction((transaction) => {
          savedDraft = store.getState();
          return saveDraft(transaction, savedDraft);
        });
      }
    } catch {
      // The draft stays in memory, and the next change writes it again. Sending reports a storage failure.
    } finally {
      isSaving = false;
    }
  }

  store.subscribe(() => {
    if (!isSaving) void saveChanges();
  });
  return store;
}
