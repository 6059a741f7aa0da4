import { Platform } from "react-native";
import { stubNativeModules } from "../support/nativeModules";

jest.mock("../../device/nudgeTask", () => ({ registerNudgeTask: jest.fn() }));

const readPermission = jest.fn();
const native = stubNativeModules({
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: readPermission,
    requestPermissionsAsync: jest.fn(readPermission),
  },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: jest.fn() },
  ExpoNotificationsEmitter: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoPushTokenManager: {
    getDevicePushTokenAsync: jest.fn(async () => "device-token"),
  },
});
const { push } = require("../../device/push");
const { registerNudgeTask } = require("../../device/nudgeTask");
const scheduler = native.ExpoNotificationScheduler;

// On iOS the library logs that it ignores channels.
jest.spyOn(console, "debug").mockImplementation();

beforeEach(() => {
  readPermission.mockResolvedValue({ granted: true });
});

test("register returns the device's token and starts the nudge task", async () => {
  expect(await push.register()).toEqual({
    granted: true,
    token: "device-token",
  });
  expect(registerNudgeTask).toHaveBeenCalled();
});

test("register succeeds where there is no token", async () => {
  native.ExpoPushTokenManager.getDevicePushTokenAsync.mockRejectedValueOnce(
    new Error("E_REGISTRATION_FAILED"),
  );
  expect(await push.register()).toEqual({ granted: true, token: null });
});

test("register reports a refusal", async () => {
  readPermission.mockResolvedValue({ granted: false });
  expect(await push.register()).toEqual({ granted: false, token: null });
});

test("schedule sets a daily trigger at the given time", async () => {
  await push.schedule("08:05");
  const [identifier, , trigger] =
    scheduler.scheduleNotificationAsync.mock.lastCall;
  expect(identifier).toBe("daily-reminder");
  expect(trigger).toMatchObject({ type: "daily", hour: 8, minute: 5 });
});

test("schedule creates the reminder's channel on Android", async () => {
  await push.schedule("08:05");
  const { calls } =
    native.ExpoNotificationChannelManager.setNotificationChannelAsync.mock;
  expect(calls.map(([channelId]) => channelId)).toEqual(
    Platform.select({ android: ["default"], ios: [] }),
  );
});

test("schedule(null) cancels the reminder", async () => {
  await push.schedule(null);
  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    "daily-reminder",
  );
});

test("schedule reports a missing permission without prompting", async () => {
  readPermission.mockResolvedValue({ granted: false });
  expect(await push.schedule("08:05")).toBe(false);
  expect(
    native.ExpoNotificationPermissionsModule.requestPermissionsAsync,
  ).not.toHaveBeenCalled();
});

test("onReceive reports a tap until it is unsubscribed", () => {
  const listener = jest.fn();
  const emitTap = () =>
    native.ExpoNotificationsEmitter.emit("onDidReceiveNotificationResponse", {
      notification: { request: { content: {} } },
    });
  const unsubscribe = push.onReceive(listener);
  emitTap();
  unsubscribe();
  emitTap();
  expect(listener.mock.calls).toEqual([[{ wasTapped: true }]]);
});
