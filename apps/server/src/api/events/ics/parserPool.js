import { MINUTE_MS } from "@twomorrow/rules";
import { Piscina } from "piscina";
import { ApiError } from "#utils/errors";

const HEADER_BYTES = 4096;
const MAX_QUEUED_FILE_COUNT = 8;
const MAX_EVENT_COUNT = 100_000;
const PARSE_TIMEOUT_MS = MINUTE_MS;

// A large file takes seconds to parse, which on the main thread would stall every request.
const parserPool = new Piscina({
  filename: new URL("./parseCalendar.js", import.meta.url).href,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: MINUTE_MS,
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

function assertCalendarFile(bytes) {
  const header = bytes.toString("latin1", 0, HEADER_BYTES);
  if (header.startsWith("PK\x03\x04")) {
    const message =
      "That’s a ZIP file. Unzip it, then choose the .ics file inside.";
    throw new ApiError(400, "not_a_calendar", message);
  }
  if (!/BEGIN:VCALENDAR/i.test(header)) {
    const message =
      "That isn’t a calendar file. Choose the .ics file just as your calendar app saved it (UTF-8).";
    throw new ApiError(400, "not_a_calendar", message);
  }
}

function createComplexityError() {
  const message =
    "That calendar has too much in it. Export a shorter stretch and try again.";
  return new ApiError(413, "too_large", message);
}

/** Parses the .ics file in the Buffer `bytes` on a worker thread. */
export async function parseCalendarFile(viewer, bytes, { shareTitles }) {
  assertCalendarFile(bytes);
  if (parserPool.queueSize >= MAX_QUEUED_FILE_COUNT) {
    const message =
      "Lots of calendars are coming in right now. Try again in a minute.";
    throw new ApiError(429, "rate_limited", message);
  }
  const task = {
    bytes,
    shareTitles,
    importerZone: viewer.user.tz,
    year: viewer.now.getUTCFullYear(),
    hashKey: viewer.sealer.deriveKey(`calendar-import:${viewer.user.id}`),
  };
  const calendar = await parserPool
    .run(task, { signal: AbortSignal.timeout(PARSE_TIMEOUT_MS) })
    .catch((error) => {
      const isOverLimit =
        error.name === "AbortError" ||
        error.code === "ERR_WORKER_OUT_OF_MEMORY";
      throw isOverLimit ? createComplexityError() : error;
    });
  if (calendar.eventCount > MAX_EVENT_COUNT) throw createComplexityError();
  return calendar;
}
