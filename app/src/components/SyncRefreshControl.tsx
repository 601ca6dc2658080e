import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../constants/theme';
import { t } from '../localization/i18n';
import { useAccount } from '../store/AuthContext';
import { showToast } from './toasts';

/** Pull-to-refresh for a list's `refreshControl`. On Android the list passes its scroll view in `props`. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactNode {
  const { colors } = useTheme();
  const { sync } = useAccount();
  const refresh = useMutation({
    mutationFn: sync.syncNow,
    onSuccess() {
      const { errorCode } = sync.activity.getState();
      if (errorCode) showToast(t(`errors.${errorCode}`), 'error');
    },
  });
  return (
    <RefreshControl
      {...props}
      refreshing={refresh.isPending}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      onRefresh={() => refresh.mutate()}
    />
  );
}
