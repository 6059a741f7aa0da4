import { createContext, useContext } from "react";
import { View } from "react-native";
import { Calendar } from "react-native-calendars";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

const MONDAY = 1;
const WEEKDAY_NAMES = ["Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"];
const CALENDAR_THEME = {
  calendarBackground: "transparent",
  weekVerticalMargin: 2,
};

// Calendar memoizes its cells; a context updates them without remounting them.
const RenderDayContext = createContext(null);

function DayCell({ date }) {
  return useContext(RenderDayContext)(date.dateString);
}

function WeekdayRow() {
  const tw = useTw();
  return (
    <View aria-hidden style={tw("flex-row py-1.5")}>
      {WEEKDAY_NAMES.map((name) => (
        <Text
          key={name}
          maxFontSizeMultiplier={1.3}
          className="flex-1 text-center font-bold text-label text-muted"
        >
          {name}
        </Text>
      ))}
    </View>
  );
}

export function MonthGrid({ month, renderDay, className }) {
  const tw = useTw();
  return (
    <RenderDayContext value={renderDay}>
      <Calendar
        key={month}
        current={`${month}-01`}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={WeekdayRow}
        dayComponent={DayCell}
        theme={CALENDAR_THEME}
        style={tw("pl-0 pr-0", className)}
      />
    </RenderDayContext>
  );
}
