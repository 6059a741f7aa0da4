import { useEffect } from "react";
import { useStableCallback } from "#hooks/useStableCallback";

/** Subscribes the latest `listener` while mounted. `subscribe` is stable and returns its cleanup. */
export function useListener(subscribe, listener) {
  const stableListener = useStableCallback(listener);
  useEffect(() => subscribe(stableListener), [stableListener, subscribe]);
}
