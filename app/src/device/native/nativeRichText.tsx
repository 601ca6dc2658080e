import { RichText } from '@10play/tentap-editor';
import type { ReactNode } from 'react';
import type { RichTextAdapter, RichTextViewProps } from '../richText';

function NativeRichTextView({ editor, onTerminate }: RichTextViewProps): ReactNode {
  return (
    <RichText
      editor={editor}
      // The WebView opens a URL outside this list in another app, without asking the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === 'about:blank'}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // The style sheet already applies the system font scale.
      textZoom={100}
      overScrollMode="never"
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
    />
  );
}

export const nativeRichText: RichTextAdapter = { RichTextView: NativeRichTextView };
