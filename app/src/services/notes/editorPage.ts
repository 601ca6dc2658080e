/** What EDITOR_SCRIPT posts to the app. */
export type EditorPageMessage =
  { type: 'note-ready'; payload?: undefined } | { type: 'note-edited' | 'note-pasted'; payload: string };

// The page is one string with inline scripts and styles, so it needs no network source at all.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline'",
  "script-src-attr 'none'",
  "style-src 'unsafe-inline'",
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/*
 * Runs in the WebView beside TenTap, on the Tiptap instance that its element exposes as `editor`.
 *
 * - `note-edited` carries the HTML of every change. TenTap's `onChange` carries none, needs a round trip that
 *   never ends once the WebView is gone, and also fires without a change.
 * - `note-pasted` hands pasted or dropped HTML to the app, which sanitizes it and calls `insertNoteHtml`.
 */
const EDITOR_SCRIPT = `
  function connectEditor(editor, label) {
    const { view } = editor;
    const postMessage = (type, payload) => window.ReactNativeWebView.postMessage(JSON.stringify({ type, payload }));

    function forwardHtml(event, dataTransfer) {
      const html = dataTransfer && dataTransfer.getData('text/html');
      if (!html) return false;
      event.preventDefault();
      postMessage('note-pasted', html);
      return true;
    }

    function forwardDrop(event) {
      const target = view.posAtCoords({ left: event.clientX, top: event.clientY });
      if (target) editor.commands.setTextSelection(target.pos);
      return forwardHtml(event, event.dataTransfer);
    }

    view.setProps({
      attributes: { role: 'textbox', 'aria-multiline': 'true', 'aria-label': label },
      handleDOMEvents: {
        paste: (_view, event) => forwardHtml(event, event.clipboardData),
        drop: (_view, event) => !view.dragging && forwardDrop(event),
      },
    });
    editor.on('update', ({ transaction }) => transaction.docChanged && postMessage('note-edited', editor.getHTML()));
    window.insertNoteHtml = (html) => view.pasteHTML(html);
    window.addEventListener('resize', () => editor.isFocused && editor.commands.scrollIntoView());
    postMessage('note-ready');
  }

  function waitForEditor(label) {
    new MutationObserver((_mutations, observer) => {
      const element = document.querySelector('.ProseMirror');
      if (!element) return;
      observer.disconnect();
      connectEditor(element.editor, label);
    }).observe(document.documentElement, { childList: true, subtree: true });
  }
`;

/** Adds the content security policy and EDITOR_SCRIPT to `tenTapHtml`. `label` names the text box. */
export function buildEditorPage(tenTapHtml: string, label: string): string {
  return tenTapHtml.replace(
    '<title>',
    () => `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
      <script>${EDITOR_SCRIPT} waitForEditor(${JSON.stringify(label)});</script><title>`,
  );
}

/** Builds the script that inserts `sanitizedHtml` at the selection. */
export function buildInsertionScript(sanitizedHtml: string): string {
  return `window.insertNoteHtml(${JSON.stringify(sanitizedHtml)}); true;`;
}
