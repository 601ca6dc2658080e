import { z } from 'zod';

/** Every `code` that the API returns. The app maps each to the user's words. */
export const ERROR_CODES = [
  'invalid_request',
  'unauthorized',
  'forbidden',
  'not_found',
  'conflict',
  'payload_too_large',
  'unsupported_media_type',
  'rate_limited',
  'internal_error',
  'service_unavailable',
  'invalid_authorization_code',
  'invalid_record',
  'file_not_found',
  'storage_quota_exceeded',
  'invite_not_found',
  'last_admin',
  'stale_edit',
  'limit_exceeded',
  'assistant_unavailable',
  'assistant_timeout',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export const errorResponseSchema = z.object({ code: z.enum(ERROR_CODES), message: z.string() });
