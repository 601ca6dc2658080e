import { isRecordComplete } from '@primed/domain';
import { useStore } from 'zustand';
import { useChatService } from '../../store/ChatProvider';

/** Returns true while `chatId` has an answer in progress. */
export function useIsAnswering(chatId: string | null): boolean {
  return useStore(useChatService().answers, (answers) =>
    Object.values(answers).some((answer) => answer.chatId === chatId && !isRecordComplete(answer)),
  );
}
