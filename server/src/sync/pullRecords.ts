import type { SyncResponse } from '@primed/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { RECORD_COLUMNS } from './recordRows';

// A device commits once per page, and each commit rewrites most pages of its indexes on random ids.
const MAX_PAGE_RECORD_COUNT = 4000;
// Smaller, so that a new phone soon has records and progress to show.
const FIRST_PAGE_RECORD_COUNT = 1000;
const MAX_PAGE_BYTES = 2 * 1024 * 1024;

type Page = Pick<SyncResponse, 'records' | 'cursor' | 'hasMore' | 'latestRevision'>;

/** Returns the user's next records after revision `cursor`. The last one may cross MAX_PAGE_BYTES. */
export async function pullRecords(database: Database, userId: string, cursor: number): Promise<Page> {
  const user = await database
    .selectFrom('users')
    .select('syncRevision')
    .where('id', '=', userId)
    .executeTakeFirst();
  const latestRevision = user?.syncRevision ?? 0;
  if (cursor >= latestRevision) return { records: [], cursor, hasMore: false, latestRevision };

  // A revision range bounds the scan whatever plan PostgreSQL picks. With LIMIT and stale statistics, as
  // after a large import, each page would sort all remaining rows.
  const firstRevision = sql`(
    SELECT revision FROM records WHERE user_id = ${userId} AND revision > ${cursor} ORDER BY revision LIMIT 1
  )`;
  const maxRecordCount = cursor === 0 ? FIRST_PAGE_RECORD_COUNT : MAX_PAGE_RECORD_COUNT;
  const candidates = database
    .selectFrom('records')
    .selectAll()
    .select(sql<number>`sum(size_bytes) OVER (ORDER BY revision) - size_bytes`.as('precedingBytes'))
    .where('userId', '=', userId)
    .where('revision', '>', cursor)
    .where('revision', '<', sql<number>`${firstRevision} + ${maxRecordCount}`);
  const records = await database
    .selectFrom(candidates.as('candidates'))
    .select(RECORD_COLUMNS)
    .where('precedingBytes', '<', MAX_PAGE_BYTES)
    .orderBy('revision')
    .execute();
  const nextCursor = records.at(-1)?.revision ?? latestRevision;
  return { records, cursor: nextCursor, hasMore: nextCursor < latestRevision, latestRevision };
}
