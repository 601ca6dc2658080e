import type { ErrorCode } from '@primed/domain';

/** A failure that is sent to the client as `{ code, message }` with `statusCode`. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** A failure to start that the operator can fix. Its message is printed without a stack trace. */
export class StartupError extends Error {}

const CODE_BY_STATUS: Record<number, ErrorCode> = { 413: 'payload_too_large', 415: 'unsupported_media_type' };

// Socket errors, and the SQLSTATE classes "connection exception", "insufficient resources" and "operator intervention".
const UNAVAILABLE_CODE_PATTERN = /^(ECONNREFUSED|ECONNRESET|ETIMEDOUT|EPIPE|ENOSPC|(08|53|57)...)$/;

/** Converts any thrown error. The message of an unexpected error is withheld: it can contain user content. */
export function toApiError(error: Error & { statusCode?: number; code?: string }): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode && error.statusCode < 500) {
    return new ApiError(
      error.statusCode,
      CODE_BY_STATUS[error.statusCode] ?? 'invalid_request',
      error.message,
    );
  }
  if (UNAVAILABLE_CODE_PATTERN.test(error.code ?? '')) {
    return new ApiError(503, 'service_unavailable', 'A dependency of the server is unavailable');
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}
