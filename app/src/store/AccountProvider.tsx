import type { ReactNode } from 'react';
import { FailureScreen } from '../components/FailureScreen';
import { getProfile } from '../database/profile';
import { useLocalQuery } from '../hooks/useLocalQuery';
import { ProfileContext } from '../hooks/useProfile';
import type { Account } from '../services/account';
import { AccountContext } from './AuthContext';
import { QueryProvider } from './QueryProvider';

export function AccountProvider({ account, children }: { account: Account; children: ReactNode }): ReactNode {
  return (
    <AccountContext value={account}>
      <QueryProvider database={account.database}>
        <ProfileProvider>{children}</ProfileProvider>
      </QueryProvider>
    </AccountContext>
  );
}

function ProfileProvider({ children }: { children: ReactNode }): ReactNode {
  const {
    data: profile,
    isError,
    refetch,
  } = useLocalQuery({ key: ['profile'], tables: ['profile'], read: getProfile });
  if (profile) return <ProfileContext value={profile}>{children}</ProfileContext>;
  return isError && <FailureScreen onRetry={refetch} />;
}
