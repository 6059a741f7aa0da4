import { reloadAppAsync } from "expo";
import { getCalendars } from "expo-localization";
import { subscribeToAppState } from "#utils/appState";

export const clock = {
  getNow: () => new Date(),
  // Hermes caches Intl's zone for the life of the runtime, so this reads the system's.
  getTimeZone: () => getCalendars()[0].timeZone,
};

/**
 * Hermes also caches Date's UTC offset, and React Native never resets it, so local dates and times
 * would stay in the previous zone. Drafts and queued writes survive the reload.
 */
export function reloadOnTimeZoneChange() {
  const initialTimeZone = clock.getTimeZone();
  return subscribeToAppState((state) => {
    if (state === "active" && clock.getTimeZone() !== initialTimeZone) {
      reloadAppAsync("The system time zone changed.");
    }
  });
}
