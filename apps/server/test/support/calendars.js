import { readFileSync } from "node:fs";

export const CALENDAR_HEADERS = { "Content-Type": "text/calendar" };

export function readCalendarFixture(name) {
  return readFileSync(
    new URL(`../fixtures/${name}.ics`, import.meta.url),
    "utf8",
  );
}

/** Each of `events` is the list of a VEVENT's property lines. */
export function buildCalendarFile(...events) {
  const lines = events.flatMap((event) => [
    "BEGIN:VEVENT",
    ...event,
    "END:VEVENT",
  ]);
  return ["BEGIN:VCALENDAR", "VERSION:2.0", ...lines, "END:VCALENDAR"].join(
    "\r\n",
  );
}

export function importFile(user, file, { shareTitles = true } = {}) {
  return user.post(
    `/events/import?shareTitles=${shareTitles}`,
    file,
    CALENDAR_HEADERS,
  );
}

export async function listOccurrences(
  user,
  from = "2027-03-01",
  to = "2027-03-31",
) {
  const { occurrences } = await user.get(`/events?from=${from}&to=${to}`);
  return occurrences;
}

export async function listStarts(user, from, to) {
  return (await listOccurrences(user, from, to)).map(({ start }) => start);
}

/** One "start end title" line per occurrence, with UTC times to the minute. */
export async function listSummaries(user, from, to) {
  return (await listOccurrences(user, from, to)).map(
    ({ start, end, title }) =>
      `${start.slice(5, 16)} ${end.slice(5, 16)} ${title}`,
  );
}
