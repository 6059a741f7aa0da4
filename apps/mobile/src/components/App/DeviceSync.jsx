import { useEffect } from "react";
import { useDayRollover } from "#hooks/useDayRollover";
import { useMe } from "#hooks/useMe";
import { useNotificationListener } from "#hooks/useNotificationListener";
import { useReminderSchedule } from "#hooks/useReminderSchedule";
import { useServices } from "#hooks/useServices";
import { useTimeZoneReport } from "#hooks/useTimeZoneReport";
import { useTodoQuery } from "#hooks/useTodos";
import { useTrips } from "#hooks/useTrips";
import { useWidgetSync } from "#hooks/useWidgetSync";

function PairedDeviceSync() {
  useDayRollover();
  // These lists must be available offline, even if their tabs were never opened.
  useTodoQuery();
  useTrips();
  useWidgetSync();
  useReminderSchedule();
  useNotificationListener();
  return null;
}

function UnpairedDeviceSync() {
  const { widget, push, crashReports } = useServices();
  useEffect(() => {
    widget.clear().catch(crashReports.reportError);
    push.schedule(null).catch(crashReports.reportError);
  }, [crashReports, push, widget]);
  return null;
}

/** Keeps the day, time zone, widget and reminder in agreement with the account, whichever screen is open. */
export function DeviceSync() {
  useTimeZoneReport();
  return useMe()?.couple ? <PairedDeviceSync /> : <UnpairedDeviceSync />;
}
