import type { SessionResponse } from '@primed/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../device/storage';
import { deleteAccountData, openAccount, type Account, type AccountStorage } from '../services/account';
import { emptyResponseSchema } from '../services/apiClient';
import { createAuthStorage } from '../services/authStorage';
import { createTaskQueue } from '../services/taskQueue';

const REVOCATION_TIMEOUT_MS = 3000;

export interface AuthState {
  status: 'loading' | 'ready' | 'failed';
  account: Account | null;
  /** True if the phone keeps the data of a user whose session has expired. */
  hasRetainedData: boolean;
  /** Opens the stored session without using the network. */
  restoreSession(): Promise<void>;
  /** Closes the open account, and keeps its session and data for `restoreSession`. */
  closeAccount(): Promise<void>;
  startSession(session: SessionResponse): Promise<void>;
  /** Revokes the token if the server is reachable, then deletes the account's data from this phone. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then its data from this phone. */
  deleteAccount(): Promise<void>;
  deleteRetainedData(): Promise<void>;
}

export type AuthStore = StoreApi<AuthState>;

interface AuthStoreOptions extends AccountStorage {
  apiUrl: string;
  secureStorage: KeyValueStorage;
  flagStorage: KeyValueStorage;
}

export function createAuthStore(options: AuthStoreOptions): AuthStore {
  const storage = createAuthStorage(options.secureStorage, options.flagStorage);
  // Transitions run one at a time: a 401 can arrive during a sign-out, and a sign-in link during a restore.
  const enqueueTask = createTaskQueue();

  return createStore((set, get) => {
    async function openSession(session: SessionResponse): Promise<void> {
      const account = await openAccount(session, {
        ...options,
        onUnauthorized: () => void enqueueTask(() => expireSession(account)),
      });
      set({ account });
    }

    async function expireSession(account: Account): Promise<void> {
      if (get().account !== account) return;
      await storage.clearSession();
      set({ account: null, hasRetainedData: true });
      await account.close();
    }

    async function endSession(account: Account): Promise<void> {
      await storage.clearSession();
      set({ account: null, hasRetainedData: false });
      await account.close();
      await deleteLocalData([account.userId]);
    }

    async function deleteLocalData(userIds: string[]): Promise<void> {
      try {
        for (const userId of userIds) {
          await deleteAccountData(userId, options);
          await storage.removeLocalUserId(userId);
        }
      } finally {
        await detectRetainedData();
      }
    }

    async function detectRetainedData(): Promise<void> {
      set({ hasRetainedData: (await storage.listLocalUserIds()).length > 0 });
    }

    return {
      status: 'loading',
      account: null,
      hasRetainedData: false,

      restoreSession: () =>
        enqueueTask(async () => {
          try {
            const session = await storage.readSession();
            if (!session) await detectRetainedData();
            else if (!get().account) await openSession(session);
            set({ status: 'ready' });
          } catch {
            set({ status: 'failed' });
          }
        }),

      closeAccount: () =>
        enqueueTask(async () => {
          const { account } = get();
          set({ status: 'loading', account: null });
          await account?.close();
        }),

      startSession: (session) =>
        enqueueTask(async () => {
          await storage.saveSession(session);
          await openSession(session);
        }),

      signOut: () =>
        enqueueTask(async () => {
          const { account } = get();
          if (!account) return;
          // Sign-out also works offline. The token is then only erased here, and expires on the server.
          await account.api
            .sendRequest(emptyResponseSchema, {
              method: 'DELETE',
              url: '/auth/session',
              timeout: REVOCATION_TIMEOUT_MS,
            })
            .catch(() => {});
          await endSession(account);
        }),

      deleteAccount: () =>
        enqueueTask(async () => {
          const { account } = get();
          if (!account) return;
          await account.api.sendRequest(emptyResponseSchema, { method: 'DELETE', url: '/me' });
          await endSession(account);
        }),

      deleteRetainedData: () =>
        enqueueTask(async () => {
          const userIds = await storage.listLocalUserIds();
          await deleteLocalData(userIds.filter((userId) => userId !== get().account?.userId));
        }),
    };
  });
}
