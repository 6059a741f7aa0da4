const OFFSET_KEY = "serverClockOffsetMs";
// A smaller difference may be network latency.
const MIN_OFFSET_MS = 5000;

/** Estimates the server's time from the phone's `clock` and an offset stored in `deviceSettings`. */
export function createServerClock(clock, deviceSettings) {
  function getOffset() {
    return deviceSettings.getValue(OFFSET_KEY) ?? 0;
  }

  function getTimestamp() {
    return clock.getNow().getTime() + getOffset();
  }

  function updateOffset(serverInstant) {
    const differenceMs = Date.parse(serverInstant) - clock.getNow();
    const offsetMs = Math.abs(differenceMs) >= MIN_OFFSET_MS ? differenceMs : 0;
    if (offsetMs !== getOffset()) deviceSettings.setValue(OFFSET_KEY, offsetMs);
  }

  return { getTimestamp, updateOffset };
}
