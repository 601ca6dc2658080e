import type { MediaType } from '@primed/domain';
import type { Reader, Transaction } from './localDatabase';

// Time for the user to save the form or draft that will refer to a new file.
const UNREFERENCED_LIFETIME_MS = 24 * 60 * 60 * 1000;

const FILE_COLUMNS = 'url, mime_type AS mimeType, is_uploaded AS isUploaded';

export interface FileRow {
  url: string;
  mimeType: MediaType;
  isUploaded: 0 | 1;
}

/** Returns null if the file is not on this phone. */
export async function findFile(reader: Reader, url: string): Promise<FileRow | null> {
  const [file] = await reader.selectRows<FileRow>(`SELECT ${FILE_COLUMNS} FROM files WHERE url = ?`, [url]);
  return file ?? null;
}

export async function insertFile(
  transaction: Transaction,
  { url, mimeType, isUploaded }: FileRow,
): Promise<void> {
  await transaction.runStatement(
    'INSERT INTO files (url, mime_type, is_uploaded, expires_at) VALUES (?, ?, ?, ?)',
    [url, mimeType, isUploaded, transaction.startTime + UNREFERENCED_LIFETIME_MS],
  );
}

export async function markFileUploaded(transaction: Transaction, url: string): Promise<void> {
  await transaction.runStatement('UPDATE files SET is_uploaded = 1 WHERE url = ?', [url]);
}

/** Lists the files that must be uploaded before a pending record can be pushed. */
export async function listPendingUploadUrls(reader: Reader): Promise<string[]> {
  const rows = await reader.selectRows<{ url: string }>(
    `SELECT DISTINCT url FROM files JOIN file_references USING (url) JOIN sync_states ON id = owner_id
     WHERE NOT is_uploaded AND status = 'pending'`,
  );
  return rows.map((row) => row.url);
}

export function listExpiredFiles(transaction: Transaction): Promise<FileRow[]> {
  return transaction.selectRows(
    `SELECT ${FILE_COLUMNS} FROM files WHERE expires_at < ? AND url NOT IN (SELECT url FROM file_references)`,
    [transaction.startTime],
  );
}

export async function deleteFileRow(transaction: Transaction, url: string): Promise<void> {
  await transaction.runStatement('DELETE FROM files WHERE url = ?', [url]);
}
