import { View } from "react-native";
import { CalendarDay } from "#components/ui/CalendarDay";
import { Card } from "#components/ui/Card";
import { Chip } from "#components/ui/Chip";
import { MonthCalendar } from "#components/ui/MonthCalendar";
import { Text } from "#components/ui/Text";
import { useEventOwners } from "#hooks/useEventOwners";
import { useTw } from "#hooks/useTw";
import { formatCount, formatDate } from "#utils/format";

function OwnerLegend({ owners }) {
  const tw = useTw();
  return (
    <View style={tw("flex-1 flex-row gap-3 pl-2")}>
      {owners.map(({ label, color }, index) => (
        <View
          key={color}
          style={tw(
            "flex-row items-center gap-1.5",
            index === owners.length - 1 && "shrink",
          )}
        >
          <View style={tw("h-2 w-2 rounded-full", `bg-${color}`)} />
          <Text
            numberOfLines={1}
            className="shrink font-bold text-label text-muted"
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function MonthCard({
  today,
  selectedDate,
  onSelectDate,
  occurrencesByDate,
}) {
  const tw = useTw();
  const owners = useEventOwners();

  function selectMonth(month) {
    onSelectDate(today.startsWith(month) ? today : `${month}-01`);
  }

  function renderDay(date) {
    const ownerIds = occurrencesByDate[date].map(({ event }) => event.ownerId);
    const isSelected = date === selectedDate;
    return (
      <CalendarDay
        date={date}
        label={`${formatDate(date)}, ${formatCount(ownerIds.length, "event")}`}
        selected={isSelected}
        isToday={date === today}
        onPress={() => onSelectDate(date)}
      >
        {owners
          .filter(({ id }) => ownerIds.includes(id))
          .map(({ color }) => (
            <View
              key={color}
              style={tw(
                "h-1.5 w-1.5 rounded-full",
                isSelected ? "bg-on-brand" : `bg-${color}`,
              )}
            />
          ))}
      </CalendarDay>
    );
  }

  return (
    <Card className="gap-0 px-2 pb-1 pt-2">
      <MonthCalendar
        month={selectedDate.slice(0, 7)}
        onMonthChange={selectMonth}
        renderDay={renderDay}
      />
      <View style={tw("min-h-11 flex-row items-center gap-2 pr-1")}>
        <OwnerLegend owners={owners} />
        {selectedDate !== today && (
          <Chip label="Today" onPress={() => onSelectDate(today)} />
        )}
      </View>
    </Card>
  );
}
