import { useNavigation } from "@react-navigation/native";
import { useEventWrites } from "#hooks/useEventWrites";
import { useRecordForm } from "#hooks/useRecordForm";
import {
  buildEmptyValues,
  buildEventInput,
  buildSchedule,
  eventFormSchema,
  readEventValues,
  readOccurrenceValues,
} from "#utils/calendar/eventForm";
import { createId } from "#utils/createId";
import { pickChangedValues } from "#utils/pickChangedValues";

function pickEventChanges(form, values) {
  const { when, routine, ...details } = pickChangedValues(form, values);
  return when || routine ? { ...details, ...buildSchedule(values) } : details;
}

/** Edits one `occurrence` of a routine, or else a whole `event`, or else a new event on `date`. */
export function useEventForm({ date, event, occurrence }) {
  const navigation = useNavigation();
  const writes = useEventWrites();

  const eventOptions = {
    record: event && readEventValues(event),
    pickChanges: pickEventChanges,
    writes: {
      ...writes,
      createRecord: (values) => writes.createRecord(buildEventInput(values)),
    },
  };
  const occurrenceOptions = occurrence && {
    record: readOccurrenceValues(occurrence),
    pickChanges: (_form, values) => buildEventInput(values),
    writes: {
      updateRecord: (_record, input) =>
        writes.replaceOccurrence(occurrence, { ...input, id: createId() }),
    },
  };
  const { form, submit } = useRecordForm({
    kind: "event",
    emptyValues: buildEmptyValues(date),
    schema: eventFormSchema,
    onSaved: () => navigation.goBack(),
    ...(occurrenceOptions ?? eventOptions),
  });

  function deleteEvent() {
    navigation.goBack();
    return occurrence
      ? writes.skipOccurrence(occurrence)
      : writes.deleteRecord(event);
  }

  return { form, submit, deleteEvent };
}
