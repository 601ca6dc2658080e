import type { Sqlite, SqlValue } from '@primed/app/src/device/storage';
import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { createStore, del, get, set } from 'idb-keyval';

// Served from public/, because the module finds its WebAssembly file by import.meta.url.
const MODULE_URL = '/sqlite/sqlite3.mjs';

// A larger database is copied once per pause in writing instead of after every commit.
const MAX_IMMEDIATE_SNAPSHOT_BYTES = 2 * 1024 * 1024;
const SNAPSHOT_DEBOUNCE_MS = 1000;

const snapshotStore = createStore('primed-databases', 'snapshots');
let sqlitePromise: Promise<Sqlite3Static> | undefined;

/** SQLite with FTS5, which expo-sqlite's web build lacks. It runs in memory and is copied to IndexedDB. */
export const browserSqlite: Sqlite = {
  async openDatabase(name) {
    sqlitePromise ??= import(/* @metro-ignore */ MODULE_URL).then((module) => module.default());
    const { oo1, capi, wasm } = await sqlitePromise;
    const database = new oo1.DB();
    const snapshot = await get<Uint8Array>(name, snapshotStore);
    let sizeBytes = snapshot?.length ?? 0;
    let snapshotTimer: ReturnType<typeof setTimeout> | undefined;
    if (snapshot) {
      const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
      capi.sqlite3_deserialize(
        database,
        'main',
        wasm.allocFromTypedArray(snapshot),
        sizeBytes,
        sizeBytes,
        flags,
      );
    }

    async function saveSnapshot(): Promise<void> {
      const bytes = capi.sqlite3_js_db_export(database);
      sizeBytes = bytes.length;
      await set(name, bytes, snapshotStore);
    }

    return {
      async runScript(sql) {
        database.exec(sql);
        if (!sql.endsWith('COMMIT')) return;
        clearTimeout(snapshotTimer);
        if (sizeBytes <= MAX_IMMEDIATE_SNAPSHOT_BYTES) await saveSnapshot();
        else snapshotTimer = setTimeout(saveSnapshot, SNAPSHOT_DEBOUNCE_MS);
      },
      async runStatement(sql, parameters) {
        if (localStorage.getItem('preview.isDiskFull'))
          throw new Error('SQLITE_FULL: preview.isDiskFull is set');
        database.exec(sql, { bind: toBinding(parameters) });
        return database.changes();
      },
      selectRows: async <Row>(sql: string, parameters: SqlValue[]) =>
        database.selectObjects(sql, toBinding(parameters)) as Row[],
      async close() {
        clearTimeout(snapshotTimer);
        await saveSnapshot();
        database.close();
      },
    };
  },

  deleteDatabase: (name) => del(name, snapshotStore),
};

/** sqlite-wasm throws when a statement without parameters is bound to an empty array. */
function toBinding(parameters: SqlValue[]): SqlValue[] | undefined {
  return parameters.length > 0 ? parameters : undefined;
}
