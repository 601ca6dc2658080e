import {
  BlockquoteBridge,
  BoldBridge,
  BridgeExtension,
  BulletListBridge,
  CodeBridge,
  CoreBridge,
  HardBreakBridge,
  HeadingBridge,
  HistoryBridge,
  ItalicBridge,
  LinkBridge,
  ListItemBridge,
  OrderedListBridge,
  PlaceholderBridge,
  StrikeBridge,
  TaskListBridge,
  UnderlineBridge,
} from '@10play/tentap-editor';
import { sanitizePastedHtml } from '@primed/domain';
import { t } from '../../../localization/i18n';
import { buildInsertionScript, type EditorPageMessage } from '../../../services/notes/editorPage';

// Their Markdown shortcuts would consume operators, as in "2.4 * 1.9 * 1000" and "> 480 s".
const BRIDGES_WITHOUT_SHORTCUTS = [
  BoldBridge,
  ItalicBridge,
  StrikeBridge,
  HeadingBridge,
  BlockquoteBridge,
].map((bridge) => bridge.extendExtension({ addInputRules: null, addPasteRules: null }));

interface EditorPageListeners {
  /** Called after each load of the page. TenTap loads it twice on iOS. */
  onLoad(): void;
  onEdit(html: string): void;
}

/** Lists the editor's extensions. Images and colors are omitted: they load remote content or ignore the theme. */
export function createEditorExtensions({ onLoad, onEdit }: EditorPageListeners): BridgeExtension[] {
  const pageBridge = new BridgeExtension<object, object, EditorPageMessage>({
    forceName: 'notePage',
    onEditorMessage({ type, payload }, editor) {
      if (type === 'note-ready') onLoad();
      if (type === 'note-edited') onEdit(payload);
      if (type === 'note-pasted') editor.injectJS(buildInsertionScript(sanitizePastedHtml(payload)));
      return false;
    },
  });
  return [
    CoreBridge,
    ...BRIDGES_WITHOUT_SHORTCUTS,
    UnderlineBridge,
    CodeBridge,
    BulletListBridge,
    OrderedListBridge,
    TaskListBridge,
    ListItemBridge,
    HardBreakBridge,
    HistoryBridge,
    LinkBridge.configureExtension({ defaultProtocol: 'https' }).extendExtension({ inclusive: false }),
    PlaceholderBridge.configureExtension({ placeholder: t('notes.editor.placeholder') }),
    pageBridge,
  ];
}
