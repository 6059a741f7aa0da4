import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import SubscriptionScreen from "#app/device/SubscriptionScreen";
import { AppLockGate } from "#components/AppLock/AppLockGate";
import { DeviceSettingsSection } from "#components/DeviceSettings/DeviceSettingsSection";
import { setAppState } from "./support/appState";
import { ME, NOW } from "./support/fixtures";
import { renderWithApp } from "./support/render";

function turnOnSwitch(label) {
  fireEvent(screen.getByLabelText(label), "valueChange", true);
}

function renderSettings() {
  const me = { ...ME };
  return renderWithApp(
    <AppLockGate>
      <DeviceSettingsSection />
    </AppLockGate>,
    { me, routes: { "PATCH /me": ({ body }) => Object.assign(me, body) } },
  );
}

describe("the daily reminder", () => {
  test("is scheduled, and saved with the push token", async () => {
    const { api, services } = await renderSettings();
    turnOnSwitch("Daily reminder");
    await waitFor(() =>
      expect(services.push.schedule).toHaveBeenLastCalledWith("20:00"),
    );
    expect(api.listRequests("PATCH /me")[0].body).toEqual({
      reminderTime: "20:00",
      pushToken: "push-token",
    });
  });

  test("explains a refused permission and links to Settings", async () => {
    const { api, services, restart } = await renderSettings();
    services.push.schedule.mockResolvedValue(false);
    services.push.register.mockResolvedValue({ granted: false, token: null });
    await restart();
    turnOnSwitch("Daily reminder");
    fireEvent.press(
      await screen.findByRole("button", { name: "Open Settings" }),
    );
    expect(services.openSettings).toHaveBeenCalled();
    expect(api.listRequests("PATCH /me")).toEqual([]);
  });
});

describe("the app lock", () => {
  const LOCK_TITLE = "Twomorrow is locked";

  /** Enables the lock, after which authentication fails. */
  async function enableLock() {
    const app = await renderSettings();
    turnOnSwitch("App lock");
    await setAppState("active");
    app.services.appLock.authenticate.mockResolvedValue(false);
    return app;
  }

  test("shows no content at launch until authentication succeeds", async () => {
    const { restart, services } = await enableLock();
    await restart();
    expect(
      screen.queryByText("Daily reminder", { includeHiddenElements: true }),
    ).toBeNull();
    services.appLock.authenticate.mockResolvedValue(true);
    fireEvent.press(screen.getByRole("button", { name: "Unlock" }));
    expect(await screen.findByText("Daily reminder")).toBeOnTheScreen();
  });

  test("covers the app in the app switcher", async () => {
    await enableLock();
    await setAppState("inactive");
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
  });

  test.each([
    [59_000, false],
    [60_000, true],
    [-3_600_000, true],
  ])(
    "after %d ms in the background, locked is %s",
    async (elapsedMs, isLocked) => {
      const { services } = await enableLock();
      await setAppState("background");
      services.clock.getNow = () => new Date(NOW.getTime() + elapsedMs);
      await setAppState("active");
      expect(screen.queryByText(LOCK_TITLE) !== null).toBe(isLocked);
    },
  );

  test("cannot be enabled on a phone without a passcode", async () => {
    const { services } = await renderSettings();
    services.appLock.isAvailable.mockResolvedValue(false);
    turnOnSwitch("App lock");
    expect(
      await screen.findByText("Set a passcode on your phone first."),
    ).toBeOnTheScreen();
  });
});

describe("the subscription screen", () => {
  test("offers no purchase without a SubscriptionService", async () => {
    await renderWithApp(SubscriptionScreen);
    expect(screen.getByText(/You’re on the free plan/)).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /Subscribe|Restore/ }),
    ).toBeNull();
  });

  test("tells a second buyer that they are already covered", async () => {
    const subscription = {
      getStatus: async () => ({ premiumUntil: null }),
      purchase: () => Promise.reject(new Error("You’re already covered.")),
    };
    await renderWithApp(SubscriptionScreen, { services: { subscription } });
    fireEvent.press(screen.getByRole("button", { name: /Subscribe/ }));
    expect(
      await screen.findByText("You’re already covered."),
    ).toBeOnTheScreen();
  });
});
