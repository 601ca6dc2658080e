import { useMutation } from '@tanstack/react-query';
import { countLocalOnlyChanges } from '../../database/unsyncedChanges';
import { t } from '../../localization/i18n';
import type { Account } from '../../services/account';
import { useAccount, useAuth } from '../../store/AuthContext';
import { confirmAction } from '../../store/overlayStore';

const FINAL_SYNC_TIMEOUT_MS = 15_000;

/** Syncs, asks for confirmation with the number of changes that would be lost, then signs out. */
export function useSignOut(): { requestSignOut(): void; isSigningOut: boolean } {
  const account = useAccount();
  const signOut = useMutation({ mutationFn: useAuth().signOut });
  const finalSync = useMutation({
    async mutationFn() {
      if ((await countLocalOnlyChanges(account.database)) > 0) await syncWithTimeout(account);
      return countLocalOnlyChanges(account.database);
    },
  });

  async function handleSynced(unsyncedCount: number): Promise<void> {
    if (await confirmSignOut(unsyncedCount)) signOut.mutate();
  }

  return {
    requestSignOut: () => finalSync.mutate(undefined, { onSuccess: handleSynced }),
    isSigningOut: finalSync.isPending || signOut.isPending,
  };
}

function syncWithTimeout({ sync }: Account): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FINAL_SYNC_TIMEOUT_MS);
    // The second pass pushes the records whose files the first one uploaded.
    void sync
      .syncNow()
      .then(sync.syncNow)
      .then(() => {
        clearTimeout(timer);
        resolve();
      });
  });
}

function confirmSignOut(unsyncedCount: number): Promise<boolean> {
  if (unsyncedCount === 0) {
    return confirmAction({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
  }
  return confirmAction({
    title: t('settings.signOut.unsyncedTitle', { count: unsyncedCount }),
    message: t('settings.signOut.unsyncedMessage'),
    confirmLabel: t('settings.signOut.unsyncedConfirm'),
    isDestructive: true,
  });
}
