import type { Draft } from '../database/drafts';
import { openTab, useAppNavigation } from '../navigation/screenParams';
import { useChatService } from '../store/ChatProvider';

interface ChatNavigation {
  /** Opens at `anchorMessageId`, or else at the last turn. */
  openChat(chatId: string, anchorMessageId?: string | null): void;
  /** Keeps the team that was last chosen for a new chat. */
  startNewChat(): void;
  /** Starts a chat in which `sharedItemId` is retrieved first for every question. */
  startTeamChat(source: { teamId: string; sharedItemId?: string | null }): void;
}

/** Returns functions that show a chat in the Ask tab, from any screen inside ChatProvider. */
export function useOpenChat(): ChatNavigation {
  const navigation = useAppNavigation();
  const { draft } = useChatService();

  function showAskScreen(changes: Partial<Draft>): void {
    draft.setState(changes);
    openTab(navigation, 'Ask');
  }

  return {
    openChat: (chatId, anchorMessageId = null) => showAskScreen({ chatId, anchorMessageId }),
    startNewChat: () =>
      showAskScreen({
        chatId: null,
        newChatSource: { ...draft.getState().newChatSource, sharedItemId: null },
      }),
    startTeamChat: ({ teamId, sharedItemId = null }) =>
      showAskScreen({ chatId: null, newChatSource: { teamId, sharedItemId } }),
  };
}
