export interface Throttle {
  /** Calls the callback now, or at the end of the interval if it was called within it. */
  requestCall(): void;
  cancel(): void;
}

export function createThrottle(callback: () => void, intervalMs: number): Throttle {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isCallPending = false;

  function requestCall(): void {
    isCallPending = timer !== undefined;
    if (isCallPending) return;
    timer = setTimeout(() => {
      timer = undefined;
      if (isCallPending) requestCall();
    }, intervalMs);
    callback();
  }

  return { requestCall, cancel: () => clearTimeout(timer) };
}
