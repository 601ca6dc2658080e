import { z } from 'zod';
import { MAX_FILE_BYTES, mediaTypeSchema, mediaUrlSchema } from '../media';
import { createRequiredTextSchema, createTextSchema, idSchema } from '../primitives';

export const MAX_FOLDER_NAME_LENGTH = 60;
export const MAX_FOLDER_DEPTH = 2;
export const MAX_NOTE_TITLE_LENGTH = 200;
export const MAX_NOTE_HTML_LENGTH = 500_000;

export const folderDataSchema = z.object({
  parentId: idSchema.nullable().default(null),
  name: createRequiredTextSchema(MAX_FOLDER_NAME_LENGTH),
  depth: z.int().min(0).max(MAX_FOLDER_DEPTH),
});
export type FolderData = z.infer<typeof folderDataSchema>;

export const noteDataSchema = z.object({
  folderId: idSchema.nullable().default(null),
  kind: z.enum(['note', 'document']),
  title: createTextSchema(MAX_NOTE_TITLE_LENGTH),
  html: createTextSchema(MAX_NOTE_HTML_LENGTH).nullable().default(null),
  fileUrl: mediaUrlSchema.nullable().default(null),
  mimeType: mediaTypeSchema.nullable().default(null),
  sizeBytes: z.int().min(0).max(MAX_FILE_BYTES).nullable().default(null),
  /** True for the losing side of two concurrent edits, which the server saves as a new note. */
  isConflictCopy: z.boolean().default(false),
});
export type NoteData = z.infer<typeof noteDataSchema>;
