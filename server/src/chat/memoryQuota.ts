import { ApiError } from '../errors';

export interface MemoryQuota {
  /** Reserves `byteCount` until `signal` aborts. Throws a 429 ApiError if that would exceed the quota. */
  reserveBytes(byteCount: number, signal: AbortSignal): void;
}

export function createMemoryQuota(maxBytes: number): MemoryQuota {
  let reservedBytes = 0;
  return {
    reserveBytes(byteCount, signal) {
      signal.throwIfAborted();
      if (reservedBytes + byteCount > maxBytes) {
        throw new ApiError(429, 'rate_limited', `Open requests would hold more than ${maxBytes} bytes`);
      }
      reservedBytes += byteCount;
      signal.addEventListener('abort', () => (reservedBytes -= byteCount));
    },
  };
}
