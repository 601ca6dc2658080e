import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { showErrorToast } from '../components/toasts';
import type { LocalDatabase } from '../database/localDatabase';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query runs again after a write to one of `tables`. */
    queryMeta: { tables: string[] };
    /** A failed mutation shows a toast, unless its screen shows the error. */
    mutationMeta: { isErrorShownInline: boolean };
  }
}

interface QueryProviderProps {
  database?: LocalDatabase;
  children: ReactNode;
}

/** Provides a query cache that lives as long as this component, so one account never sees another's rows. */
export function QueryProvider({ database, children }: QueryProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () => database?.addChangeListener((tableNames) => void refetchQueries(queryClient, tableNames)),
    [database, queryClient],
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.isErrorShownInline) showErrorToast(error);
      },
    }),
  });
}

async function refetchQueries(queryClient: QueryClient, changedTables: string[]): Promise<void> {
  const filters: Parameters<QueryClient['cancelQueries']>[0] = {
    predicate: (query) => query.meta?.tables.some((table) => changedTables.includes(table)) ?? false,
  };
  // Invalidation alone would reuse a first fetch that is in flight, and that fetch may predate the write.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
