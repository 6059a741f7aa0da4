import { NativeModules } from "react-native";

// Sentry starts an interval at import, which would keep Jest running.
jest.useFakeTimers({ advanceTimers: true });

const DIARY_TEXT = "kissed-by-the-lake";
const nativeSentry = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({
    id: "app.twomorrow",
    version: "1.0.0",
    build: "1",
  }),
  fetchNativeDeviceContexts: async () => ({
    breadcrumbs: [{ message: DIARY_TEXT }],
    extra: { lastScreen: DIARY_TEXT },
    contexts: { device: { name: DIARY_TEXT } },
  }),
  fetchNativeSdkInfo: async () => null,
  fetchModules: async () => null,
  disableNativeFramesTracking() {},
  addBreadcrumb() {},
  addListener() {},
  removeListeners() {},
};
NativeModules.RNSentry = nativeSentry;
const Sentry = require("@sentry/react-native");
const { startCrashReports } = require("../../device/crashReports");

/** Resolves to the envelope that the real SDK hands to its native transport. */
async function captureReport(error) {
  const { reportError } = startCrashReports("https://key@sentry.test/1");
  console.info(DIARY_TEXT);
  Sentry.addBreadcrumb({
    category: "xhr",
    data: { url: `/memories?q=${DIARY_TEXT}` },
  });
  reportError(error);
  await Sentry.flush();
  return atob(nativeSentry.captureEnvelope.mock.lastCall[0]);
}

beforeAll(() => {
  // In development the SDK asks Metro to symbolicate each stack.
  globalThis.__DEV__ = false;
  jest.spyOn(console, "info").mockImplementation();
});

test("without a DSN, Sentry is not started", () => {
  startCrashReports(undefined).reportError(new Error("Crash"));
  expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
});

test("diary text in a message, cause, URL or the console is not reported", async () => {
  const error = new TypeError(
    `We ${DIARY_TEXT}\n    at ${DIARY_TEXT} (https://server.test/${DIARY_TEXT}:1:2)`,
    {
      cause: Object.assign(new Error(DIARY_TEXT), { name: DIARY_TEXT }),
    },
  );
  const report = await captureReport(error);
  expect(report).toContain('"type":"TypeError"');
  expect(report).not.toContain(DIARY_TEXT);
});

test("a report keeps the release and the position in the bundle", async () => {
  const error = new Error("Crash");
  error.stack = "Error: Crash\n    at render (address at main.jsbundle:12:345)";
  const report = await captureReport(error);
  expect(report).toContain('"lineno":12,"colno":345');
  expect(report).toContain('"release":"app.twomorrow@1.0.0+1"');
});

test("the native SDK, which bypasses the scrubbing, reports nothing itself", async () => {
  await captureReport(new Error("Another crash"));
  expect(nativeSentry.initNativeSdk.mock.lastCall[0]).toMatchObject({
    enableNativeCrashHandling: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
  });
});
