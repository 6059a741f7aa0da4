import { OccurrenceRow } from "#components/Calendar/OccurrenceRow";
import { RowGroup } from "#components/ui/RowGroup";
import { formatRelativeDate } from "#utils/calendar/eventText";

export function DayOccurrences({ date, today, occurrences, onOpen, children }) {
  return (
    <RowGroup title={formatRelativeDate(date, today)}>
      {children}
      {occurrences.map((occurrence) => (
        <OccurrenceRow
          key={`${occurrence.event.id} ${occurrence.date}`}
          occurrence={occurrence}
          date={date}
          onPress={() => onOpen(occurrence)}
        />
      ))}
    </RowGroup>
  );
}
