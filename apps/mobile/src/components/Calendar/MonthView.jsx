import { CalendarStatus } from "#components/Calendar/CalendarStatus";
import { DayOccurrences } from "#components/Calendar/DayOccurrences";
import { MonthCard } from "#components/Calendar/MonthCard";
import { ScrollPane } from "#components/ui/ScrollPane";
import { useCalendar } from "#hooks/useCalendar";

export function MonthView({
  header,
  today,
  selectedDate,
  onSelectDate,
  onOpen,
}) {
  const calendar = useCalendar([selectedDate.slice(0, 7)]);
  const occurrences = calendar.occurrencesByDate[selectedDate];
  // Until the month has loaded, an empty day is not known to be free.
  const hasDayContent = occurrences.length > 0 || !calendar.unloadedQuery;

  return (
    <ScrollPane>
      {header}
      <MonthCard
        today={today}
        selectedDate={selectedDate}
        onSelectDate={onSelectDate}
        occurrencesByDate={calendar.occurrencesByDate}
      />
      {hasDayContent && (
        <DayOccurrences
          date={selectedDate}
          today={today}
          occurrences={occurrences}
          onOpen={onOpen}
        />
      )}
      <CalendarStatus calendar={calendar} />
    </ScrollPane>
  );
}
