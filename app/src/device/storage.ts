export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs one or more statements without parameters. */
  runScript(sql: string): Promise<void>;
  /** Runs one statement and returns the number of rows that it changed. */
  runStatement(sql: string, parameters: SqlValue[]): Promise<number>;
  selectRows<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  openDatabase(name: string): Promise<SqliteConnection>;
  /** The database must be closed. Does nothing if it does not exist. */
  deleteDatabase(name: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/**
 * A `path` is relative to the app's document directory, because iOS moves that directory on update.
 * A `uri` is absolute, comes from a picker or from `getUri`, and must not be stored.
 */
export interface FileSystem {
  getUri(path: string): Promise<string>;
  getSize(uri: string): Promise<number>;
  /** Reads the first `maxLength` bytes, or the whole file. */
  readBytes(uri: string, maxLength?: number): Promise<Uint8Array>;
  moveFile(uri: string, path: string): Promise<void>;
  /** Rejects unless the response status is 2xx. */
  downloadFile(
    url: string,
    path: string,
    options: { headers: Record<string, string>; signal: AbortSignal },
  ): Promise<void>;
  /** Returns the value that FormData takes for the file at `path`. */
  createFormPart(path: string, mimeType: string): Promise<Blob>;
  deleteFile(path: string): Promise<void>;
  /** Deletes the copy at `uri` that a picker made. */
  deletePickedFile(uri: string): Promise<void>;
  deleteDirectory(path: string): Promise<void>;
  /** Deletes temporary files: exports, and the copies that pickers make. */
  clearCache(): Promise<void>;
}
