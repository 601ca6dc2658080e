import { mkdtempSync, rmSync } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';
import type { FileSystem, KeyValueStorage, Sqlite, SqliteConnection } from '../device/storage';

/** Opens a SqliteConnection on real SQLite. `path` can be ":memory:". */
export function openNodeConnection(path: string): SqliteConnection {
  const database = new Database(path);
  database.pragma('journal_mode = WAL');
  return {
    runScript: async (sql) => void database.exec(sql),
    runStatement: async (sql, parameters) => database.prepare(sql).run(...parameters).changes,
    selectRows: async (sql, parameters) => database.prepare<unknown[], never>(sql).all(...parameters),
    close: async () => void database.close(),
  };
}

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** Creates the storage adapters of one phone in a temporary directory. A `uri` is an absolute path. */
export function createNodeStorage() {
  const directory = mkdtempSync(join(tmpdir(), 'primed-phone-'));
  const deletePath = (path: string) => rm(join(directory, path), { recursive: true, force: true });

  async function preparePath(path: string) {
    const uri = join(directory, path);
    await mkdir(dirname(uri), { recursive: true });
    return uri;
  }

  async function writePath(path: string, content: string | Uint8Array) {
    const uri = await preparePath(path);
    await writeFile(uri, content);
    return uri;
  }

  return {
    directory,
    secureStorage: createMemoryStorage(),
    flagStorage: createMemoryStorage(),
    sqlite: {
      openDatabase: async (name) => openNodeConnection(join(directory, name)),
      deleteDatabase: deletePath,
    } satisfies Sqlite,
    fileSystem: {
      getUri: async (path) => join(directory, path),
      getSize: async (uri) => (await stat(uri)).size,
      readBytes: async (uri, maxLength) => new Uint8Array((await readFile(uri)).subarray(0, maxLength)),
      moveFile: async (uri, path) => rename(uri, await preparePath(path)),
      async downloadFile(url, path, options) {
        const response = await fetch(url, options);
        if (!response.ok) throw new Error(`GET ${url} returned ${response.status}`);
        await writePath(path, new Uint8Array(await response.arrayBuffer()));
      },
      createFormPart: async (path, type) => new Blob([await readFile(join(directory, path))], { type }),
      deleteFile: deletePath,
      deletePickedFile: (uri) => rm(uri, { force: true }),
      deleteDirectory: deletePath,
      clearCache: () => deletePath('cache'),
    } satisfies FileSystem,
    /** Writes a file as a picker would, and returns its URI. */
    writeCacheFile: (fileName: string, content: string | Uint8Array) =>
      writePath(`cache/${fileName}`, content),
    deleteAll: () => rmSync(directory, { recursive: true, force: true }),
  };
}
