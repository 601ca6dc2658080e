import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Account } from '../services/account';
import type { AuthState, AuthStore } from './authStore';

export const AuthContext = createContext<AuthStore | null>(null);
export const AccountContext = createContext<Account | null>(null);

export function useAuth(): AuthState {
  const store = use(AuthContext);
  if (!store) throw new Error('useAuth was called outside AuthContext');
  return useStore(store);
}

/** Returns the signed-in account. Screens that call it are unmounted when the account changes. */
export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountContext');
  return account;
}
