import { addDays, setRuleEnd } from "@twomorrow/rules";
import { useOutbox } from "#hooks/useOutbox";
import { useRecordWrites } from "#hooks/useRecordWrites";
import { useServices } from "#hooks/useServices";

function describeWrite(kind, { id, title }) {
  return {
    kind,
    label: "Event",
    text: title,
    resources: ["events"],
    recordKey: id,
  };
}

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
    return outbox.submit({
      ...describeWrite("event", { ...event, ...changes }),
      method: "PATCH",
      url: `/events/${event.id}`,
      body: changes,
      meta: event,
    });
  }

  function enqueueSkipWrite(method, { event, ...times }, waitsFor) {
    return outbox.enqueue({
      ...describeWrite("eventSkip", event),
      waitsFor,
      method,
      url: `/events/${event.id}/skips/${times.date}`,
      meta: { eventId: event.id, ...times },
    });
  }

  async function replaceOccurrence(occurrence, replacement) {
    await createRecord(replacement);
    await enqueueSkipWrite("PUT", occurrence, replacement.id);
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
