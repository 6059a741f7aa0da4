import { QueryFallback } from "#components/ui/QueryFallback";
import { SkeletonCards } from "#components/ui/SkeletonCards";

/** The loading, failed or offline state of a `calendar` from useCalendar, if it has one. */
export function CalendarStatus({ calendar: { unloadedQuery }, compact }) {
  if (!unloadedQuery) return null;
  return (
    <QueryFallback
      query={unloadedQuery}
      compact={compact}
      skeleton={<SkeletonCards count={compact ? 1 : 3} />}
    />
  );
}
