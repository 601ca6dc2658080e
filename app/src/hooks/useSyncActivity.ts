import { useStore } from 'zustand';
import { getSyncMetadata } from '../database/syncMetadata';
import { useAccount } from '../store/AuthContext';
import type { SyncActivity } from '../sync/syncScheduler';
import { useLocalQuery } from './useLocalQuery';

export function useSyncActivity(): SyncActivity {
  return useStore(useAccount().sync.activity);
}

/** Returns the time of the last complete pull: null before the first one, and undefined while it is being read. */
export function useLastSyncedAt(): number | null | undefined {
  return useLocalQuery({
    key: ['lastSyncedAt'],
    tables: ['sync_metadata'],
    read: async (reader) => (await getSyncMetadata(reader)).lastSyncedAt,
  }).data;
}
