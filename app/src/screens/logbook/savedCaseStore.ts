import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand';

interface SavedCase {
  caseId: string;
  isNew: boolean;
}

// The form opens above the tabs and from several of them, so it cannot return a result to the list by navigation.
const savedCaseStore = createStore<SavedCase | null>(() => null);

export function publishSavedCase(savedCase: SavedCase): void {
  savedCaseStore.setState(savedCase);
}

/** Calls `onSaved` each time the case form has saved a case. */
export function useSavedCaseListener(onSaved: (savedCase: SavedCase) => void): void {
  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => savedCaseStore.subscribe((savedCase) => savedCase && handleSaved(savedCase)), []);
}
