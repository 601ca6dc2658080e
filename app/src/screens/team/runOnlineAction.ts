import { showErrorToast, showToast } from '../../components/toasts';
import { t } from '../../localization/i18n';
import { useConnectivityStore } from '../../store/connectivityStore';

/** Runs an `action` that cannot be queued. Never rejects: being offline or a failure shows a toast. */
export async function runOnlineAction(action: () => unknown): Promise<void> {
  if (!useConnectivityStore.getState().isOnline) return showToast(t('team.offlineAction'), 'info');
  try {
    await action();
  } catch (error) {
    showErrorToast(error);
  }
}
