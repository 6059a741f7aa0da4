import { useState } from "react";
import { PhotoDayCell } from "#components/PhotoCalendar/PhotoDayCell";
import { PhotoMonthSummary } from "#components/PhotoCalendar/PhotoMonthSummary";
import { Card } from "#components/ui/Card";
import { MonthCalendar } from "#components/ui/MonthCalendar";
import { QueryFallback } from "#components/ui/QueryFallback";
import { Screen } from "#components/ui/Screen";
import { SkeletonCards } from "#components/ui/SkeletonCards";
import { useCouple } from "#hooks/useCouple";
import { useIsNarrow } from "#hooks/useIsNarrow";
import { useCoupleDate, usePhotoMonth } from "#hooks/usePhotoDays";
import { isPeriodInRange } from "#utils/months";

export default function PhotoCalendarScreen({ navigation }) {
  const { pairedOn } = useCouple();
  const coupleDate = useCoupleDate();
  const isNarrow = useIsNarrow();
  const [month, setMonth] = useState(coupleDate.slice(0, 7));
  const { query, getDay } = usePhotoMonth(month);
  // Empty cells would look like lost photos when the month merely failed to load.
  const isUnavailable = !query.data && !query.isFetching;
  const fallback = (
    <QueryFallback query={query} skeleton={<SkeletonCards count={1} />} />
  );

  function openDay(date) {
    navigation.navigate("PhotoDay", { date });
  }

  function renderDay(date) {
    return (
      <PhotoDayCell
        day={getDay(date)}
        isToday={date === coupleDate}
        disabled={!query.data || !isPeriodInRange(date, pairedOn, coupleDate)}
        onPress={() => openDay(date)}
      />
    );
  }

  return (
    <Screen
      className={isNarrow && "px-1"}
      title="Photo calendar"
      back
      refreshing={query.isFetching}
    >
      <Card className="p-2">
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          min={pairedOn}
          max={coupleDate}
          renderDay={renderDay}
          fallback={isUnavailable && fallback}
          gridClassName={isNarrow && "-mx-2"}
        />
      </Card>
      {query.data ? (
        <PhotoMonthSummary days={query.data.days} onOpenDay={openDay} />
      ) : (
        query.isFetching && fallback
      )}
    </Screen>
  );
}
