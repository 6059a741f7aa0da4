import { View } from "react-native";
import { Field } from "#components/ui/Field";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";
import { WEEKDAY_NAMES } from "#utils/calendar/eventText";

export function WeekdayPicker({ value: weekdays, onChange }) {
  const tw = useTw();

  function renderWeekday([weekday, name]) {
    const isChosen = weekdays.includes(weekday);
    const others = weekdays.filter((other) => other !== weekday);
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-label={name}
        aria-checked={isChosen}
        onPress={() => onChange(isChosen ? others : [...others, weekday])}
        className={[
          "min-w-11 items-center justify-center rounded-full",
          isChosen ? "bg-brand" : "bg-soft",
        ]}
      >
        <Text
          className={[
            "font-bold text-caption",
            isChosen ? "text-on-brand" : "text-accent",
          ]}
        >
          {name.slice(0, 2)}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field label="On these days">
      <View style={tw("flex-row flex-wrap gap-0.5")}>
        {Object.entries(WEEKDAY_NAMES).map(renderWeekday)}
      </View>
    </Field>
  );
}
