import type { SessionResponse } from '@primed/domain';
import { openLocalDatabase } from '../database/localDatabase';
import { failInterruptedMessages } from '../database/messages';
import { initializeProfile } from '../database/profile';
import type { FileSystem, Sqlite } from '../device/storage';
import { profileSync } from '../sync/profileSync';
import { recordSync } from '../sync/recordSync';
import { createSyncScheduler, type SyncScheduler } from '../sync/syncScheduler';
import type { SyncContext } from '../sync/syncTask';
import { TEAM_SYNC_TASKS } from '../sync/teamSync';
import { uploadSync } from '../sync/uploadSync';
import { createApiClient } from './apiClient';
import { createFileStore } from './fileStore';

/** Everything that belongs to one signed-in user. Two accounts share no connection, token or directory. */
export interface Account extends SyncContext {
  userId: string;
  sync: SyncScheduler;
  /** Aborts when the account closes. */
  signal: AbortSignal;
  close(): Promise<void>;
}

export interface AccountStorage {
  sqlite: Sqlite;
  fileSystem: FileSystem;
}

interface AccountOptions extends AccountStorage {
  apiUrl: string;
  onUnauthorized(): void;
}

export async function openAccount(
  { token, user }: SessionResponse,
  { apiUrl, sqlite, fileSystem, onUnauthorized }: AccountOptions,
): Promise<Account> {
  const database = await openLocalDatabase(await sqlite.openDatabase(getDatabaseName(user.id)));
  try {
    await database.runTransaction(async (transaction) => {
      await initializeProfile(transaction, user);
      await failInterruptedMessages(transaction);
    });
  } catch (error) {
    // A connection that stays open would make deleteDatabase fail at sign-out.
    await database.close();
    throw error;
  }

  const abortController = new AbortController();
  const { signal } = abortController;
  const api = createApiClient({ baseUrl: apiUrl, token, signal, onUnauthorized });
  const files = createFileStore({ directory: getFileDirectory(user.id), database, fileSystem, api, signal });
  const context = { database, api, files };
  return {
    ...context,
    userId: user.id,
    signal,
    sync: createSyncScheduler(context, [recordSync, profileSync, uploadSync, ...TEAM_SYNC_TASKS], signal),
    close() {
      abortController.abort();
      return database.close();
    },
  };
}

/** Deletes the database and files of `userId`, whose account must be closed. */
export async function deleteAccountData(
  userId: string,
  { sqlite, fileSystem }: AccountStorage,
): Promise<void> {
  await sqlite.deleteDatabase(getDatabaseName(userId));
  await fileSystem.deleteDirectory(getFileDirectory(userId));
  await fileSystem.clearCache();
}

function getDatabaseName(userId: string): string {
  return `primed-${userId}.db`;
}

function getFileDirectory(userId: string): string {
  return `accounts/${userId}`;
}
