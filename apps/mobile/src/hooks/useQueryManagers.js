import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "#hooks/useServices";
import { subscribeToAppState } from "#utils/appState";

function subscribeToFocus(setFocused) {
  // iOS is "inactive" under a system dialog, where the socket stays usable.
  const reportState = (state) => setFocused(state !== "background");
  reportState(AppState.currentState);
  return subscribeToAppState(reportState);
}

/** Feeds TanStack Query's focus and online state, which the socket and the outbox also follow. */
export function useQueryManagers() {
  const { network } = useServices();
  useEffect(() => {
    focusManager.setEventListener(subscribeToFocus);
    onlineManager.setEventListener(network.subscribe);
  }, [network]);
}
