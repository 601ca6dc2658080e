import { z } from 'zod';
import type { NoteData } from './note';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Describes the synced version that a device edited, so that the server can tell which fields changed. */
export const noteBaseSchema = z.object({
  title: z.string(),
  folderId: z.string().nullable(),
  htmlHash: z.int(),
});
export type NoteBase = z.infer<typeof noteBaseSchema>;

export function createNoteBase({ title, folderId, html }: NoteData): NoteBase {
  return { title, folderId, htmlHash: hashText(html ?? '') };
}

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
function hashText(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++)
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return hash >>> 0;
}
