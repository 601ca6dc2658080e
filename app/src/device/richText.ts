import type { EditorBridge } from '@10play/tentap-editor';
import type { ComponentType } from 'react';

export interface RichTextViewProps {
  /** The view loads its `customSource` and `initialContent` on mount. */
  editor: EditorBridge;
  /** Called when the system has ended the view's web process. The view stays blank until it is mounted again. */
  onTerminate(): void;
}

export interface RichTextAdapter {
  RichTextView: ComponentType<RichTextViewProps>;
}
