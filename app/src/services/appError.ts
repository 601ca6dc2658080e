import type { ErrorCode } from '@primed/domain';

export type AppErrorCode = ErrorCode | 'network_failed' | 'invalid_response' | 'storage_failed' | 'unknown';

/** A failure whose `code` has a message for users in localization/en/errors.ts. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

const TEMPORARY_ERROR_CODES: AppErrorCode[] = [
  'network_failed',
  'invalid_response',
  'storage_failed',
  'unknown',
  'unauthorized',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

/** Returns false if the server refused the request for a reason that repeating it cannot change. */
export function isTemporaryError(error: unknown): boolean {
  return TEMPORARY_ERROR_CODES.includes(getErrorCode(error));
}
