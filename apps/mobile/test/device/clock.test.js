import { setAppState } from "../support/appState";
import { stubNativeModules } from "../support/nativeModules";

const systemCalendar = {};
stubNativeModules({
  ExpoLocalization: { getCalendars: () => [systemCalendar] },
});
const reloadApp = jest.fn();
globalThis.expo.reloadAppAsync = reloadApp;

const { clock, reloadOnTimeZoneChange } = require("../../device/clock");

async function returnToForegroundIn(timeZone) {
  systemCalendar.timeZone = "Europe/Rome";
  const unsubscribe = reloadOnTimeZoneChange();
  systemCalendar.timeZone = timeZone;
  await setAppState("active");
  unsubscribe();
}

test("the time zone is the system's", () => {
  systemCalendar.timeZone = "Asia/Kolkata";
  expect(clock.getTimeZone()).toBe("Asia/Kolkata");
});

test("the app reloads on returning in another time zone", async () => {
  await returnToForegroundIn("Asia/Tokyo");
  expect(reloadApp).toHaveBeenCalledTimes(1);
});

test("the app does not reload on returning in the same time zone", async () => {
  await returnToForegroundIn("Europe/Rome");
  expect(reloadApp).not.toHaveBeenCalled();
});
