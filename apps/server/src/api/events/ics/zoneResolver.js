import { DAY_MS, HOUR_MS } from "@twomorrow/rules";
import ICAL from "ical.js";
import { IANAZone } from "luxon";
import windowsZones from "windows-iana";
import { findRawValue, parseComponent } from "#api/events/ics/components";
import { convertToTimestamp } from "#api/events/wallTimes";

const IANA_ZONES = Intl.supportedValuesOf("timeZone");
const ZONES_BY_CITY = new Map(
  IANA_ZONES.map((zone) => [zone.split("/").at(-1), zone]),
);
// IANA_ZONES leaves out aliases such as US/Eastern, Canada/Atlantic and Asia/Kolkata.
const ALIAS_AREAS = ["US", "Canada", "Asia"];
// Intl accepts these, but reads BST as Bangladesh and EST as a zone without summer time.
const AMBIGUOUS_ABBREVIATION = /^[A-Z]ST$/i;

export function findZoneByName(name) {
  if (IANAZone.isValidZone(name) && !AMBIGUOUS_ABBREVIATION.test(name)) {
    return name;
  }
  return windowsZones.findIana(name, "001")[0];
}

/** Reads names such as "(UTC+01:00) Amsterdam, Berlin" and "/mozilla.org/1/Europe/Rome". */
function findZoneByCity(name) {
  return name
    .split(/[/,)]/)
    .map((city) => ZONES_BY_CITY.get(city.trim().replaceAll(" ", "_")))
    .find(Boolean);
}

/** Reads Outlook's names that hold no city of IANA_ZONES, such as "(UTC-05:00) Eastern Time (US & Canada)". */
function findZoneByAlias(name) {
  return name
    .replace(/ Time \((US (&|and) )?Canada\)/, "")
    .split(/[,)]/)
    .flatMap((location) =>
      ALIAS_AREAS.map((area) => `${area}/${location.trim()}`),
    )
    .find(IANAZone.isValidZone);
}

/** Finds the first of `candidates` that agrees with a VTIMEZONE at every noon of `year`. */
function findZoneByOffsets(source, year, candidates) {
  const definition = new ICAL.Timezone(parseComponent(source));
  const samples = Array.from({ length: 365 }, (_, dayIndex) => {
    const wallTime = Date.UTC(year) + dayIndex * DAY_MS + 12 * HOUR_MS;
    const time = ICAL.Time.fromJSDate(new Date(wallTime), true);
    return {
      wallTime,
      timestamp: wallTime - definition.utcOffset(time) * 1000,
    };
  });
  return candidates.find((zone) =>
    samples.every(
      ({ wallTime, timestamp }) =>
        convertToTimestamp(wallTime, zone) === timestamp,
    ),
  );
}

/** Returns a function from a TZID to an IANA zone, or to undefined when none fits. */
export function createZoneResolver(definitionSources, { importerZone, year }) {
  const definitions = new Map(
    definitionSources.map((source) => [
      findRawValue(source, "TZID").replaceAll("\\", ""),
      source,
    ]),
  );
  const resolvedZones = new Map();

  function findCustomZone(name) {
    const namedZone = findZoneByCity(name) ?? findZoneByAlias(name);
    if (!definitions.has(name)) return namedZone;
    const candidates = [namedZone ?? importerZone, ...IANA_ZONES];
    return (
      findZoneByOffsets(definitions.get(name), year, candidates) ?? namedZone
    );
  }

  return function resolveZone(name) {
    if (!resolvedZones.has(name)) {
      resolvedZones.set(name, findZoneByName(name) ?? findCustomZone(name));
    }
    return resolvedZones.get(name);
  };
}
