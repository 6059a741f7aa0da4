import { AppState } from "react-native";

/** Calls `listener(state)` for each change, and returns the unsubscribe function. */
export function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener("change", listener);
  return () => subscription.remove();
}
