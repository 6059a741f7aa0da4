import { useState } from "react";
import { View } from "react-native";
import { CalendarDay } from "#components/ui/CalendarDay";
import { MonthGrid } from "#components/ui/MonthGrid";
import { MonthHeader } from "#components/ui/MonthHeader";
import { MonthPicker } from "#components/ui/MonthPicker";
import { useTw } from "#hooks/useTw";
import { isPeriodInRange } from "#utils/months";

/** A controlled YYYY-MM `month`. `renderDay(date)` replaces the default cell, and `fallback` the grid. */
export function MonthCalendar({
  month,
  onMonthChange,
  selected,
  today,
  onSelect,
  min,
  max,
  renderDay,
  fallback,
  startWithYear = false,
  className,
  gridClassName,
}) {
  const tw = useTw();
  const [isPickingMonth, setIsPickingMonth] = useState(startWithYear);

  function selectMonth(nextMonth) {
    setIsPickingMonth(false);
    onMonthChange(nextMonth);
  }

  function renderDefaultDay(date) {
    return (
      <CalendarDay
        date={date}
        selected={date === selected}
        isToday={date === today}
        disabled={!isPeriodInRange(date, min, max)}
        onPress={() => onSelect(date)}
      />
    );
  }

  return (
    <View style={tw(className)}>
      <MonthHeader
        month={month}
        min={min}
        max={max}
        isExpanded={isPickingMonth}
        onToggle={() => setIsPickingMonth(!isPickingMonth)}
        onMonthChange={selectMonth}
      />
      {isPickingMonth ? (
        <MonthPicker month={month} min={min} max={max} onSelect={selectMonth} />
      ) : (
        fallback || (
          <MonthGrid
            className={gridClassName}
            month={month}
            renderDay={renderDay ?? renderDefaultDay}
          />
        )
      )}
    </View>
  );
}
