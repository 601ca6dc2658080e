import { mkdtempSync, rmSync } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import Database from 'better-sqlite3';

/** Opens a SqliteConnection on real SQLite. `path` can be ":memory:". */
export function openNodeConnection(path) {
  const database = new Database(path);
  database.pragma('journal_mode = WAL');
  return {
    runScript: async (sql) => void database.exec(sql),
    runStatement: async (sql, parameters) => database.prepare(sql).run(...parameters).changes,
    selectRows: async (sql, parameters) => database.prepare(sql).all(...parameters),
    close: async () => void database.close(),
  };
}

export function createMemoryStorage() {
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
  const deletePath = (path) => rm(join(directory, path), { recursive: true, force: true });

  async function preparePath(path) {
    const uri = join(directory, path);
    await mkdir(dirname(uri), { recursive: true });
    return uri;
  }

  async function writePath(path, content) {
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
    },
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
      deleteDirectory: deletePath,
      clearCache: () => deletePath('cache'),
    },
    /** Writes a file as a picker would, and returns its URI. */
    writeCacheFile: (fileName, content) => writePath(`cache/${fileName}`, content),
    deleteAll: () => rmSync(directory, { recursive: true, force: true }),
  };
}
