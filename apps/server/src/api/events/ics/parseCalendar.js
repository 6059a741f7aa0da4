// The entry point of the parser thread; see parserPool.js.
import { createHmac } from "node:crypto";
import { isCalendarDate } from "@twomorrow/rules";
import {
  findRawValue,
  getComponentName,
  splitCalendar,
} from "#api/events/ics/components";
import { parseExportedUid } from "#api/events/ics/exportCalendar";
import { normalizeTitle, readEvent } from "#api/events/ics/readEvent";
import { buildSeries } from "#api/events/ics/series";
import {
  createZoneResolver,
  findZoneByName,
} from "#api/events/ics/zoneResolver";
import { ApiError, createInputError } from "#utils/errors";

const BATCH_SIZE = 500;
const MAX_LISTED_LEFT_OUT_COUNT = 200;

function describeUnreadSource(source, error) {
  const date = findRawValue(source, "DTSTART").replace(
    /^(\d{4})(\d\d)(\d\d).*/,
    "$1-$2-$3",
  );
  return {
    title: normalizeTitle(
      findRawValue(source, "SUMMARY").replace(/\\(?=[,;])/g, ""),
    ),
    date: isCalendarDate(date) ? date : null,
    reason:
      error instanceof ApiError
        ? error.message
        : "This part of the file is damaged.",
  };
}

function readSeries({ bytes, importerZone, year }) {
  const { header, sources } = splitCalendar(bytes);
  const isZone = (source) => getComponentName(source) === "VTIMEZONE";
  const resolveZone = createZoneResolver(sources.filter(isZone), {
    importerZone,
    year,
  });
  const defaultZone =
    findZoneByName(findRawValue(header, "X-WR-TIMEZONE")) ?? importerZone;
  const calendarName = findRawValue(header, "X-WR-CALNAME");

  const events = [];
  const leftOut = [];
  for (const source of sources.filter((other) => !isZone(other))) {
    try {
      if (getComponentName(source) !== "VEVENT") {
        throw createInputError("It’s a task or a note, not an event.");
      }
      events.push(
        readEvent(source, { calendarName, resolveZone, defaultZone }),
      );
    } catch (error) {
      leftOut.push(describeUnreadSource(source, error));
    }
  }
  const series = buildSeries(events, ({ title, columns }, reason) =>
    leftOut.push({ title, date: columns.firstDate, reason }),
  );
  return { series, leftOut };
}

/** Drops the titles that are not shared and hashes the identifiers, which can hold text too. */
function redactSeries({ uid, isComplete, entries }, { hashKey, shareTitles }) {
  function computeHash(value) {
    const hmac = createHmac("sha256", hashKey).update(JSON.stringify(value));
    return hmac.digest().toString("base64url", 0, 16);
  }

  function redactEntry({
    instance,
    title,
    busy,
    columns,
    skippedDates = [],
    ...entry
  }) {
    const sharedTitle = (shareTitles && !entry.private && title) || null;
    const content = { title: sharedTitle, busy, skippedDates, ...columns };
    return {
      ...content,
      instance: instance && computeHash(instance),
      digest: computeHash(content),
    };
  }

  return {
    uid: computeHash(uid),
    exportedId: parseExportedUid(uid),
    isComplete,
    entries: entries.map(redactEntry),
  };
}

/** Batches are JSON text, so that the main thread can deserialize them one at a time. */
export default function parseCalendar(task) {
  const { series, leftOut } = readSeries(task);
  const batches = [];
  for (let index = 0; index < series.length; index += BATCH_SIZE) {
    const batch = series.slice(index, index + BATCH_SIZE);
    batches.push(JSON.stringify(batch.map((item) => redactSeries(item, task))));
  }
  return {
    batches,
    eventCount: series.reduce(
      (count, { entries }) => count + entries.length,
      0,
    ),
    leftOut: leftOut.slice(0, MAX_LISTED_LEFT_OUT_COUNT),
    leftOutCount: leftOut.length,
  };
}
