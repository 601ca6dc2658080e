import type { EditorBridge } from '@10play/tentap-editor';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { NoteSession } from '../../../services/notes/noteSession';
import { confirmAction } from '../../../store/overlayStore';

// TenTap's getHTML never settles if the WebView is gone.
const EDITOR_REPLY_TIMEOUT_MS = 2000;

/** Saves when the app leaves the foreground, and holds the screen open until the last edit is saved. */
export function useSaveOnExit(session: NoteSession, editorRef: RefObject<EditorBridge | null>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isClosingRef = useRef(false);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', async (state) => {
      if (state === 'active') return;
      // The system can suspend the app before the editor replies, so the known edits are saved first.
      await session.saveEdits();
      await waitForPendingEdits(editorRef.current);
      await session.saveEdits();
    });
    return () => subscription.remove();
  }, [editorRef, session]);

  function confirmDiscard(): Promise<boolean> {
    return confirmAction({
      title: t('notes.editor.discardTitle'),
      message: t('notes.editor.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  // Always on: an edit can be in transit from the WebView while the draft looks saved.
  usePreventRemove(true, async ({ data }) => {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    // The navigator dismisses the keyboard only for native text inputs.
    editorRef.current?.blur();
    await waitForPendingEdits(editorRef.current);
    if ((await session.finishEditing()) || (await confirmDiscard())) navigation.dispatch(data.action);
    isClosingRef.current = false;
  });
}

/** Messages from the WebView arrive in order, so its reply to any request follows all of its earlier edits. */
function waitForPendingEdits(editor: EditorBridge | null): Promise<void> {
  return new Promise((resolve) => {
    if (!editor) return resolve();
    const timer = setTimeout(resolve, EDITOR_REPLY_TIMEOUT_MS);
    void editor.getHTML().then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
