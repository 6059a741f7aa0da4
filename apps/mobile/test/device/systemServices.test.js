import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { File } from "expo-file-system";
import { Share } from "react-native";
import { setAppState } from "../support/appState";
import { stubNativeModules } from "../support/nativeModules";

jest.mock("expo-constants", () =>
  require("../support/appConfig").createConstantsMock(),
);

const keychain = new Map();
const native = stubNativeModules({
  ExpoHaptics: { selectionAsync: jest.fn(), notificationAsync: jest.fn() },
  ExpoLocalAuthentication: {
    getEnrolledLevelAsync: jest.fn(),
    authenticateAsync: jest.fn(),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) =>
      keychain.set(key, value),
    ),
    deleteValueWithKeyAsync: async (key) => keychain.delete(key),
  },
});
const { SecurityLevel } = require("expo-local-authentication");
const { appLock } = require("../../device/appLock");
const { config } = require("../../device/config");
const { haptics } = require("../../device/haptics");
const { network } = require("../../device/network");
const { secureStorage } = require("../../device/secureStorage");
const { sharing } = require("../../device/sharing");

test("config holds SERVER_URL without its trailing slash", () => {
  expect(config.serverUrl).toBe("https://server.test");
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])("network reports isConnected %s as %s", (isConnected, isOnline) => {
  const listener = jest.fn();
  network.subscribe(listener);
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
  expect(listener).toHaveBeenCalledWith(isOnline);
});

test("network is read again on returning to the foreground", async () => {
  network.subscribe(jest.fn());
  await setAppState("active");
  expect(NetInfo.refresh).toHaveBeenCalled();
});

describe("haptics", () => {
  test("playSelection plays the system's selection feedback", () => {
    haptics.playSelection();
    expect(native.ExpoHaptics.selectionAsync).toHaveBeenCalledTimes(1);
  });

  test("playSuccess plays the system's success feedback", () => {
    haptics.playSuccess();
    expect(native.ExpoHaptics.notificationAsync).toHaveBeenCalledWith(
      "success",
    );
  });
});

describe("secureStorage", () => {
  test("returns a value until it is removed", async () => {
    await secureStorage.setItem("session", "value");
    expect(await secureStorage.getItem("session")).toBe("value");
    await secureStorage.removeItem("session");
    expect(await secureStorage.getItem("session")).toBeNull();
  });

  test("ignores what the keychain kept from an earlier install", async () => {
    await secureStorage.setItem("session", "value");
    await AsyncStorage.clear();
    expect(await secureStorage.getItem("session")).toBeNull();
  });

  test("stays readable for background tasks", async () => {
    await secureStorage.setItem("session", "value");
    const [, , options] =
      native.ExpoSecureStore.setValueWithKeyAsync.mock.lastCall;
    expect(options.keychainAccessible).toBe(
      native.ExpoSecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    );
  });
});

describe("sharing", () => {
  test("shares text through the system sheet", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({});
    await sharing.shareText("Join me");
    expect(share).toHaveBeenCalledWith({ message: "Join me" });
  });

  test.each(["/tmp/card.png", "file:///tmp/card.png"])(
    "shares %s as a file URI",
    async (uri) => {
      await sharing.shareFile(uri, "image/png");
      expect(native.ExpoSharing.shareAsync).toHaveBeenCalledWith(
        "file:///tmp/card.png",
        { mimeType: "image/png" },
      );
    },
  );

  test("overwrites a text file that was shared before", async () => {
    const file = { name: "us.ics", mimeType: "text/calendar" };
    await sharing.shareTextFile({ ...file, text: "first" });
    await sharing.shareTextFile({ ...file, text: "second" });
    const [uri] = native.ExpoSharing.shareAsync.mock.lastCall;
    expect(await new File(uri).text()).toBe("second");
  });
});

describe("appLock", () => {
  const { getEnrolledLevelAsync, authenticateAsync } =
    native.ExpoLocalAuthentication;

  test.each([true, false])(
    "reports the system's result %s",
    async (success) => {
      getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
      authenticateAsync.mockResolvedValue({ success });
      expect(await appLock.authenticate()).toBe(success);
    },
  );

  test("opens once the phone's passcode has been removed", async () => {
    getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
    expect(await appLock.authenticate()).toBe(true);
  });
});
