import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { ScreenScrollView } from '../../components/Screen';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { VirtualList, type VirtualListRef } from '../../components/VirtualList';
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../../constants/layout';
import type { Page, Reader } from '../../database/localDatabase';
import { TEAM_TABLES } from '../../database/sharedItems';
import type { ItemSummary } from '../../database/sharedItemsView';
import type { CachedTeam } from '../../database/teams';
import { usePagedLocalQuery } from '../../hooks/usePagedLocalQuery';
import { AvailabilityFooter } from './AvailabilityFooter';
import { FirstDownloadState } from './FirstDownloadState';
import { ItemRow } from './ItemRow';

interface ItemListProps {
  team: CachedTeam;
  /** Must include every argument of `readPage`. */
  queryKey: unknown[];
  readPage(reader: Reader, page: Page): Promise<ItemSummary[]>;
  searchText?: string;
  emptyState: ReactNode;
  /** Shown over the rows, and not over `emptyState`. */
  floatingButton?: ReactNode;
}

export function ItemList({
  team,
  queryKey,
  readPage,
  searchText,
  emptyState,
  floatingButton,
}: ItemListProps): ReactNode {
  const { query, loadNextPage } = usePagedLocalQuery({ key: queryKey, tables: TEAM_TABLES, readPage });
  const listRef = useRef<VirtualListRef<ItemSummary>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [searchText]);

  function renderItems(items: ItemSummary[]): ReactNode {
    if (items.length === 0 && team.refreshedAt === null) return <FirstDownloadState />;
    if (items.length === 0)
      return <ScreenScrollView refreshControl={<SyncRefreshControl />}>{emptyState}</ScreenScrollView>;
    return (
      <>
        <VirtualList
          ref={listRef}
          data={items}
          keyExtractor={(item) => item.id}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
              <ItemRow team={team} item={item} searchText={searchText} />
            </CardSegment>
          )}
          ListFooterComponent={<AvailabilityFooter team={team} />}
          refreshControl={<SyncRefreshControl />}
          contentContainerStyle={styles.content}
          onEndReached={loadNextPage}
        />
        {floatingButton}
      </>
    );
  }

  return <QueryView query={query}>{renderItems}</QueryView>;
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
