import { z } from 'zod';
import { chatDataSchema, messageDataSchema, type ChatData, type MessageData } from './chat/message';
import { ERROR_CODES } from './errorCodes';
import { createCaseDataSchema, type CaseData } from './logbook/caseEntry';
import { folderDataSchema, noteDataSchema, type FolderData, type NoteData } from './notes/note';
import { noteBaseSchema, type NoteBase } from './notes/noteBase';
import { createRequiredTextSchema, idSchema, timestampSchema } from './primitives';

export const MAX_PUSH_RECORD_COUNT = 1000;
export const MAX_PUSH_BYTES = 4 * 1024 * 1024;

export const RECORD_TYPES = ['case', 'folder', 'note', 'chat', 'message'] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export interface RecordDataByType {
  case: CaseData;
  folder: FolderData;
  note: NoteData;
  chat: ChatData;
  message: MessageData;
}
export type RecordData = RecordDataByType[RecordType];

export type RecordDataSchemas = { [Type in RecordType]: z.ZodType<RecordDataByType[Type]> };

/** Creates the schemas that the server applies to pushed `data`. `getToday` returns the latest case date. */
export function createRecordDataSchemas(getToday: () => string): RecordDataSchemas {
  return {
    case: createCaseDataSchema(getToday),
    folder: folderDataSchema,
    note: noteDataSchema,
    chat: chatDataSchema,
    message: messageDataSchema.refine(isRecordComplete, {
      error: 'must be "done" or "failed"',
      path: ['status'],
    }),
  };
}

/** Returns false for a message that is still sending or streaming. Such a record is not pushed. */
export function isRecordComplete(data: RecordData): boolean {
  return !('status' in data) || data.status === 'done' || data.status === 'failed';
}

/** Lists the media URLs that `data` refers to. */
export function listRecordFileUrls(data: RecordData | null): string[] {
  if (data && 'imageUrls' in data) return data.imageUrls;
  if (data && 'fileUrl' in data && data.fileUrl) return [data.fileUrl];
  return [];
}

/** The fields that every record has. `data` is validated by the schema of the record's type. */
export const syncRecordSchema = z.object({
  type: z.enum(RECORD_TYPES),
  id: idSchema,
  updatedAt: timestampSchema,
  isDeleted: z.boolean().default(false),
  data: z.unknown().optional(),
  revision: z.int().min(0).nullish(),
  base: noteBaseSchema.nullish(),
});

export interface SyncRecord {
  type: RecordType;
  id: string;
  updatedAt: string;
  isDeleted: boolean;
  /** Null for a tombstone. */
  data: RecordData | null;
  /** Assigned by the server. A push repeats the last revision that the device saw. */
  revision?: number | null;
  /** Only in the push of an edited note. */
  base?: NoteBase | null;
}

export const syncRequestSchema = z.object({
  cursor: z.int().min(0),
  deviceId: createRequiredTextSchema(100),
  syncEpoch: z.string().max(100).nullish(),
  // Each record is validated separately, so that an invalid one does not fail the request.
  records: z.array(z.unknown()).max(MAX_PUSH_RECORD_COUNT),
});

const rejectedRecordSchema = z.object({
  id: z.string().nullable(),
  code: z.enum(ERROR_CODES),
  message: z.string(),
});
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;

export const syncResponseSchema = z.object({
  // The server validated `data` when it was pushed.
  records: z.array(syncRecordSchema as z.ZodType<SyncRecord>),
  rejectedRecords: z.array(rejectedRecordSchema),
  cursor: z.int(),
  hasMore: z.boolean(),
  /** The user's newest revision. `cursor / latestRevision` is the progress of a paged pull. */
  latestRevision: z.int(),
  serverTime: timestampSchema,
  syncEpoch: z.string(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
