import CalendarHeart from "lucide-react-native/icons/calendar-heart";
import { useState } from "react";
import { FlatList } from "react-native";
import { CalendarStatus } from "#components/Calendar/CalendarStatus";
import { DayOccurrences } from "#components/Calendar/DayOccurrences";
import { TruncationNotice } from "#components/Calendar/TruncationNotice";
import { Button } from "#components/ui/Button";
import { EmptyState } from "#components/ui/EmptyState";
import { useCalendar } from "#hooks/useCalendar";
import { useCalendarView } from "#hooks/useCalendarView";
import { useScrollProps } from "#hooks/useScrollProps";
import { formatMonth } from "#utils/format";
import { addMonths } from "#utils/months";

const INITIAL_MONTH_COUNT = 2;

export function AgendaView({ onOpen }) {
  const { today, openNewEvent } = useCalendarView();
  const [monthCount, setMonthCount] = useState(INITIAL_MONTH_COUNT);
  const thisMonth = today.slice(0, 7);
  const calendar = useCalendar(thisMonth, monthCount);
  const days = Object.entries(calendar.occurrencesByDate)
    .map(([date, occurrences]) => ({ date, occurrences }))
    .filter(({ date, occurrences }) => date >= today && occurrences.length > 0);
  const isLoaded = !calendar.unloadedQuery;
  const nextMonthName = formatMonth(addMonths(thisMonth, monthCount));

  return (
    <FlatList
      {...useScrollProps()}
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => (
        <DayOccurrences {...item} today={today} onOpen={onOpen} />
      )}
      windowSize={7}
      ListHeaderComponent={calendar.isTruncated ? <TruncationNotice /> : null}
      ListEmptyComponent={
        isLoaded ? (
          <EmptyState
            icon={CalendarHeart}
            title="Wide open"
            message={`Nothing is planned before ${nextMonthName}. Add your routines, and Ideas finds the time you share.`}
            actionLabel="Add an event"
            onAction={openNewEvent}
          />
        ) : null
      }
      ListFooterComponent={
        <>
          <CalendarStatus calendar={calendar} compact={days.length > 0} />
          {isLoaded && (
            <Button
              label={`Show ${nextMonthName}`}
              variant="ghost"
              small
              onPress={() => setMonthCount(monthCount + 1)}
            />
          )}
        </>
      }
    />
  );
}
