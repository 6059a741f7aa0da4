import { useEffect, useRef } from "react";

/** Subscribes the latest `listener` while mounted. `subscribe` is stable and returns its cleanup. */
export function useListener(subscribe, listener) {
  const listenerRef = useRef(listener);
  useEffect(() => {
    listenerRef.current = listener;
  });
  useEffect(
    () => subscribe((event) => listenerRef.current(event)),
    [subscribe],
  );
}
