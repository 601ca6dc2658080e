import type { ChatData, SharedItem, Team } from '@primed/domain';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { toSourceFields, updateChat } from '../../database/chats';
import type { SourceSelection } from '../../database/drafts';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { useSharedItem, useTeams } from '../../hooks/useTeams';
import { useChatService } from '../../store/ChatProvider';

export interface ChatSourceState {
  /** What the next question uses: the stored selection without a team or item that is gone. */
  selection: SourceSelection;
  teams: Team[];
  item: SharedItem | undefined;
  isTeamLost: boolean;
  selectSource(selection: SourceSelection): void;
}

/** Resolves the source of `chat`, or of the new chat if there is none. */
export function useChatSource(chat: { id: string; data: ChatData } | undefined): ChatSourceState {
  const { draft } = useChatService();
  const newChatSource = useStore(draft, (state) => state.newChatSource);
  const storedSelection = chat?.data ?? newChatSource;
  const { data: teams } = useTeams();
  const { data: localItem } = useSharedItem(storedSelection.sharedItemId ?? '');
  const sourceUpdate = useLocalMutation(
    (transaction, input: { chatId: string; selection: SourceSelection }) =>
      updateChat(transaction, input.chatId, toSourceFields(input.selection)),
  );

  const team = teams?.find(({ id }) => id === storedSelection.teamId);
  const item = (team && localItem?.serverItem) ?? undefined;
  const teamId = team?.id ?? null;
  const sharedItemId = item?.id ?? null;
  return {
    selection: useMemo(() => ({ teamId, sharedItemId }), [teamId, sharedItemId]),
    teams: teams ?? [],
    item,
    isTeamLost: Boolean(chat?.data.teamId && teams && !team),
    selectSource(selection) {
      if (chat) sourceUpdate.mutate({ chatId: chat.id, selection });
      else draft.setState({ newChatSource: selection });
    },
  };
}
