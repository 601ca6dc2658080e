import { getMediaId, listRecordFileUrls, type SyncRecord } from '@primed/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

/** A record with the device that wrote it. */
export interface StoredRecord extends SyncRecord {
  deviceId: string;
}

export const RECORD_COLUMNS = [
  'type',
  'id',
  'updatedAt',
  'revision',
  'data',
  sql<boolean>`data IS NULL`.as('isDeleted'),
] as const;

export function getChatId({ data }: SyncRecord): string | undefined {
  return data && 'chatId' in data ? data.chatId : undefined;
}

export function listRecordsByIds(database: Database, userId: string, ids: string[]): Promise<StoredRecord[]> {
  // The materialization and the subquery keep the plan on the primary key. With stale statistics, as during a
  // large import, PostgreSQL would scan all of the user's rows or the whole table for each push.
  return database
    .with(
      (cte) => cte('matches').materialized(),
      (query) =>
        query
          .selectFrom('records')
          .selectAll()
          .where('id', '=', sql<string>`ANY(ARRAY(SELECT unnest(${ids}::uuid[])))`),
    )
    .selectFrom('matches')
    .select([...RECORD_COLUMNS, 'deviceId'])
    .where('userId', '=', userId)
    .execute();
}

export async function listMessagesOfChats(
  database: Database,
  userId: string,
  chatIds: string[],
): Promise<Pick<SyncRecord, 'id' | 'updatedAt'>[]> {
  if (chatIds.length === 0) return [];
  return database
    .selectFrom('records')
    .select(['id', 'updatedAt'])
    .where('userId', '=', userId)
    .where('chatId', 'in', chatIds)
    .execute();
}

/** Stores `records`, whose ids must be distinct, with consecutive revisions after `lastRevision`. */
export async function writeRecords(
  transaction: Database,
  userId: string,
  records: StoredRecord[],
  lastRevision: number,
): Promise<void> {
  const rows = records.map((record, index) => {
    const mediaIds = listRecordFileUrls(record.data).map(getMediaId);
    return {
      ...record,
      revision: lastRevision + index + 1,
      chatId: getChatId(record),
      mediaIds: mediaIds.length > 0 ? mediaIds : null,
    };
  });
  await sql`
    INSERT INTO records (user_id, id, type, updated_at, revision, device_id, data, chat_id, media_ids)
    SELECT ${userId}, * FROM json_to_recordset(${JSON.stringify(rows)}) AS pushed (
      id uuid, type text, "updatedAt" timestamptz, revision bigint, "deviceId" text, data json, "chatId" uuid, "mediaIds" uuid[]
    )
    ON CONFLICT (user_id, id) DO UPDATE SET
      updated_at = excluded.updated_at, revision = excluded.revision, device_id = excluded.device_id,
      data = excluded.data, chat_id = excluded.chat_id, media_ids = excluded.media_ids
  `.execute(transaction);
  await transaction
    .updateTable('users')
    .set({ syncRevision: lastRevision + records.length })
    .where('id', '=', userId)
    .execute();
}
