import { randomUUID } from 'expo-crypto';
import { fetch } from 'expo/fetch';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { FailureScreen } from '../components/FailureScreen';
import { getDraft, type Draft } from '../database/drafts';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { createChatService, type ChatService } from '../services/chat/chatService';
import { useAccount } from './AuthContext';

const ChatContext = createContext<ChatService | null>(null);

/** Provides the account's ChatService, once the stored draft has been read. */
export function ChatProvider({ children }: { children: ReactNode }): ReactNode {
  const {
    data: draft,
    isError,
    refetch,
  } = useLocalQuery({ key: ['initialDraft'], tables: [], read: getDraft });
  if (draft) return <ChatServiceProvider initialDraft={draft}>{children}</ChatServiceProvider>;
  return isError && <FailureScreen onRetry={refetch} />;
}

function ChatServiceProvider({
  initialDraft,
  children,
}: {
  initialDraft: Draft;
  children: ReactNode;
}): ReactNode {
  const account = useAccount();
  const [chatService] = useState(() =>
    createChatService({
      ...account,
      initialDraft,
      fetch,
      createId: randomUUID,
      onTeamNotFound: account.sync.syncNow,
    }),
  );
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      state === 'active' ? chatService.handleForeground() : chatService.handleBackground(),
    );
    return () => subscription.remove();
  }, [chatService]);
  return <ChatContext value={chatService}>{children}</ChatContext>;
}

export function useChatService(): ChatService {
  const chatService = use(ChatContext);
  if (!chatService) throw new Error('useChatService was called outside ChatProvider');
  return chatService;
}
