import { useEffect } from "react";
import { useDataLayer } from "#hooks/useDataLayer";
import { useIsForeground } from "#hooks/useIsForeground";
import { useIsOnline } from "#hooks/useIsOnline";
import { useServices } from "#hooks/useServices";
import { useUpdateProfile } from "#hooks/useUpdateProfile";
import { ME_QUERY_KEY } from "#utils/coupleCache";

/** Reports a changed time zone at launch, on returning to the foreground and on reconnecting. */
export function useTimeZoneReport() {
  const { clock } = useServices();
  const { queryClient } = useDataLayer();
  const { mutate: updateProfile } = useUpdateProfile();
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    // Not a dependency: two devices in different zones would overwrite each other endlessly.
    const me = queryClient.getQueryData(ME_QUERY_KEY);
    const tz = clock.getTimeZone();
    if (isForeground && isOnline && me && me.tz !== tz) updateProfile({ tz });
  }, [clock, isForeground, isOnline, queryClient, updateProfile]);
}
