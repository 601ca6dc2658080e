import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { showToast } from '../../components/toasts';
import { saveServerItems } from '../../database/sharedItems';
import { useAppNavigation } from '../../navigation/screenParams';
import { playSuccessHaptic } from '../../services/haptics';
import { restoreVersion, type VersionReference } from '../../services/sharedItems/itemVersions';
import { useAccount } from '../../store/AuthContext';
import { useIsOnline } from '../../store/connectivityStore';
import { confirmAction } from '../../store/overlayStore';
import { ScreenFooter } from '../../components/ScreenFooter';

export function RestoreFooter({
  reference,
  title,
}: {
  reference: VersionReference;
  title: string;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { api, database } = useAccount();
  const isOnline = useIsOnline();
  const { itemId, version } = reference;
  const restore = useMutation({
    async mutationFn() {
      const item = await restoreVersion(api, reference);
      await database.runTransaction((transaction) => saveServerItems(transaction, [item]));
    },
    onSuccess() {
      playSuccessHaptic();
      showToast(t('sharedItem.history.restored', { version }));
    },
  });

  async function confirmRestore(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('sharedItem.history.restoreTitle', { version }),
      message: t('sharedItem.history.restoreMessage', { title }),
      confirmLabel: t('sharedItem.history.restoreConfirm'),
    });
    if (isConfirmed)
      restore.mutate(undefined, { onSuccess: () => navigation.popTo('SharedItem', { itemId }) });
  }

  return (
    <ScreenFooter>
      <Button
        icon={isOnline ? RotateCcw : CloudOff}
        label={t(isOnline ? 'sharedItem.history.restore' : 'sharedItem.history.restoreOffline')}
        isDisabled={!isOnline}
        isLoading={restore.isPending}
        onPress={confirmRestore}
      />
    </ScreenFooter>
  );
}
