import { HOUR_MS } from "@twomorrow/rules";
import { View } from "react-native";
import { DateField } from "#components/ui/DateField";
import { ErrorText } from "#components/ui/ErrorText";
import { SwitchRow } from "#components/ui/SwitchRow";
import { Text } from "#components/ui/Text";
import { TimeField } from "#components/ui/TimeField";
import { useTw } from "#hooks/useTw";
import { addToWallTime, getWallDurationMs } from "#utils/calendar/wallTimes";

function WallTimeRow({ dateLabel, timeLabel, hasTime, value, onChange }) {
  const tw = useTw();
  const [date, time] = value.split("T");
  return (
    <View style={tw("flex-row flex-wrap gap-2")}>
      <DateField
        label={dateLabel}
        value={date}
        onChange={(nextDate) => onChange(`${nextDate}T${time}`)}
        className="min-w-48 flex-3"
      />
      {hasTime && (
        <TimeField
          label={timeLabel}
          value={time}
          onChange={(nextTime) => onChange(`${date}T${nextTime}`)}
          className="min-w-28 flex-1"
        />
      )}
    </View>
  );
}

/** `otherZone` names the event's zone when its clock is not this phone's. */
export function WhenFields({ value: when, onChange, error, otherZone }) {
  const { allDay, start, end } = when;
  const city = otherZone?.split("/").pop().replaceAll("_", " ");

  function moveStart(nextStart) {
    const durationMs = end < start ? HOUR_MS : getWallDurationMs(start, end);
    onChange({
      ...when,
      start: nextStart,
      end: addToWallTime(nextStart, durationMs),
    });
  }

  return (
    <>
      <SwitchRow
        title="All day"
        value={allDay}
        onChange={(isOn) => onChange({ ...when, allDay: isOn })}
      />
      <WallTimeRow
        dateLabel="Starts"
        timeLabel="Start time"
        hasTime={!allDay}
        value={start}
        onChange={moveStart}
      />
      <WallTimeRow
        dateLabel="Ends"
        timeLabel="End time"
        hasTime={!allDay}
        value={end}
        onChange={(nextEnd) => onChange({ ...when, end: nextEnd })}
      />
      {city && !allDay && (
        <Text variant="caption">These are {city} times.</Text>
      )}
      <ErrorText>{error}</ErrorText>
    </>
  );
}
