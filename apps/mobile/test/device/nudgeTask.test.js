import { createErrorResponse, NO_RESPONSE, stubApi } from "../support/apiStub";
import { stubNativeModules } from "../support/nativeModules";

jest.mock("expo-constants", () =>
  require("../support/appConfig").createConstantsMock(),
);
jest.mock("../../device/secureStorage", () => ({
  secureStorage: { getItem: jest.fn(async () => '{"token":"stored-token"}') },
}));
jest.mock("../../device/widget", () => ({ widget: { clear: jest.fn() } }));

const native = stubNativeModules({
  ExpoNotificationScheduler: { scheduleNotificationAsync: jest.fn() },
  ExpoNotificationChannelManager: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
  ExpoTaskManager: {
    EVENT_NAME: "executeTask",
    notifyTaskFinishedAsync: jest.fn(),
    isTaskRegisteredAsync: async () => false,
  },
  ExpoBackgroundTask: {
    getStatusAsync: jest.fn(),
    registerTaskAsync: jest.fn(),
  },
});
const { BackgroundTaskResult } = require("expo-background-task");
const { registerNudgeTask } = require("../../device/nudgeTask");
const { secureStorage } = require("../../device/secureStorage");
const { widget } = require("../../device/widget");
const { scheduleNotificationAsync } = native.ExpoNotificationScheduler;

/** Launches the task as the system does, and resolves to its result. */
function runTask(nudgesResult) {
  const api = stubApi({ "GET /nudges": nudgesResult });
  return new Promise((resolve) => {
    native.ExpoTaskManager.notifyTaskFinishedAsync.mockImplementation(
      (_taskName, { result }) =>
        resolve({ result, requests: api.listRequests() }),
    );
    native.ExpoTaskManager.emit("executeTask", {
      executionInfo: { taskName: "fetch-nudge" },
    });
  });
}

test("the task is registered at the shortest interval", async () => {
  await registerNudgeTask();
  expect(native.ExpoBackgroundTask.registerTaskAsync).toHaveBeenCalledWith(
    "fetch-nudge",
    { minimumInterval: 15 },
  );
});

test("the task uses the stored session", async () => {
  const { requests } = await runTask({ nudge: null });
  expect(requests[0].headers.Authorization).toBe("Bearer stored-token");
});

test("an unseen nudge is notified once", async () => {
  await runTask({ nudge: { id: "nudge-1" } });
  await runTask({ nudge: { id: "nudge-1" } });
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test("the task makes no request when nobody is signed in", async () => {
  secureStorage.getItem.mockResolvedValueOnce(null);
  expect(await runTask({})).toEqual({
    result: BackgroundTaskResult.Success,
    requests: [],
  });
});

test("an unpairing clears the widget", async () => {
  await runTask(createErrorResponse(403, { error: "not_in_couple" }));
  expect(widget.clear).toHaveBeenCalled();
});

test("a network failure fails the task and keeps the widget", async () => {
  const { result } = await runTask(NO_RESPONSE);
  expect(result).toBe(BackgroundTaskResult.Failed);
  expect(widget.clear).not.toHaveBeenCalled();
});
