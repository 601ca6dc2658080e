import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

/** The signatures of each media type. The server detects the type and does not decode the content. */
export const JPEG_BYTES = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');
export const PNG_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
export const PDF_BYTES = Buffer.from('%PDF-1.7\n%%EOF\n');

const CREATED_AT = '2026-03-02T10:00:00.000Z';

const DEFAULT_DATA = {
  case: {
    date: '2026-03-02',
    procedureType: 'CPB',
    role: 'primary',
    notes: '',
    caseRef: '',
    createdAt: CREATED_AT,
  },
  folder: { name: 'ECMO', depth: 0 },
  note: { kind: 'note', title: 'Circuits', html: '<p>Original</p>' },
  chat: { title: 'Target ACT on CPB?', source: 'general', createdAt: CREATED_AT },
  message: { role: 'user', text: 'Target ACT on CPB?', imageUrls: [], status: 'done', createdAt: CREATED_AT },
};

/** Builds a valid sync record of `type`, with `data` merged into its defaults. */
export function buildRecord(type, { data = {}, ...fields } = {}) {
  return {
    type,
    id: randomUUID(),
    updatedAt: CREATED_AT,
    isDeleted: false,
    data: { ...DEFAULT_DATA[type], ...data },
    ...fields,
  };
}

/** Calls POST /sync as `account` and returns the response body. */
export async function syncRecords(account, records, fields = {}) {
  const response = await account.sendRequest('POST', '/sync', {
    cursor: 0,
    deviceId: 'device-a',
    records,
    ...fields,
  });
  return response.json();
}

export async function countStoredFiles(mediaDirectory) {
  const entries = await readdir(mediaDirectory, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).length;
}
