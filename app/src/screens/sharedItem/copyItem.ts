import type { SharedItemContent } from '@primed/domain';
import { setStringAsync } from 'expo-clipboard';
import { showErrorToast, showToast } from '../../components/toasts';
import { t } from '../../localization/i18n';
import { convertMarkdownToText } from '../../services/markdown/convertMarkdownToText';

/** Copies the title, body and steps to the clipboard as plain text. */
export function copyItem({ title, body, items }: SharedItemContent): void {
  const steps = items?.map((step, index) => `${index + 1}. ${step.text}`).join('\n');
  const text = [title, convertMarkdownToText(body), steps].filter(Boolean).join('\n\n');
  setStringAsync(text).then(() => showToast(t('sharedItem.copied')), showErrorToast);
}
