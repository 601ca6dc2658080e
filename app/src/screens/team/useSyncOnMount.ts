import { useEffect } from 'react';
import { useAccount } from '../../store/AuthContext';
import { useConnectivityStore } from '../../store/connectivityStore';

/** Other people change a team, so its screens ask for the latest state when they open. */
export function useSyncOnMount(): void {
  const { sync } = useAccount();
  useEffect(() => {
    if (useConnectivityStore.getState().isOnline) void sync.syncNow();
  }, [sync]);
}
