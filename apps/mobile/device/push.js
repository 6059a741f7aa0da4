import * as Notifications from "expo-notifications";
import { raceTimeout } from "#utils/raceTimeout";
import { CHANNEL_ID, createNotificationChannel } from "./notificationChannel";
import { registerNudgeTask } from "./nudgeTask";

const REMINDER_ID = "daily-reminder";
const TOKEN_TIMEOUT_MS = 5000;

/** Android has no token without a Firebase project, and iOS does not answer while offline. */
function getPushToken() {
  const pendingToken = Notifications.getDevicePushTokenAsync().then(
    ({ data }) => data,
    () => null,
  );
  return raceTimeout(pendingToken, TOKEN_TIMEOUT_MS, null);
}

async function register() {
  await createNotificationChannel();
  const { granted } = await Notifications.requestPermissionsAsync();
  if (!granted) return { granted, token: null };
  await registerNudgeTask();
  return { granted, token: await getPushToken() };
}

function scheduleReminder(time) {
  const [hour, minute] = time.split(":").map(Number);
  // Reusing the identifier replaces the previous reminder.
  return Notifications.scheduleNotificationAsync({
    identifier: REMINDER_ID,
    content: {
      title: "A minute for the two of you",
      body: "Today’s question is here whenever you are.",
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      channelId: CHANNEL_ID,
      hour,
      minute,
    },
  });
}

async function schedule(time) {
  const { granted } = await Notifications.getPermissionsAsync();
  if (granted) {
    await createNotificationChannel();
    await registerNudgeTask();
  }
  if (granted && time) await scheduleReminder(time);
  else await Notifications.cancelScheduledNotificationAsync(REMINDER_ID);
  return granted;
}

// No notification handler is set, so an open app shows no banner; it has its own overlay.
function onReceive(listener) {
  const subscriptions = [
    Notifications.addNotificationReceivedListener(() =>
      listener({ wasTapped: false }),
    ),
    Notifications.addNotificationResponseReceivedListener(() =>
      listener({ wasTapped: true }),
    ),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export const push = { register, schedule, onReceive };
