import { createApiClient } from "@twomorrow/mobile/utils/apiClient";
import { raceTimeout } from "@twomorrow/mobile/utils/raceTimeout";

const OFFSET_KEY = "clockOffsetMs";
const SYNC_TIMEOUT_MS = 500;

/** Follows the dev server's movable clock, read once per page load. Offline, the last offset applies. */
export async function createClock({ serverUrl, devStorage }) {
  let offsetMs = Number(await devStorage.getItem(OFFSET_KEY));

  async function syncOffset() {
    const { data } = await createApiClient({ serverUrl }).get("/dev/clock");
    offsetMs = new Date(data.now) - Date.now();
    await devStorage.setItem(OFFSET_KEY, String(offsetMs));
  }

  await raceTimeout(Promise.allSettled([syncOffset()]), SYNC_TIMEOUT_MS);
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
