/** A running clock at an adjustable offset from the system's. */
export function createMovableClock(initialOffsetMs = 0) {
  let offsetMs = initialOffsetMs;
  return {
    now: () => new Date(Date.now() + offsetMs),
    getOffsetMs: () => offsetMs,
    setTime(instant) {
      offsetMs = new Date(instant) - Date.now();
    },
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
  };
}
