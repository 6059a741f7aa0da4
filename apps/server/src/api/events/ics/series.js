// A series is every VEVENT with one UID: a main event and the occurrences that were changed.
import {
  formatTimeInZone,
  getOccurrenceDate,
} from "#api/events/ics/eventTimes";

const MAIN_INSTANCE = "";

function getInstance({ replacedTime }) {
  return replacedTime ? formatTimeInZone(replacedTime, "UTC") : MAIN_INSTANCE;
}

function getContentKey({ title, columns }) {
  return JSON.stringify([title, columns.schedule]);
}

/** Some programs write no UID, or the same one for different events; content tells those apart. */
function getSeriesUid(event, seriesByUid) {
  const previous = seriesByUid.get(event.uid)?.get(getInstance(event));
  const isSharedUid =
    previous?.sequence === event.sequence &&
    getContentKey(previous) !== getContentKey(event);
  return !event.uid || isSharedUid ? getContentKey(event) : event.uid;
}

function groupEvents(events, reportLeftOut) {
  const seriesByUid = new Map();
  for (const event of events.toSorted((a, b) => b.sequence - a.sequence)) {
    const uid = getSeriesUid(event, seriesByUid);
    const instances = seriesByUid.get(uid) ?? new Map();
    if (instances.has(getInstance(event))) {
      reportLeftOut(event, "It’s in the file twice, so it came in once.");
    } else {
      seriesByUid.set(uid, instances.set(getInstance(event), event));
    }
  }
  return seriesByUid;
}

function listMainEntries(main, changedEvents) {
  const replacedTimes = changedEvents.map(({ replacedTime }) => replacedTime);
  const skippedDates = new Set(
    [...main.excludedTimes, ...replacedTimes].map((time) =>
      getOccurrenceDate(time, main.columns.schedule),
    ),
  );
  const extraEntries = main.extraDates.map((columns) => ({
    ...main,
    instance: `RDATE ${columns.schedule.start}`,
    columns,
  }));
  const isRoutine = Boolean(main.columns.schedule.rrule);
  const mainEntry = {
    ...main,
    instance: MAIN_INSTANCE,
    skippedDates: isRoutine ? [...skippedDates].sort() : [],
  };
  return [mainEntry, ...extraEntries].filter(
    ({ columns }) =>
      columns.schedule.rrule || !skippedDates.has(columns.firstDate),
  );
}

/** A changed occurrence is skipped in its routine and becomes an event of its own. */
function listEntries(instances, reportLeftOut) {
  const main = instances.get(MAIN_INSTANCE);
  if (main?.cancelled) {
    reportLeftOut(main, "It was cancelled.");
    return [];
  }
  const changedEvents = [...instances.values()].filter(
    (event) => event !== main,
  );
  const changedEntries = changedEvents
    .filter((event) => !event.cancelled)
    .map((event) => ({
      ...event,
      instance: getInstance(event),
      // Outlook repeats only the properties that changed.
      title: event.title || main?.title,
      private: event.private || main?.private,
    }));
  return main
    ? [...listMainEntries(main, changedEvents), ...changedEntries]
    : changedEntries;
}

/** Lists `{ uid, isComplete, entries }`. A series is complete when the file holds its main event. */
export function buildSeries(events, reportLeftOut) {
  return [...groupEvents(events, reportLeftOut)].map(([uid, instances]) => ({
    uid,
    isComplete: instances.has(MAIN_INSTANCE),
    entries: listEntries(instances, reportLeftOut),
  }));
}
