import { userSchema } from '@primed/domain';
import { getStoredProfile, saveServerUser } from '../database/profile';
import type { SyncTask } from './syncTask';

export const profileSync: SyncTask = {
  queueTables: ['profile'],
  countPendingChanges: async (reader) => ((await getStoredProfile(reader)).pendingUpdate ? 1 : 0),

  async run({ database, api }) {
    const { pendingUpdate } = await getStoredProfile(database);
    const request = pendingUpdate ? { method: 'PATCH', data: pendingUpdate } : { method: 'GET' };
    const user = await api.sendRequest(userSchema, { url: '/me', ...request });
    await database.runTransaction((transaction) => saveServerUser(transaction, user, pendingUpdate));
  },
};
