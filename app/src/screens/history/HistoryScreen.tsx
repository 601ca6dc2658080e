import { FlashList, type FlashListRef } from '@shopify/flash-list';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState, NoResults } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncBanner } from '../../components/SyncBanner';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { SPACING } from '../../constants/layout';
import { searchChats, type ChatSummary } from '../../database/chatsSearch';
import { useOpenChat } from '../../hooks/useOpenChat';
import { usePagedLocalQuery } from '../../hooks/usePagedLocalQuery';
import { formatSectionTitle } from './chatLabels';
import { ChatRow } from './ChatRow';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { startNewChat } = useOpenChat();
  const listRef = useRef<FlashListRef<ChatSummary>>(null);
  const [inputText, setInputText] = useState('');
  const searchText = inputText.trim();
  const { query, loadNextPage } = usePagedLocalQuery({
    key: ['chats', searchText],
    tables: ['chats', 'messages'],
    readPage: (reader, page) => searchChats(reader, searchText, page),
  });
  const chats = query.data ?? [];

  function changeSearch(text: string): void {
    setInputText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  /** Search results form one section, and the full list has one per period. */
  function getSectionTitle(chat: ChatSummary | undefined): string {
    if (!chat) return '';
    if (!searchText) return formatSectionTitle(chat.updatedAt);
    return t(query.hasNextPage ? 'history.partialChatCount' : 'history.chatCount', { count: chats.length });
  }

  function renderChat({ item: chat, index }: { item: ChatSummary; index: number }): ReactElement {
    const sectionTitle = getSectionTitle(chat);
    const isFirst = sectionTitle !== getSectionTitle(chats[index - 1]);
    return (
      <>
        {isFirst && <SectionHeader title={sectionTitle} />}
        <CardSegment isFirst={isFirst} isLast={sectionTitle !== getSectionTitle(chats[index + 1])}>
          <ChatRow chat={chat} searchText={searchText} />
        </CardSegment>
      </>
    );
  }

  function renderList(): ReactNode {
    return (
      <FlashList
        ref={listRef}
        data={chats}
        keyExtractor={(chat) => chat.id}
        renderItem={renderChat}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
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
      <Header title={t('history.title')}>
        <IconButton icon={SquarePen} label={t('ask.newChat')} onPress={startNewChat} />
      </Header>
      <SyncBanner />
      <SearchField
        label={t('history.search')}
        value={inputText}
        style={styles.search}
        onChangeText={changeSearch}
      />
      <QueryView query={query}>{chats.length > 0 ? renderList : renderEmptyState}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
