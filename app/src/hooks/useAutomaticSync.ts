import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useAccount } from '../store/AuthContext';
import { useIsOnline } from '../store/connectivityStore';

/** Syncs on mount, on reconnect, and when the app enters or leaves the foreground. */
export function useAutomaticSync(): void {
  const { sync } = useAccount();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return;
    void sync.syncNow();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') void sync.syncNow();
    });
    return () => subscription.remove();
  }, [isOnline, sync]);
}
