import { DAY_MS, MINUTE_MS } from '../clock';

/** Creates a Clock that follows the system time plus an offset that the test advances. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    getTime: () => Date.now() + offsetMs,
    advanceMinutes(minuteCount) {
      offsetMs += minuteCount * MINUTE_MS;
    },
    advanceDays(dayCount) {
      offsetMs += dayCount * DAY_MS;
    },
    resetOffset() {
      offsetMs = 0;
    },
  };
}
