const FIRST_DELAY_MS = 1000;

/** Doubles with `failureCount` up to `maxDelayMs`. Jitter spreads the clients of a restarted server. */
export function getBackoffDelay(failureCount, maxDelayMs) {
  const delay = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return delay * (0.5 + Math.random() / 2);
}
