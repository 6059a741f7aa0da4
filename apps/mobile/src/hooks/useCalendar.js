import { useQueries } from "@tanstack/react-query";
import { useCallback } from "react";
import { useApi } from "#hooks/useApi";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { fetchBody } from "#utils/apiClient";
import { getMonthRange, groupByDate } from "#utils/calendar/days";
import { applyCalendarWrites } from "#utils/calendar/eventWrites";
import { addMonths } from "#utils/months";

const EMPTY_CALENDAR = { events: [], occurrences: [] };

function buildMonthQuery(api, month) {
  return {
    queryKey: ["events", month],
    queryFn: ({ signal }) =>
      fetchBody(api, "/events", { params: getMonthRange(month), signal }),
  };
}

function combineMonths(queries, firstMonth, writes) {
  const monthGroups = queries.map(({ data = EMPTY_CALENDAR }, index) => {
    const range = getMonthRange(addMonths(firstMonth, index));
    return groupByDate(applyCalendarWrites(data, writes, range), range);
  });
  return {
    occurrencesByDate: Object.assign({}, ...monthGroups),
    unloadedQuery: queries.find(({ data }) => data === undefined),
    isTruncated: queries.some(({ data }) => data?.truncated),
  };
}

/**
 * The occurrences of `monthCount` months from `firstMonth` (YYYY-MM) by date, with pending writes
 * applied. Each month is cached on its own; `unloadedQuery` is the first that has no data yet.
 */
export function useCalendar(firstMonth, monthCount = 1) {
  const api = useApi();
  const writes = usePendingWrites(["event", "eventSkip"]);
  return useQueries({
    queries: Array.from({ length: monthCount }, (_, index) =>
      buildMonthQuery(api, addMonths(firstMonth, index)),
    ),
    combine: useCallback(
      (queries) => combineMonths(queries, firstMonth, writes),
      [firstMonth, writes],
    ),
  });
}
