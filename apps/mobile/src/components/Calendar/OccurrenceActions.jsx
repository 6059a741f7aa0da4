import { useNavigation } from "@react-navigation/native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarOff from "lucide-react-native/icons/calendar-off";
import Pencil from "lucide-react-native/icons/pencil";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Trash from "lucide-react-native/icons/trash";
import { ListRow } from "#components/ui/ListRow";
import { useEventWrites } from "#hooks/useEventWrites";
import { confirmAction } from "#utils/confirm";
import { formatDayMonth } from "#utils/format";
import { showErrorToast, showUndoToast } from "#utils/toasts";
import { confirmDeletion } from "../Record/confirmDeletion";

export function OccurrenceActions({ occurrence, onDone }) {
  const navigation = useNavigation();
  const writes = useEventWrites();
  const { event, date } = occurrence;
  const noun = event.rrule ? "routine" : "event";
  const hasEarlierOccurrences = date > event.start.slice(0, 10);

  function openEditor(params) {
    onDone();
    navigation.navigate("EventEditor", { date, ...params });
  }

  function skipOccurrence() {
    onDone();
    writes.skipOccurrence(occurrence).catch(showErrorToast);
    showUndoToast(`Skipped on ${formatDayMonth(occurrence.start)}`, () =>
      writes.restoreOccurrence(occurrence).catch(showErrorToast),
    );
  }

  async function endRoutine() {
    const isConfirmed = await confirmAction({
      title: "End this routine here?",
      message: "This one and all that follow will go. Earlier ones stay.",
      confirmLabel: "End it",
      cancelLabel: "Keep it",
      destructive: true,
    });
    if (!isConfirmed) return;
    onDone();
    writes.endRoutineBefore(occurrence).catch(showErrorToast);
  }

  async function deleteEvent() {
    if (!(await confirmDeletion(noun))) return;
    onDone();
    writes.deleteRecord(event).catch(showErrorToast);
  }

  return (
    <>
      {event.rrule && (
        <>
          <ListRow
            icon={SkipForward}
            title="Skip this one"
            onPress={skipOccurrence}
          />
          <ListRow
            icon={CalendarClock}
            title="Change only this one"
            onPress={() => openEditor({ occurrence })}
          />
        </>
      )}
      <ListRow
        icon={Pencil}
        title={`Edit ${noun}`}
        onPress={() => openEditor({ event })}
      />
      {event.rrule && hasEarlierOccurrences && (
        <ListRow
          icon={CalendarOff}
          title="End routine here"
          danger
          onPress={endRoutine}
        />
      )}
      <ListRow
        icon={Trash}
        title={`Delete ${noun}`}
        danger
        onPress={deleteEvent}
      />
    </>
  );
}
