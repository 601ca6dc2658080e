import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Reader } from '../database/localDatabase';
import { useAccount } from '../store/AuthContext';

interface LocalQueryOptions<Data> {
  /** Identifies the query, and must include every argument of `read`. */
  key: unknown[];
  /** The query runs again after a write to one of these. Include `sync_states` to follow `syncStatus`. */
  tables: string[];
  read(reader: Reader): Promise<Data>;
  /** Keeps the previous rows on screen while a changed `key` loads, as for a search field. */
  shouldKeepPreviousData?: boolean;
}

/** Reads from the account's SQLite database and stays current. */
export function useLocalQuery<Data>({
  key,
  tables,
  read,
  shouldKeepPreviousData,
}: LocalQueryOptions<Data>): UseQueryResult<Data> {
  const { database } = useAccount();
  return useQuery({
    queryKey: key,
    queryFn: () => read(database),
    meta: { tables },
    staleTime: Infinity,
    // Not cached after unmount: a form that opens again must start from the current row.
    gcTime: 0,
    placeholderData: shouldKeepPreviousData ? keepPreviousData : undefined,
  });
}
