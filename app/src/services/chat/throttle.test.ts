import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createThrottle } from './throttle';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function requestBurst() {
  const callback = vi.fn();
  const throttle = createThrottle(callback, 60);
  for (let index = 0; index < 100; index++) throttle.requestCall();
  return { callback, throttle };
}

describe('createThrottle', () => {
  it('calls once at the start of a burst and once after the interval', () => {
    const { callback } = requestBurst();
    expect(callback).toHaveBeenCalledOnce();

    vi.advanceTimersByTime(1000);

    expect(callback).toHaveBeenCalledTimes(2);
  });

  it('drops the pending call when canceled', () => {
    const { callback, throttle } = requestBurst();

    throttle.cancel();
    vi.advanceTimersByTime(1000);

    expect(callback).toHaveBeenCalledOnce();
  });
});
