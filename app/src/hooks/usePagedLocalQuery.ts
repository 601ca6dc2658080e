import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { Page, Reader } from '../database/localDatabase';
import { useAccount } from '../store/AuthContext';

const PAGE_SIZE = 50;

interface PagedLocalQueryOptions<Row> {
  key: unknown[];
  tables: string[];
  readPage(reader: Reader, page: Page): Promise<Row[]>;
}

interface PagedLocalQuery<Row> {
  /** `data` holds the rows of all loaded pages. */
  query: UseInfiniteQueryResult<Row[]>;
  loadNextPage(): void;
}

/** Like `useLocalQuery`, for a list that loads as it scrolls. The previous rows stay while a changed `key` loads. */
export function usePagedLocalQuery<Row>({
  key,
  tables,
  readPage,
}: PagedLocalQueryOptions<Row>): PagedLocalQuery<Row> {
  const { database } = useAccount();
  const navigation = useNavigation();
  const query = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => readPage(database, { limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length < PAGE_SIZE ? undefined : offset + PAGE_SIZE,
    select: flattenPages<Row>,
    meta: { tables },
    staleTime: Infinity,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  return {
    query,
    loadNextPage() {
      // A covered list can measure no height, and then reports its end after every page.
      if (navigation.isFocused() && query.hasNextPage && !query.isFetching) void query.fetchNextPage();
    },
  };
}

function flattenPages<Row>({ pages }: { pages: Row[][] }): Row[] {
  return pages.flat();
}
