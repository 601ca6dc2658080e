import type { EditorBridge } from '@10play/tentap-editor';
import type { RichTextAdapter, RichTextViewProps } from '@primed/app/src/device/richText';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from 'react';

interface WebViewHandle {
  postMessage(message: string): void;
  injectJavaScript(script: string): void;
  requestFocus(): void;
}

/** Builds the editor's page with the globals and style sheets that TenTap injects into a WebView. */
function buildFramePage({ customSource = '', initialContent, bridgeExtensions = [] }: EditorBridge): string {
  const configEntries = bridgeExtensions.map(({ name, config, extendConfig }) => [
    name,
    { optionsConfig: config, extendConfig },
  ]);
  const globals = JSON.stringify({
    initialContent,
    editable: true,
    contentInjected: true,
    bridgeExtensionConfigMap: JSON.stringify(Object.fromEntries(configEntries)),
    whiteListBridgeExtensions: bridgeExtensions.map(({ name }) => name),
  });
  const injectedMarkup = `
    <script>
      Object.assign(window, ${globals.replaceAll('<', '\\u003c')});
      window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) };
    </script>
    <style>${bridgeExtensions.map(({ extendCSS }) => extendCSS).join('')}</style>`;
  return customSource.replace('<title>', () => `${injectedMarkup}<title>`);
}

/** Runs the real TenTap page in an iframe, which stands in for the WebView. */
function BrowserRichTextView({ editor }: RichTextViewProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [page] = useState(() => buildFramePage(editor));

  useImperativeHandle(
    editor.webviewRef as Ref<WebViewHandle>,
    () => ({
      postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message),
      requestFocus: () => frameRef.current?.focus(),
      injectJavaScript(text) {
        const frameDocument = frameRef.current?.contentDocument;
        frameDocument?.head
          .appendChild(Object.assign(frameDocument.createElement('script'), { text }))
          .remove();
      },
    }),
    [],
  );

  const forwardMessage = useEffectEvent(({ source, data }: MessageEvent) => {
    if (source !== frameRef.current?.contentWindow) return;
    const message = JSON.parse(data);
    editor.bridgeExtensions?.forEach((extension) => extension.onEditorMessage?.(message, editor));
  });
  useEffect(() => {
    const handleMessage = (event: MessageEvent): void => forwardMessage(event);
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, []);

  return (
    <iframe ref={frameRef} title="Note editor" srcDoc={page} style={{ flex: 1, minHeight: 0, border: 0 }} />
  );
}

export const browserRichText: RichTextAdapter = { RichTextView: BrowserRichTextView };
