import { useTimeZoneReport } from "#hooks/useTimeZoneReport";

/** Keeps the phone and the account in agreement, whichever screen is open. */
export function DeviceSync() {
  useTimeZoneReport();
  return null;
}
