import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { ListRow } from "#components/ui/ListRow";
import { RowGroup } from "#components/ui/RowGroup";
import { useCalendarExport, useImportRemoval } from "#hooks/useCalendarFiles";
import { confirmAction } from "#utils/confirm";
import { formatCount } from "#utils/format";
import { showErrorToast, showToast } from "#utils/toasts";

export function CalendarFileActions() {
  const calendarExport = useCalendarExport();
  const removal = useImportRemoval();

  async function removeImportedEvents() {
    const isConfirmed = await confirmAction({
      title: "Remove what you imported?",
      message:
        "Events made in Twomorrow stay, and so does your other calendar.",
      confirmLabel: "Remove",
      destructive: true,
    });
    if (!isConfirmed) return;
    removal.mutate(undefined, {
      onSuccess: ({ removedCount }) =>
        showToast(`${formatCount(removedCount, "event")} removed`),
      onError: showErrorToast,
    });
  }

  return (
    <RowGroup title="Your calendar">
      <ListRow
        icon={Share}
        title="Export the calendar"
        subtitle="An .ics file for any calendar app"
        loading={calendarExport.isPending}
        onPress={() =>
          calendarExport.mutate(undefined, { onError: showErrorToast })
        }
      />
      <ListRow
        icon={Trash}
        title="Remove what I imported"
        danger
        loading={removal.isPending}
        onPress={removeImportedEvents}
      />
    </RowGroup>
  );
}
