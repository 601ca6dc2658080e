import { containsRecordNumber } from '@primed/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { SourceSelection } from '../../database/drafts';
import { useChatService } from '../../store/ChatProvider';
import { confirmAction } from '../../store/overlayStore';

interface DraftSubmission {
  /** Resolves with false if the user chose to edit a question that may hold a record number. */
  sendDraft(): Promise<boolean>;
  /** Abandons a submission that is still uploading, and clears `error`. */
  cancelSubmission(): void;
  isPending: boolean;
  error: Error | null;
}

export function useSendDraft(source: SourceSelection): DraftSubmission {
  const { t } = useTranslation();
  const chatService = useChatService();
  const {
    mutate,
    reset,
    variables: abortController,
    isPending,
    error,
  } = useMutation({
    mutationFn: ({ signal }: AbortController) => chatService.sendDraft(source, signal),
    meta: { isErrorShownInline: true },
  });

  function confirmRecordNumber(): Promise<boolean> {
    return confirmAction({
      title: t('ask.recordNumber.title'),
      message: t('ask.recordNumber.message'),
      confirmLabel: t('ask.recordNumber.confirm'),
      cancelLabel: t('ask.recordNumber.edit'),
      isDestructive: true,
    });
  }

  return {
    isPending,
    error,
    async sendDraft() {
      if (containsRecordNumber(chatService.draft.getState().text) && !(await confirmRecordNumber()))
        return false;
      Keyboard.dismiss();
      abortController?.abort();
      mutate(new AbortController());
      return true;
    },
    cancelSubmission() {
      abortController?.abort();
      reset();
    },
  };
}
