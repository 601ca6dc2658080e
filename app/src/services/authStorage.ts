import type { SessionResponse } from '@primed/domain';
import type { KeyValueStorage } from '../device/storage';

const SESSION_KEY = 'session';
const LOCAL_USER_IDS_KEY = 'localUserIds';

export interface AuthStorage {
  /** Rejects if the keychain is locked, which is not a sign-out. */
  readSession(): Promise<SessionResponse | null>;
  saveSession(session: SessionResponse): Promise<void>;
  clearSession(): Promise<void>;
  /** Lists the users who have a database on this phone. */
  listLocalUserIds(): Promise<string[]>;
  removeLocalUserId(userId: string): Promise<void>;
}

export function createAuthStorage(secureStorage: KeyValueStorage, flagStorage: KeyValueStorage): AuthStorage {
  async function listLocalUserIds(): Promise<string[]> {
    return JSON.parse((await flagStorage.getItem(LOCAL_USER_IDS_KEY)) ?? '[]');
  }

  return {
    listLocalUserIds,

    async readSession() {
      // iOS keeps the keychain across a reinstall, but not `flagStorage`, so its key marks this installation.
      if ((await flagStorage.getItem(LOCAL_USER_IDS_KEY)) === null)
        await secureStorage.removeItem(SESSION_KEY);
      return JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? 'null');
    },

    async saveSession(session) {
      const userIds = new Set([...(await listLocalUserIds()), session.user.id]);
      await flagStorage.setItem(LOCAL_USER_IDS_KEY, JSON.stringify([...userIds]));
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
    },

    clearSession: () => secureStorage.removeItem(SESSION_KEY),

    async removeLocalUserId(userId) {
      const userIds = (await listLocalUserIds()).filter((localUserId) => localUserId !== userId);
      await flagStorage.setItem(LOCAL_USER_IDS_KEY, JSON.stringify(userIds));
    },
  };
}
