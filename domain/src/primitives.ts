import { z } from 'zod';
import { removeUnstorableCharacters } from './text';

/** Lowercased because PostgreSQL returns UUIDs in lowercase and ids are compared as strings. */
export const idSchema = z.uuid().toLowerCase();

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);

/** An ISO 8601 instant, normalized to UTC with milliseconds so that timestamps compare as strings. */
export const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .refine((value) => Date.parse(value) >= 0 && Date.parse(value) < MAX_TIMESTAMP_MS, {
    error: 'timestamp_out_of_range',
    abort: true,
  })
  .overwrite((value) => new Date(value).toISOString());

/** A calendar date, `YYYY-MM-DD`, without a time zone. */
export const dateSchema = z.iso
  .date({ error: 'date_invalid', abort: true })
  .refine((value) => value >= '1900-01-01', 'date_invalid');

/** Creates the schema of a string of at most `maxLength` characters that PostgreSQL can store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, { error: 'text_too_long', abort: true })
    .refine((text) => removeUnstorableCharacters(text) === text, 'text_unstorable');
}

/** Like `createTextSchema`, but trims the string and rejects a blank one. */
export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return createTextSchema(maxLength).trim().min(1, 'text_required');
}
