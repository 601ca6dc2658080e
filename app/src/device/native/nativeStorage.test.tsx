import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { excludeDocumentsFromBackup } from './excludeDocumentsFromBackup';
import { nativeFileSystem } from './nativeFileSystem';
import { nativeSecureStorage } from './nativeSecureStorage';
import { nativeSharing } from './nativeSharing';
import { nativeSignInBrowser } from './nativeSignInBrowser';
import { nativeSqlite } from './nativeSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn(), deleteDatabaseAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ setItemAsync: jest.fn(), AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1 }));

describe('nativeSqlite', () => {
  const database = { execAsync: jest.fn(), closeAsync: jest.fn(), runAsync: async () => ({ changes: 3 }) };
  openDatabaseAsync.mockResolvedValue(database);
  beforeEach(() => database.closeAsync.mockClear());

  it('opens an unshared connection that finalizes no statements on close', async () => {
    await nativeSqlite.openDatabase('a.db');

    expect(openDatabaseAsync).toHaveBeenCalledWith('a.db', {
      finalizeUnusedStatementsBeforeClosing: false,
      useNewConnection: true,
    });
  });

  it('returns the changed row count of a statement', async () => {
    const connection = await nativeSqlite.openDatabase('a.db');

    expect(await connection.runStatement('DELETE FROM cases', [])).toBe(3);
  });

  it('closes the database when its setup fails', async () => {
    database.execAsync.mockRejectedValueOnce(new Error('database or disk is full'));

    await expect(nativeSqlite.openDatabase('a.db')).rejects.toThrow();

    expect(database.closeAsync).toHaveBeenCalled();
  });

  it('closes the database before deleting it', async () => {
    await nativeSqlite.deleteDatabase('a.db');

    expect(database.closeAsync.mock.invocationCallOrder[0]).toBeLessThan(
      deleteDatabaseAsync.mock.invocationCallOrder[0],
    );
  });
});

describe('excludeDocumentsFromBackup', () => {
  it('marks the document directory on iOS only', async () => {
    await excludeDocumentsFromBackup();

    const markedUris = BlobUtil.ios.excludeFromBackupKey.mock.calls.map(([path]) => `file://${path}`);
    expect(markedUris).toEqual(Platform.OS === 'ios' ? [Paths.document.uri] : []);
  });
});

describe('nativeSecureStorage', () => {
  it('stores values for this device only', async () => {
    await nativeSecureStorage.setItem('session', 'token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', { keychainAccessible: 1 });
  });
});

describe('nativeSignInBrowser', () => {
  it.each([
    [{ type: 'success', url: 'primed://auth?code=1' }, 'primed://auth?code=1'],
    [{ type: 'dismiss' }, null],
  ])('converts the result %j to %s', async (result, expected) => {
    openAuthSessionAsync.mockResolvedValue(result);

    expect(await nativeSignInBrowser.openPage('http://localhost/auth/sign-in')).toBe(expected);
  });
});

// These run on the in-memory file system that expo-file-system provides for Jest.
describe('nativeSharing and nativeFileSystem', () => {
  async function shareFile() {
    await nativeSharing.shareFile({ fileName: 'logbook.csv', mimeType: 'text/csv', content: 'Date,Role' });
    return shareAsync.mock.lastCall[0];
  }

  it('shares a file that holds the content', async () => {
    expect(await new File(await shareFile()).text()).toBe('Date,Role');
  });

  it('deletes a shared file in clearCache', async () => {
    const uri = await shareFile();

    await nativeFileSystem.clearCache();

    expect(new File(uri).exists).toBe(false);
  });

  it('reads only maxLength bytes', async () => {
    expect(await nativeFileSystem.readBytes(await shareFile(), 4)).toHaveLength(4);
  });

  it('creates the missing directories in moveFile', async () => {
    await nativeFileSystem.moveFile(await shareFile(), 'accounts/1/a.csv');

    expect(await nativeFileSystem.getSize(await nativeFileSystem.getUri('accounts/1/a.csv'))).toBe(9);
  });

  it('accepts a missing directory in deleteDirectory', async () => {
    await expect(nativeFileSystem.deleteDirectory('accounts/missing')).resolves.toBeUndefined();
  });
});
