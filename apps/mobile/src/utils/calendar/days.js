import {
  addDays,
  getEarlierDate,
  getLaterDate,
  isAllDay,
  listDates,
} from "@twomorrow/rules";
import { parseISO } from "date-fns/parseISO";
import { formatLocalDate } from "#utils/format";
import { addMonths } from "#utils/months";

export function getMonthRange(month) {
  return { from: `${month}-01`, to: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** The phone's dates that an occurrence covers. An end at midnight belongs to the day before. */
export function getDateSpan({ start, end }) {
  if (isAllDay({ start })) return { firstDate: start, lastDate: end };
  const firstDate = formatLocalDate(start);
  return {
    firstDate,
    lastDate: getLaterDate(firstDate, formatLocalDate(parseISO(end) - 1)),
  };
}

function compareOccurrences(first, second) {
  return (
    isAllDay(second) - isAllDay(first) ||
    parseISO(first.start) - parseISO(second.start)
  );
}

/** Maps every date of `range` to its occurrences, all-day ones first. */
export function groupByDate(occurrences, { from, to }) {
  const groups = Object.fromEntries(
    listDates(from, to).map((date) => [date, []]),
  );
  for (const occurrence of [...occurrences].sort(compareOccurrences)) {
    const { firstDate, lastDate } = getDateSpan(occurrence);
    const dates = listDates(
      getLaterDate(firstDate, from),
      getEarlierDate(lastDate, to),
    );
    for (const date of dates) groups[date].push(occurrence);
  }
  return groups;
}
