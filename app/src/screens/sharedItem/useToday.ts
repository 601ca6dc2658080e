import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toLocalDate } from '../../localization/formatters';

const POLL_INTERVAL_MS = 60_000;

/** Returns the local date as `YYYY-MM-DD`, and renders again when a screen stays open past midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToClock, toLocalDate);
}

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}
