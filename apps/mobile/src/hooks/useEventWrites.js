import { addDays, setRuleEnd } from "@twomorrow/rules";
import { useOutbox } from "#hooks/useOutbox";
import { useRecordWrites } from "#hooks/useRecordWrites";
import { useServices } from "#hooks/useServices";

export function useEventWrites() {
  const outbox = useOutbox();
  const { clock } = useServices();
  const writes = useRecordWrites({
    kind: "event",
    label: "Event",
    resource: "events",
  });

  // The zone is sent along, because the phone may be in another one when a queued event arrives.
  function createRecord(event, meta) {
    return writes.createRecord({ ...event, tz: clock.getTimeZone() }, meta);
  }

  // `meta` lets a month that the event moves into show it before the server replies.
  function updateRecord(event, changes) {
    return writes.updateRecord(event, changes, event);
  }

  function enqueueSkipWrite(method, { event, ...times }, waitsFor) {
    return outbox.enqueue({
      kind: "eventSkip",
      label: "Event",
      text: event.title,
      resources: ["events"],
      recordKey: event.id,
      waitsFor,
      method,
      url: `/events/${event.id}/skips/${times.date}`,
      meta: { eventId: event.id, ...times },
    });
  }

  // Both are queued at once, so that a restart during the request cannot lose the skip.
  function replaceOccurrence(occurrence, replacement) {
    return Promise.all([
      createRecord(replacement),
      enqueueSkipWrite("PUT", occurrence, replacement.id),
    ]);
  }

  return {
    ...writes,
    createRecord,
    updateRecord,
    replaceOccurrence,
    skipOccurrence: (occurrence) => enqueueSkipWrite("PUT", occurrence),
    restoreOccurrence: (occurrence) => enqueueSkipWrite("DELETE", occurrence),
    endRoutineBefore: ({ event, date }) =>
      updateRecord(event, {
        rrule: setRuleEnd(event.rrule, addDays(date, -1)),
      }),
  };
}
