import { getCalendars } from "expo-localization";

export const clock = {
  getNow: () => new Date(),
  // Hermes caches Intl's zone for the life of the process; the system's follows a traveller.
  getTimeZone: () => getCalendars()[0].timeZone,
};
