import { MAX_CHAT_TITLE_LENGTH } from '@primed/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { HighlightedText } from '../../components/HighlightedText';
import { SwipeableRow, type RowAction } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING } from '../../constants/layout';
import { createChatTitle, deleteChat, updateChat } from '../../database/chats';
import type { ChatSummary } from '../../database/chatsSearch';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useOpenChat } from '../../hooks/useOpenChat';
import { useAccount } from '../../store/AuthContext';
import { useChatService } from '../../store/ChatProvider';
import { confirmAction, promptText } from '../../store/overlayStore';
import { createPreview, formatChatTime } from './chatLabels';

export const ChatRow = memo(function ChatRow({
  chat,
  searchText,
}: {
  chat: ChatSummary;
  searchText: string;
}): ReactNode {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { stopAnswer } = useChatService();
  const { openChat } = useOpenChat();
  const deletion = useLocalMutation(deleteChat);

  function showChat(): void {
    Keyboard.dismiss();
    openChat(chat.id, chat.matchingMessageId);
  }

  function promptForTitle(): void {
    promptText({
      title: t('history.rename.title'),
      fieldLabel: t('history.rename.fieldLabel'),
      confirmLabel: t('common.save'),
      initialValue: chat.title,
      maxLength: MAX_CHAT_TITLE_LENGTH,
      onSubmit: (text) =>
        database.runTransaction((transaction) =>
          updateChat(transaction, chat.id, { title: createChatTitle(text) }),
        ),
    });
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('history.deletion.title'),
      message: t('history.deletion.message', { title: chat.title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    stopAnswer(chat.id);
    deletion.mutate(chat.id);
  }

  const actions: RowAction[] = [
    { icon: Pencil, label: t('common.rename'), onPress: promptForTitle },
    { icon: Trash, label: t('common.delete'), isDestructive: true, onPress: confirmDeletion },
  ];
  return (
    <SwipeableRow itemId={chat.id} title={chat.title} actions={actions} onPress={showChat}>
      {(pressProps) => (
        <Touchable style={styles.row} {...pressProps}>
          <View style={styles.heading}>
            <HighlightedText
              text={chat.title}
              searchText={searchText}
              variant="bodyStrong"
              numberOfLines={2}
              style={styles.title}
            />
            <Text variant="caption" color="textSecondary" style={styles.time}>
              {formatChatTime(chat.updatedAt)}
            </Text>
          </View>
          <HighlightedText
            text={createPreview(chat.previewText, searchText)}
            searchText={searchText}
            variant="caption"
            color="textSecondary"
            numberOfLines={searchText ? 2 : 1}
          />
        </Touchable>
      )}
    </SwipeableRow>
  );
});

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: 13 },
  heading: { flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
  time: { marginTop: 2 },
});
