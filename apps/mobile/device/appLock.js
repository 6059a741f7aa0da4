import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from "expo-local-authentication";

async function isAvailable() {
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;
}

async function authenticate() {
  // Only the phone's owner can remove its passcode, and doing so must not lock them out for good.
  if (!(await isAvailable())) return true;
  const { success } = await authenticateAsync({
    promptMessage: "Unlock Twomorrow",
  });
  return success;
}

export const appLock = { isAvailable, authenticate };
