import { createContext, use, useState, type ReactNode } from 'react';
import { EMPTY_DRAFT } from '../database/drafts';
import { createDraftStore, type DraftStore } from '../services/chat/draftStore';
import { useAccount } from './AuthContext';

const ChatContext = createContext<{ draft: DraftStore } | null>(null);

export function ChatProvider({ children }: { children: ReactNode }): ReactNode {
  const { database } = useAccount();
  const [chatService] = useState(() => ({ draft: createDraftStore(database, EMPTY_DRAFT) }));
  return <ChatContext value={chatService}>{children}</ChatContext>;
}

export function useChatService(): { draft: DraftStore } {
  const chatService = use(ChatContext);
  if (!chatService) throw new Error('useChatService was called outside ChatProvider');
  return chatService;
}
