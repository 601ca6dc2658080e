import { randomUUID } from 'node:crypto';
import { countStoredFiles, PDF_BYTES, syncRecords } from '@primed/server/testing/fixtures';
import { setUpTestServer } from '@primed/server/testing/setUpTestServer';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { saveRecords, selectRecords } from '../database/records';
import { createMemoryStorage, createNodeStorage } from '../testing/nodeStorage';
import { buildData } from '../testing/recordData';
import { createAuthStore } from './authStore';

const { url: apiUrl, createAccount } = await setUpTestServer();

async function launchApp(storage) {
  const { getState } = createAuthStore({ ...storage, apiUrl });
  onTestFinished(() => getState().account?.close());
  await getState().restoreSession();
  return getState;
}

/** Signs in on a new phone and saves a case and a file there, without syncing. */
async function signInWithUnsyncedData() {
  const storage = createNodeStorage();
  onTestFinished(storage.deleteAll);
  const getState = await launchApp(storage);
  const session = await createAccount();
  await getState().startSession(session);
  const { database, files } = getState().account;
  await database.runTransaction((transaction) =>
    saveRecords(transaction, 'case', [{ id: randomUUID(), data: buildData('case') }]),
  );
  await files.addFile(randomUUID(), await storage.writeCacheFile('picked', PDF_BYTES));
  return { storage, getState, session };
}

async function expireSession({ session, getState }) {
  await session.sendRequest('DELETE', '/auth/session');
  await getState().account.sync.syncNow();
  await expect.poll(() => getState().account).toBeNull();
}

const listCases = (getState) => selectRecords(getState().account.database, 'case');

describe('restoreSession', () => {
  it('opens the stored account', async () => {
    const { storage, session } = await signInWithUnsyncedData();

    const getState = await launchApp(storage);

    expect(getState().account.userId).toBe(session.user.id);
  });

  it('ignores a token that the keychain kept across a reinstall', async () => {
    const { storage } = await signInWithUnsyncedData();

    const getState = await launchApp({ ...storage, flagStorage: createMemoryStorage() });

    expect(getState().account).toBeNull();
  });

  it('closes the connection when the first transaction fails', async () => {
    const { storage, session } = await signInWithUnsyncedData();
    const connection = await storage.sqlite.openDatabase(`primed-${session.user.id}.db`);
    vi.spyOn(storage.sqlite, 'openDatabase').mockResolvedValue(connection);
    vi.spyOn(connection, 'runStatement').mockRejectedValue(new Error('database or disk is full'));
    const closeConnection = vi.spyOn(connection, 'close');

    await launchApp(storage);

    expect(closeConnection).toHaveBeenCalledOnce();
  });

  it('opens the account on a second try after the keychain was locked', async () => {
    const { storage, session } = await signInWithUnsyncedData();
    vi.spyOn(storage.secureStorage, 'getItem').mockRejectedValueOnce(new Error('The keychain is locked'));
    const getState = await launchApp(storage);
    expect(getState().status).toBe('failed');

    await getState().restoreSession();

    expect(getState().account.userId).toBe(session.user.id);
  });
});

describe('closeAccount', () => {
  it('keeps unsynced cases for restoreSession', async () => {
    const { getState } = await signInWithUnsyncedData();

    await getState().closeAccount();
    await getState().restoreSession();

    expect(await listCases(getState)).toHaveLength(1);
  });
});

describe('a 401 response', () => {
  it('keeps unsynced cases for the next sign-in of the same user', async () => {
    const phone = await signInWithUnsyncedData();
    await expireSession(phone);

    await phone.getState().startSession(await createAccount(phone.session.user.email));

    expect(await listCases(phone.getState)).toHaveLength(1);
  });

  it('clears the stored token', async () => {
    const phone = await signInWithUnsyncedData();
    await expireSession(phone);

    const getState = await launchApp(phone.storage);

    expect(getState()).toMatchObject({ account: null, hasRetainedData: true });
  });

  it('leaves no file after deleteRetainedData', async () => {
    const phone = await signInWithUnsyncedData();
    await expireSession(phone);

    await phone.getState().deleteRetainedData();

    expect(await countStoredFiles(phone.storage.directory)).toBe(0);
  });
});

describe.each(['signOut', 'deleteAccount'])('%s', (actionName) => {
  it('leaves no file on the phone', async () => {
    const { storage, getState } = await signInWithUnsyncedData();

    await getState()[actionName]();

    expect(await countStoredFiles(storage.directory)).toBe(0);
  });

  it('invalidates the token', async () => {
    const { session, getState } = await signInWithUnsyncedData();

    await getState()[actionName]();

    expect((await session.sendRequest('GET', '/me')).statusCode).toBe(401);
  });
});

describe('a sign-out during a sync', () => {
  it('leaves nothing in the database or the account of the next user', async () => {
    const { getState } = await signInWithUnsyncedData();
    const nextSession = await createAccount();
    const interruptedSync = getState().account.sync.syncNow();

    await getState().signOut();
    await getState().startSession(nextSession);
    await Promise.all([interruptedSync, getState().account.sync.syncNow()]);

    expect(await listCases(getState)).toEqual([]);
    expect((await syncRecords(nextSession, [])).records).toEqual([]);
  });
});
