import { setImmediate } from "node:timers/promises";
import {
  addDays,
  formatRuleParts,
  getRuleEnd,
  isUuid,
  parseRuleParts,
} from "@twomorrow/rules";
import ICAL from "ical.js";
import { DateTime } from "luxon";
import {
  tzlib_get_ical_block as getZoneDefinition,
  tzlib_get_timezones as listDefinedZones,
} from "timezones-ical-library";
import { presentEvent, selectAllEventRows } from "#api/events/events";
import { formatZonedTime } from "#api/events/wallTimes";

const UID_DOMAIN = "twomorrow";
const EVENTS_PER_TICK = 200;
const HEADER_LINES = [
  "BEGIN:VCALENDAR",
  "VERSION:2.0",
  "PRODID:-//Twomorrow//Calendar//EN",
  "X-WR-CALNAME:Twomorrow",
];

/** The event id in a UID that `exportCalendar` wrote, or null for any other UID. */
export function parseExportedUid(uid) {
  const [id, domain] = uid.split("@");
  return domain === UID_DOMAIN && isUuid(id) ? id : null;
}

function formatUtcTime(time, format = "extended") {
  return DateTime.fromJSDate(new Date(time), { zone: "UTC" }).toISO({
    precision: "second",
    format,
  });
}

/** Builds a jCal property. Only a routine needs its zone, to keep its clock time. */
function buildTimeProperty(name, time, { allDay, rrule, tz }) {
  if (allDay) return [name, {}, "date", time];
  if (!rrule) return [name, {}, "date-time", formatUtcTime(time)];
  return [name, { tzid: tz }, "date-time", time.slice(0, 19)];
}

// RFC 5545 requires the UNTIL of a timed routine to be a UTC date-time.
function buildRuleProperty({ allDay, rrule, tz }) {
  const parts = parseRuleParts(rrule);
  if (parts.UNTIL && !allDay) {
    const dayEnd = formatZonedTime(`${getRuleEnd(rrule)}T23:59:59`, tz);
    parts.UNTIL = formatUtcTime(dayEnd, "basic");
  }
  return ICAL.parse.property(
    `RRULE:${formatRuleParts(parts)}`,
    ICAL.design.icalendar,
  );
}

function formatEvent(viewer, row) {
  const event = presentEvent(viewer, row);
  const end = event.allDay ? addDays(event.end, 1) : event.end;
  const properties = [
    ["uid", {}, "text", `${event.id}@${UID_DOMAIN}`],
    ["dtstamp", {}, "date-time", formatUtcTime(viewer.now)],
    ["summary", {}, "text", event.title],
    event.note && ["description", {}, "text", event.note],
    ["transp", {}, "text", event.busy ? "OPAQUE" : "TRANSPARENT"],
    buildTimeProperty("dtstart", event.start, event),
    buildTimeProperty("dtend", end, event),
    event.rrule && buildRuleProperty(event),
    ...row.skippedDates.map((date) =>
      buildTimeProperty("exdate", date + event.start.slice(10), event),
    ),
  ];
  return new ICAL.Component([
    "vevent",
    properties.filter(Boolean),
    [],
  ]).toString();
}

// The library names an alias by the zone that it links to.
function formatZoneDefinition(timeZone) {
  const [definition] = getZoneDefinition(timeZone);
  return definition.replace(/^TZID:.*$/m, `TZID:${timeZone}`);
}

function listZoneDefinitions(rows) {
  const routineZones = new Set(
    rows
      .filter(({ schedule }) => schedule.rrule)
      .map(({ schedule }) => schedule.tz),
  );
  return listDefinedZones()
    .filter((zone) => routineZones.has(zone))
    .map(formatZoneDefinition);
}

/** The couple's whole calendar as the text of an .ics file. */
export async function exportCalendar(db, viewer) {
  const rows = await selectAllEventRows(db, viewer);
  const lines = [...HEADER_LINES, ...listZoneDefinitions(rows)];
  for (const [index, row] of rows.entries()) {
    if (index % EVENTS_PER_TICK === 0) await setImmediate();
    lines.push(formatEvent(viewer, row));
  }
  return [...lines, "END:VCALENDAR", ""].join("\r\n");
}
