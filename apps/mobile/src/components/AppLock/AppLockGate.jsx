import { useEffect } from "react";
import { Keyboard } from "react-native";
import { LockCover } from "#components/AppLock/LockCover";
import { useAppLock } from "#hooks/useAppLock";

export function AppLockGate({ children }) {
  const { isLocked, isCovered, hasUnlocked, unlock } = useAppLock();

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    unlock();
  }, [isLocked, unlock]);

  // After the first unlock the screens stay mounted under the cover, so that no form loses its text.
  return (
    <>
      {hasUnlocked && children}
      {isCovered && <LockCover onUnlock={unlock} />}
    </>
  );
}
