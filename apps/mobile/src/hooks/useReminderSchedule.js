import { useEffect, useState } from "react";
import { useIsForeground } from "#hooks/useIsForeground";
import { useMe } from "#hooks/useMe";
import { useServices } from "#hooks/useServices";

/** Schedules the account's reminder on this phone, and returns whether notifications are permitted. */
export function useReminderSchedule() {
  const { push, crashReports } = useServices();
  const { reminderTime } = useMe();
  // The permission can change in the system settings while the app is in the background.
  const isForeground = useIsForeground();
  const [isPermitted, setIsPermitted] = useState(true);

  useEffect(() => {
    if (!isForeground) return;
    push.schedule(reminderTime).then(setIsPermitted, crashReports.reportError);
  }, [crashReports, isForeground, push, reminderTime]);

  return isPermitted;
}
