import AsyncStorage from "@react-native-async-storage/async-storage";
import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { scheduleNotificationAsync } from "expo-notifications";
import { defineTask } from "expo-task-manager";
import { isAccessRevoked } from "#utils/apiError";
import { createHeadlessApi } from "./headlessApi";
import { CHANNEL_ID } from "./notificationChannel";
import { widget } from "./widget";

const TASK_NAME = "fetch-nudge";
const NOTIFIED_NUDGE_KEY = "notifiedNudgeId";
// The shortest interval that either system accepts.
const INTERVAL_MINUTES = 15;

async function notifyOnce(nudge) {
  if (nudge.id === (await AsyncStorage.getItem(NOTIFIED_NUDGE_KEY))) return;
  await scheduleNotificationAsync({
    identifier: "nudge",
    content: {
      title: "Thinking of you",
      body: "Someone sent you a little love.",
    },
    trigger: { channelId: CHANNEL_ID },
  });
  await AsyncStorage.setItem(NOTIFIED_NUDGE_KEY, nudge.id);
}

async function fetchNudge() {
  try {
    const api = await createHeadlessApi();
    const response = await api?.get("/nudges");
    if (response?.data.nudge) await notifyOnce(response.data.nudge);
    return BackgroundTaskResult.Success;
  } catch (error) {
    // An unpairing or a remote sign-out clears the widget even if the app is never opened again.
    if (isAccessRevoked(error)) await widget.clear();
    return BackgroundTaskResult.Failed;
  }
}

// At import, because the system can launch the app for the task alone.
defineTask(TASK_NAME, fetchNudge);

export function registerNudgeTask() {
  return registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES });
}
