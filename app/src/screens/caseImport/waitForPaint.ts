/** Lets a busy state reach the screen before work on a large file blocks the JavaScript thread. */
export function waitForPaint(): Promise<unknown> {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
