import { describe, expect, it } from 'vitest';
import { createMemoryQuota } from './memoryQuota';

describe('reserveBytes', () => {
  const { signal } = new AbortController();

  it('throws when the open reservations would exceed the quota', () => {
    const quota = createMemoryQuota(10);
    quota.reserveBytes(6, signal);

    expect(() => quota.reserveBytes(5, signal)).toThrow('more than 10 bytes');
  });

  it('releases a reservation when its signal aborts', () => {
    const quota = createMemoryQuota(10);
    const controller = new AbortController();
    quota.reserveBytes(6, controller.signal);

    controller.abort();

    expect(() => quota.reserveBytes(10, signal)).not.toThrow();
  });
});
