import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState, NoResults } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { VirtualList, type VirtualListRef } from '../../components/VirtualList';
import { SPACING } from '../../constants/layout';
import { searchChats, type ChatSummary } from '../../database/chatsSearch';
import { useOpenChat } from '../../hooks/useOpenChat';
import { usePagedLocalQuery } from '../../hooks/usePagedLocalQuery';
import { formatSectionTitle } from './chatLabels';
import { ChatRow } from './ChatRow';

/** Carries the search that found it, because a row stays on screen while the next search loads. */
interface HistoryRow {
  chat: ChatSummary;
  searchText: string;
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { startNewChat } = useOpenChat();
  const listRef = useRef<VirtualListRef<HistoryRow>>(null);
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const { query, loadNextPage } = usePagedLocalQuery({
    key: ['chats', searchText],
    tables: ['chats', 'messages'],
    readPage: async (reader, page) =>
      (await searchChats(reader, searchText, page)).map((chat) => ({ chat, searchText })),
  });
  const rows = query.data ?? [];

  function changeSearch(text: string): void {
    setInputText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  /** Search results form one section, and the full list has one per period. */
  function getSectionTitle(row: HistoryRow | undefined): string {
    if (!row) return '';
    if (!row.searchText) return formatSectionTitle(row.chat.updatedAt);
    return t(query.hasNextPage ? 'history.partialChatCount' : 'history.chatCount', { count: rows.length });
  }

  function renderRow({ item: row, index }: { item: HistoryRow; index: number }): ReactElement {
    const sectionTitle = getSectionTitle(row);
    const isFirst = sectionTitle !== getSectionTitle(rows[index - 1]);
    return (
      <>
        {isFirst && <SectionHeader title={sectionTitle} />}
        <CardSegment isFirst={isFirst} isLast={sectionTitle !== getSectionTitle(rows[index + 1])}>
          <ChatRow {...row} />
        </CardSegment>
      </>
    );
  }

  function renderList(): ReactNode {
    return (
      <VirtualList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.chat.id}
        renderItem={renderRow}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.list}
        onEndReached={loadNextPage}
      />
    );
  }

  function renderEmptyState(): ReactNode {
    return (
      <ScreenScrollView refreshControl={<SyncRefreshControl />}>
        {searchText || query.isPlaceholderData ? (
          <NoResults />
        ) : (
          <EmptyState icon={MessagesSquare} title={t('history.empty.title')} hint={t('history.empty.hint')}>
            <Button label={t('history.empty.action')} onPress={startNewChat} />
          </EmptyState>
        )}
      </ScreenScrollView>
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('history.title')}>
        <IconButton icon={SquarePen} label={t('ask.newChat')} onPress={startNewChat} />
      </ScreenHeader>
      <SyncBanner />
      <SearchField
        label={t('history.search')}
        value={inputText}
        style={styles.search}
        onChangeText={changeSearch}
      />
      <QueryView query={query}>{rows.length > 0 ? renderList : renderEmptyState}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
