import {
  createRecordDataSchemas,
  getMediaId,
  listRecordFileUrls,
  syncRecordSchema,
  type RecordDataSchemas,
  type RejectedRecord,
  type SyncRecord,
} from '@primed/domain';
import { z } from 'zod';
import { getTimestamp, HOUR_MS, type Clock } from '../clock';
import type { Database } from '../database/tables';
import { listReadableMedia } from '../media/mediaAccess';

interface Validation {
  validRecords: SyncRecord[];
  rejectedRecords: RejectedRecord[];
}

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const recordIdSchema = z.object({ id: z.string().max(100) });

/** Creates data schemas that allow any case date that is today in some time zone. */
export function createServerDataSchemas(clock: Clock): RecordDataSchemas {
  return createRecordDataSchemas(() => getTimestamp(clock, MAX_UTC_OFFSET_MS).slice(0, 10));
}

/** Validates each of `inputs` separately: its fields, and that `userId` may read the files it refers to. */
export async function validateRecords(
  database: Database,
  schemas: RecordDataSchemas,
  userId: string,
  inputs: unknown[],
): Promise<Validation> {
  const parsedRecords: SyncRecord[] = [];
  const rejectedRecords: RejectedRecord[] = [];
  for (const input of inputs) {
    try {
      parsedRecords.push(parseRecord(schemas, input));
    } catch (error) {
      if (!(error instanceof z.ZodError)) throw error;
      const id = recordIdSchema.safeParse(input).data?.id ?? null;
      rejectedRecords.push({ id, code: 'invalid_record', message: describeIssues(error) });
    }
  }

  const mediaIds = parsedRecords.flatMap((record) => listRecordFileUrls(record.data)).map(getMediaId);
  const readableIds = new Set((await listReadableMedia(database, userId, mediaIds)).map((media) => media.id));
  const validRecords: SyncRecord[] = [];
  for (const record of parsedRecords) {
    const unreadableUrl = listRecordFileUrls(record.data).find((url) => !readableIds.has(getMediaId(url)));
    if (unreadableUrl) {
      rejectedRecords.push({
        id: record.id,
        code: 'file_not_found',
        message: `No readable file at ${unreadableUrl}`,
      });
    } else {
      validRecords.push(record);
    }
  }
  return { validRecords, rejectedRecords };
}

function parseRecord(schemas: RecordDataSchemas, input: unknown): SyncRecord {
  const record = syncRecordSchema.parse(input);
  return { ...record, data: record.isDeleted ? null : schemas[record.type].parse(record.data) };
}

function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 5)
    .map((issue) => `${issue.path.join('.')}: ${issue.message}`)
    .join('; ');
}
