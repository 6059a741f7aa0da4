import { MINUTE_MS } from "@twomorrow/rules";
import { useCallback, useEffect, useRef, useState } from "react";
import { useDeviceSetting } from "#hooks/useDeviceSetting";
import { useListener } from "#hooks/useListener";
import { useServices } from "#hooks/useServices";
import { subscribeToAppState } from "#utils/appState";
import { pauseCelebrations } from "#utils/celebrationQueue";

// Android's photo picker and share sheet also put the app in the background.
const GRACE_PERIOD_MS = MINUTE_MS;

export function useAppLockSetting() {
  return useDeviceSetting("isAppLockEnabled", false);
}

/** `isLocked` needs authentication. `isCovered` also holds in the app switcher, and ends by itself. */
export function useAppLock() {
  const { appLock, clock } = useServices();
  const [isEnabled] = useAppLockSetting();
  const [isLocked, setIsLocked] = useState(isEnabled);
  const [hasUnlocked, setHasUnlocked] = useState(!isEnabled);
  const [isActive, setIsActive] = useState(true);
  const backgroundedAtRef = useRef(null);

  useListener(subscribeToAppState, (state) => {
    setIsActive(state === "active");
    if (state === "background") backgroundedAtRef.current ??= clock.getNow();
    if (state !== "active" || !backgroundedAtRef.current) return;
    // The absolute value also locks after the clock was set back.
    const elapsedMs = Math.abs(clock.getNow() - backgroundedAtRef.current);
    backgroundedAtRef.current = null;
    if (isEnabled && elapsedMs >= GRACE_PERIOD_MS) setIsLocked(true);
  });

  // A celebration would otherwise be presented above the lock.
  useEffect(() => (isLocked ? pauseCelebrations() : undefined), [isLocked]);

  const unlock = useCallback(async () => {
    if (!(await appLock.authenticate())) return;
    backgroundedAtRef.current = null;
    setIsLocked(false);
    setHasUnlocked(true);
  }, [appLock]);

  const isCovered = isLocked || (isEnabled && !isActive);
  return { isLocked, isCovered, hasUnlocked, unlock };
}
