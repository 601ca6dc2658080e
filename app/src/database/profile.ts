import type { ProfileUpdate, User } from '@primed/domain';
import { countRows, type Reader, type Transaction } from './localDatabase';

interface StoredProfile {
  serverUser: User;
  /** The edits that the server has not acknowledged. */
  pendingUpdate: ProfileUpdate | null;
}

export async function getStoredProfile(reader: Reader): Promise<StoredProfile> {
  const [row] = await reader.selectRows<{ server_user: string; pending_update: string | null }>(
    'SELECT * FROM profile',
  );
  if (!row) throw new Error('profile has no row');
  return { serverUser: JSON.parse(row.server_user), pendingUpdate: JSON.parse(row.pending_update ?? 'null') };
}

/** Returns the cached user with the pending edits applied. */
export async function getProfile(reader: Reader): Promise<User> {
  const { serverUser, pendingUpdate } = await getStoredProfile(reader);
  return { ...serverUser, ...pendingUpdate };
}

export function countPendingProfileUpdates(reader: Reader): Promise<number> {
  return countRows(reader, 'profile WHERE pending_update IS NOT NULL');
}

export async function initializeProfile(transaction: Transaction, user: User): Promise<void> {
  await transaction.runStatement('INSERT OR IGNORE INTO profile (id, server_user) VALUES (1, ?)', [
    JSON.stringify(user),
  ]);
}

export async function queueProfileUpdate(transaction: Transaction, update: ProfileUpdate): Promise<void> {
  const { pendingUpdate } = await getStoredProfile(transaction);
  await transaction.runStatement('UPDATE profile SET pending_update = ?', [
    JSON.stringify({ ...pendingUpdate, ...update }),
  ]);
}

/** Caches `user`, and clears the pending edits if they are still exactly `sentUpdate`. */
export async function saveServerUser(
  transaction: Transaction,
  user: User,
  sentUpdate: ProfileUpdate | null,
): Promise<void> {
  await transaction.runStatement(
    'UPDATE profile SET server_user = ?, pending_update = nullif(pending_update, ?)',
    [JSON.stringify(user), JSON.stringify(sentUpdate)],
  );
}
