import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "#hooks/useServices";

function subscribeToAppState(setFocused) {
  // iOS is "inactive" under a system dialog, where the socket stays usable.
  const subscription = AppState.addEventListener("change", (state) =>
    setFocused(state !== "background"),
  );
  setFocused(AppState.currentState !== "background");
  return () => subscription.remove();
}

/** Feeds TanStack Query's focus and online state, which the socket and the outbox also follow. */
export function useQueryManagers() {
  const { network } = useServices();
  useEffect(() => {
    focusManager.setEventListener(subscribeToAppState);
    onlineManager.setEventListener(network.subscribe);
  }, [network]);
}
