import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toasts';
import { useConnectivityStore } from '../../store/connectivityStore';

/** Returns a function that runs an `action` that cannot be queued. Being offline or a failure shows a toast. */
export function useOnlineAction(): (action: () => unknown) => void {
  const { t } = useTranslation();
  const { mutate } = useMutation({ mutationFn: async (action: () => unknown) => action() });
  return (action) => {
    if (useConnectivityStore.getState().isOnline) mutate(action);
    else showToast(t('team.offlineAction'), 'info');
  };
}
