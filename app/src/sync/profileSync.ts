import { userSchema } from '@primed/domain';
import { countPendingProfileUpdates, getStoredProfile, saveServerUser } from '../database/profile';
import type { SyncTask } from './syncTask';

export const profileSync: SyncTask = {
  queueTables: ['profile'],
  countPendingChanges: countPendingProfileUpdates,

  async run({ database, api }) {
    const { pendingUpdate } = await getStoredProfile(database);
    const request = pendingUpdate ? { method: 'PATCH', data: pendingUpdate } : { method: 'GET' };
    const user = await api.sendRequest(userSchema, { url: '/me', ...request });
    await database.runTransaction((transaction) => saveServerUser(transaction, user, pendingUpdate));
  },
};
