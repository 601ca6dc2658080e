import { collapseWhitespace } from '@primed/domain';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toasts';
import { saveNote } from '../../database/notes';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { playSuccessHaptic } from '../../services/haptics';
import { convertMarkdownToNoteHtml } from '../../services/markdown/convertMarkdownToNoteHtml';

/** Returns a function that saves `markdown` as a new note at the root and reports the result in a toast. */
export function useSaveToNotes(): (note: { title: string; markdown: string }) => void {
  const { t } = useTranslation();
  const { mutate } = useLocalMutation(saveNote);

  function reportSuccess(): void {
    playSuccessHaptic();
    showToast(t('notes.savedToNotes'));
  }

  return ({ title, markdown }) =>
    mutate(
      { id: randomUUID(), title: collapseWhitespace(title), html: convertMarkdownToNoteHtml(markdown) },
      { onSuccess: reportSuccess },
    );
}
