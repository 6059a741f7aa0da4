import Plus from "lucide-react-native/icons/plus";
import { CalendarStatus } from "#components/Calendar/CalendarStatus";
import { DayOccurrences } from "#components/Calendar/DayOccurrences";
import { MonthCard } from "#components/Calendar/MonthCard";
import { TruncationNotice } from "#components/Calendar/TruncationNotice";
import { ListRow } from "#components/ui/ListRow";
import { ScrollPane } from "#components/ui/ScrollPane";
import { useCalendar } from "#hooks/useCalendar";
import { useCalendarView } from "#hooks/useCalendarView";

export function MonthView({ onOpen }) {
  const { today, selectedDate, selectDate, openNewEvent } = useCalendarView();
  const calendar = useCalendar(selectedDate.slice(0, 7));
  const occurrences = calendar.occurrencesByDate[selectedDate];
  // Until the month has loaded, an empty day is not known to be free.
  const isFree = occurrences.length === 0 && !calendar.unloadedQuery;

  return (
    <ScrollPane>
      <MonthCard
        today={today}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
        occurrencesByDate={calendar.occurrencesByDate}
      />
      <CalendarStatus calendar={calendar} compact />
      {calendar.isTruncated && <TruncationNotice />}
      {(isFree || occurrences.length > 0) && (
        <DayOccurrences
          date={selectedDate}
          today={today}
          occurrences={occurrences}
          onOpen={onOpen}
        >
          {isFree && (
            <ListRow
              icon={Plus}
              title="Add an event"
              subtitle="Nothing planned yet"
              onPress={openNewEvent}
            />
          )}
        </DayOccurrences>
      )}
    </ScrollPane>
  );
}
