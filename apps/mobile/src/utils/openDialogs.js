import { create } from "zustand";

export const useOverlayCount = create(() => 0);

/** Counts an open sheet or dialog until the returned function is called. */
export function registerOverlay() {
  useOverlayCount.setState((count) => count + 1);
  return () => useOverlayCount.setState((count) => count - 1);
}
