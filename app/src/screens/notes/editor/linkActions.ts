import type { EditorBridge } from '@10play/tentap-editor';
import { isAllowedLinkUrl, normalizeLinkUrl } from '@primed/domain';
import escapeHtml from 'escape-html';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Pencil from 'lucide-react-native/icons/pencil';
import Unlink from 'lucide-react-native/icons/unlink';
import { showErrorToast } from '../../../components/toasts';
import { t } from '../../../localization/i18n';
import { buildInsertionScript } from '../../../services/notes/editorPage';
import { promptText, showActionSheet } from '../../../store/overlayStore';

const MAX_URL_LENGTH = 2000;

/** Offers to open, edit or remove the link at the selection. Without one, asks for the address of a new link. */
export function showLinkActions(editor: EditorBridge): void {
  const { activeLink } = editor.getEditorState();
  if (!activeLink) return promptLink(editor);
  const opening = {
    icon: ExternalLink,
    label: t('notes.link.open'),
    onPress: () => openURL(activeLink).catch(showErrorToast),
  };
  editor.blur();
  showActionSheet({
    title: t('notes.toolbar.link'),
    subtitle: activeLink,
    actions: [
      ...(isAllowedLinkUrl(activeLink) ? [opening] : []),
      { icon: Pencil, label: t('notes.link.edit'), onPress: () => promptLink(editor) },
      { icon: Unlink, label: t('notes.link.remove'), isDestructive: true, onPress: () => editor.setLink('') },
    ],
  });
}

function promptLink(editor: EditorBridge): void {
  const { activeLink, canSetLink: hasSelection } = editor.getEditorState();
  promptText({
    title: t(activeLink ? 'notes.link.edit' : 'notes.link.add'),
    fieldLabel: t('notes.link.fieldLabel'),
    placeholder: t('notes.link.placeholder'),
    confirmLabel: t('common.save'),
    initialValue: activeLink,
    maxLength: MAX_URL_LENGTH,
    async onSubmit(address) {
      const url = normalizeLinkUrl(address);
      if (hasSelection || activeLink) return editor.setLink(url);
      // The text is the whole URL, because the editor would relink a bare domain with http.
      editor.injectJS(buildInsertionScript(`<a href="${escapeHtml(url)}">${escapeHtml(url)}</a>`));
      editor.focus(null);
    },
  });
}
