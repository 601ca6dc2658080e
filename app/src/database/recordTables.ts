import { convertHtmlToText, type RecordDataByType, type RecordType } from '@primed/domain';
import { normalizeSearchText } from '../services/textSearch';
import type { Transaction } from './localDatabase';

export const RECORD_TABLE_NAMES = {
  case: 'cases',
  folder: 'folders',
  note: 'notes',
  chat: 'chats',
  message: 'messages',
} as const;

const SEARCHABLE_FIELDS: { [Type in RecordType]: (data: RecordDataByType[Type]) => (string | null)[] } = {
  case: (data) => [
    data.procedureType,
    data.operationName,
    data.hospital,
    data.surgeon,
    data.cannulationSite,
    data.cardioplegia,
    data.caseRef,
    data.notes,
  ],
  folder: (data) => [data.name],
  note: (data) => [data.title, convertHtmlToText(data.html ?? '')],
  chat: (data) => [data.title],
  message: (data) => [data.text],
};

export interface RecordContent<Type extends RecordType> {
  id: string;
  data: RecordDataByType[Type];
}

/** Inserts or replaces the rows of `records`, whose `sync_states` rows must already be written. */
export async function writeRecordRows<Type extends RecordType>(
  transaction: Transaction,
  type: Type,
  records: RecordContent<Type>[],
): Promise<void> {
  if (records.length === 0) return;
  const rows = records.map(({ id, data }) => [
    id,
    normalizeSearchText(SEARCHABLE_FIELDS[type](data).join('\n')),
    data,
  ]);
  // One JSON parameter carries all rows, because each native call costs more than the insert itself.
  await transaction.runStatement(
    `INSERT INTO ${RECORD_TABLE_NAMES[type]} (id, updated_at, search_text, data)
     SELECT sync_states.id, sync_states.updated_at, value ->> 1, value -> 2
     FROM json_each(?) CROSS JOIN sync_states WHERE sync_states.id = value ->> 0
     ON CONFLICT (id) DO UPDATE SET updated_at = excluded.updated_at, search_text = excluded.search_text, data = excluded.data
     WHERE updated_at <> excluded.updated_at OR data <> excluded.data`,
    [JSON.stringify(rows)],
  );
}

export async function deleteRecordRows(
  transaction: Transaction,
  type: RecordType,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await transaction.runStatement(
    `DELETE FROM ${RECORD_TABLE_NAMES[type]} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
}
