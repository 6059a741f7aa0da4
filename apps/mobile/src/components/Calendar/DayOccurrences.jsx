import { OccurrenceRow } from "#components/Calendar/OccurrenceRow";
import { RowGroup } from "#components/ui/RowGroup";
import { Text } from "#components/ui/Text";
import { formatRelativeDate } from "#utils/calendar/eventText";

export function DayOccurrences({ date, today, occurrences, onOpen }) {
  return (
    <RowGroup title={formatRelativeDate(date, today)}>
      {occurrences.length === 0 && (
        <Text className="py-1 text-muted">
          Nothing planned. The day is yours.
        </Text>
      )}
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
