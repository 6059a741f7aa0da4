import { ErrorText } from "#components/ui/ErrorText";
import { QueryFallback } from "#components/ui/QueryFallback";
import { SkeletonCards } from "#components/ui/SkeletonCards";

/** Says what a `calendar` from useCalendar is still missing, if anything. */
export function CalendarStatus({
  calendar: { unloadedQuery, isTruncated },
  compact,
}) {
  if (unloadedQuery)
    return (
      <QueryFallback
        query={unloadedQuery}
        compact={compact}
        skeleton={<SkeletonCards count={compact ? 1 : 3} />}
      />
    );
  if (!isTruncated) return null;
  return (
    <ErrorText>
      There are too many events to show them all. Removing imported ones makes
      room.
    </ErrorText>
  );
}
