import { editorHtml, useEditorBridge, type EditorBridge } from '@10play/tentap-editor';
import { sanitizeNoteHtml } from '@primed/domain';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useTheme } from '../../../constants/theme';
import { buildEditorCss } from '../../../services/notes/editorCss';
import { buildEditorPage } from '../../../services/notes/editorPage';
import type { NoteSession } from '../../../services/notes/noteSession';
import { createEditorExtensions } from './editorExtensions';
import { useEditorFontCss } from './useEditorFontCss';

/** Creates a themed TenTap editor that starts from the current body of `session` and reports each edit to it. */
export function useNoteEditor(session: NoteSession): { editor: EditorBridge; isLoaded: boolean } {
  const { t } = useTranslation();
  const theme = useTheme();
  const [loadedHtml] = useState(session.store.getState().draft.html);
  const [loadCount, setLoadCount] = useState(0);

  const pageOptions = useMemo(
    () => ({
      customSource: buildEditorPage(editorHtml, t('notes.editor.bodyLabel')),
      initialContent: sanitizeNoteHtml(loadedHtml ?? ''),
      bridgeExtensions: createEditorExtensions({
        onLoad: () => setLoadCount((count) => count + 1),
        onEdit: (html) => session.editBody(html, loadedHtml),
      }),
    }),
    [loadedHtml, session, t],
  );
  const editor = useEditorBridge({
    ...pageOptions,
    theme: { webview: { backgroundColor: theme.colors.background } },
  });

  useStyleSheet(editor, loadCount, 'note-font', useEditorFontCss());
  useStyleSheet(editor, loadCount, 'note-theme', buildEditorCss(theme, useWindowDimensions().fontScale));
  return { editor, isLoaded: loadCount > 0 };
}

/** Injects `css` as the style sheet `tag` whenever it changes or the page loads again. */
function useStyleSheet(editor: EditorBridge, loadCount: number, tag: string, css: string | undefined): void {
  const injectCss = useEffectEvent((text: string) => editor.injectCSS(text, tag));
  useEffect(() => {
    if (loadCount > 0 && css) injectCss(css);
  }, [css, loadCount]);
}
