import { useDataLayer } from "#hooks/useDataLayer";
import { useListener } from "#hooks/useListener";

/** Calls `listener` for each socket event of `type`. The event's resources are refetched regardless. */
export function useRealtimeEvent(type, listener) {
  const { realtime } = useDataLayer();
  useListener(realtime.subscribe, (event) => {
    if (event.type === type) listener(event);
  });
}
