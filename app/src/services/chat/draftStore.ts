import { createStore, type StoreApi } from 'zustand/vanilla';
import { saveDraft, type Draft } from '../../database/drafts';
import type { LocalDatabase } from '../../database/localDatabase';

export type DraftStore = StoreApi<Draft>;

/** Creates a store that writes each change to `database` at once, because a phone kills an app without notice. */
export function createDraftStore(database: LocalDatabase, initialDraft: Draft): DraftStore {
  const store = createStore(() => initialDraft);
  store.subscribe((draft) => {
    // After a failure the draft stays in memory and the next change writes it again. Sending reports the failure.
    database.runTransaction((transaction) => saveDraft(transaction, draft)).catch(() => {});
  });
  return store;
}
