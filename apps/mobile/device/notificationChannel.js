import {
  AndroidImportance,
  setNotificationChannelAsync,
} from "expo-notifications";

export const CHANNEL_ID = "default";

/** Android shows its permission prompt only once a channel exists. On iOS this does nothing. */
export function createNotificationChannel() {
  return setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders and thinking of you",
    importance: AndroidImportance.DEFAULT,
  });
}
