import { openBrowserAsync } from 'expo-web-browser';
import { t } from '../../localization/i18n';
import { showToast } from '../toasts';

/** Opens `url` in the in-app browser, and shows a toast if the phone cannot. */
export function openWebPage(url: string): void {
  openBrowserAsync(url).catch(() => showToast(t('sources.markdown.linkFailed'), 'error'));
}
