import History from 'lucide-react-native/icons/history';
import LibraryBig from 'lucide-react-native/icons/library-big';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { BrandMark } from '../../components/BrandMark';
import { TabHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { FONTS, MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { findChatWithMessages } from '../../database/chats';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useOpenChat } from '../../hooks/useOpenChat';
import { useAppNavigation } from '../../navigation/screenParams';
import { useChatService } from '../../store/ChatProvider';
import { useTabBarHeight } from './ChatScrollView';
import { Composer } from './Composer';
import { EmptyChat } from './EmptyChat';
import { MessageList } from './MessageList';
import { useChatSource } from './useChatSource';

export function AskScreen(): ReactNode {
  const { draft } = useChatService();
  const chatId = useStore(draft, (state) => state.chatId);
  const anchorMessageId = useStore(draft, (state) => state.anchorMessageId);
  const chatQuery = useLocalQuery({
    key: ['chat', chatId],
    tables: ['chats', 'messages'],
    read: async (reader) => (chatId ? findChatWithMessages(reader, chatId) : null),
  });
  const source = useChatSource(chatQuery.data ?? undefined);
  const tabBarHeight = useTabBarHeight();
  const [viewportHeight, setViewportHeight] = useState(useWindowDimensions().height);

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another can measure 0.
    if (layout.height > 0) setViewportHeight(layout.height);
  }

  return (
    <Screen>
      <AskHeader />
      <View style={styles.body} onLayout={measureViewport}>
        <QueryView query={chatQuery}>
          {(chat) =>
            chat?.messages.length ? (
              <MessageList
                key={chat.id}
                messages={chat.messages}
                anchorMessageId={anchorMessageId}
                source={source.selection}
                viewportHeight={viewportHeight}
              />
            ) : (
              <EmptyChat source={source} />
            )
          }
        </QueryView>
      </View>
      <KeyboardStickyView offset={{ opened: tabBarHeight }}>
        <Composer source={source} isFollowUp={Boolean(chatQuery.data)} />
      </KeyboardStickyView>
    </Screen>
  );
}

function AskHeader(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { startNewChat } = useOpenChat();

  function openScreen(name: 'Guidelines' | 'History'): void {
    Keyboard.dismiss();
    navigation.navigate(name);
  }

  const title = (
    <View style={styles.brand}>
      <BrandMark size={28} />
      <Text
        role="heading"
        variant="heading"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.appName}
      >
        {t('common.appName')}
      </Text>
    </View>
  );
  return (
    <TabHeader title={title}>
      <IconButton icon={LibraryBig} label={t('ask.guidelines')} onPress={() => openScreen('Guidelines')} />
      <IconButton icon={History} label={t('history.title')} onPress={() => openScreen('History')} />
      <IconButton icon={SquarePen} label={t('ask.newChat')} onPress={startNewChat} />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  appName: { fontFamily: FONTS.bold },
});
