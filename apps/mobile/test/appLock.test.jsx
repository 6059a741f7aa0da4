import { screen } from "@testing-library/react-native";
import { HOUR_MS } from "@twomorrow/rules";
import { AppLockGate } from "#components/AppLock/AppLockGate";
import { Celebration } from "#components/ui/Celebration";
import { useAppLockSetting } from "#hooks/useAppLock";
import { setAppState } from "./support/appState";
import { NOW } from "./support/fixtures";
import { pressText } from "./support/press";
import { renderWithApp } from "./support/render";

const TITLE = "All €500 saved";

function LockEnablingCelebration() {
  const [, setIsEnabled] = useAppLockSetting();
  return (
    <Celebration
      visible
      title={TITLE}
      actionLabel="Enable lock"
      onClose={() => setIsEnabled(true)}
    />
  );
}

test("a celebration is not presented while the app is locked", async () => {
  const { services } = await renderWithApp(
    <AppLockGate>
      <LockEnablingCelebration />
    </AppLockGate>,
  );
  await pressText("Enable lock");
  services.appLock.authenticate.mockResolvedValue(false);
  await setAppState("background");
  services.clock.getNow = () => new Date(NOW.getTime() + HOUR_MS);
  await setAppState("active");
  expect(screen.queryByText(TITLE, { includeHiddenElements: true })).toBeNull();
});
