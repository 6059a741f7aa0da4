import { useQueries } from "@tanstack/react-query";
import { useApi } from "#hooks/useApi";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { getMonthRange, groupByDate } from "#utils/calendar/days";
import { applyCalendarWrites } from "#utils/calendar/eventWrites";

const EMPTY_CALENDAR = { events: [], occurrences: [] };

/**
 * The occurrences of `months` (YYYY-MM) by date, with pending writes applied. Each month is cached
 * on its own; `unloadedQuery` is the first one that has no data yet.
 */
export function useCalendar(months) {
  const api = useApi();
  const writes = usePendingWrites(["event", "eventSkip"]);
  const queries = useQueries({
    queries: months.map((month) => ({
      queryKey: ["events", month],
      async queryFn({ signal }) {
        const { data } = await api.get("/events", {
          params: getMonthRange(month),
          signal,
        });
        return data;
      },
    })),
  });

  const monthGroups = queries.map(({ data = EMPTY_CALENDAR }, index) => {
    const range = getMonthRange(months[index]);
    return groupByDate(applyCalendarWrites(data, writes, range), range);
  });
  return {
    occurrencesByDate: Object.assign({}, ...monthGroups),
    unloadedQuery: queries.find(({ data }) => data === undefined),
    isTruncated: queries.some(({ data }) => data?.truncated),
  };
}
