import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { View } from "react-native";
import { WeekdayPicker } from "#components/EventEditor/WeekdayPicker";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { DateField } from "#components/ui/DateField";
import { ErrorText } from "#components/ui/ErrorText";
import { IconButton } from "#components/ui/IconButton";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";
import {
  getRoutineWeekdays,
  IMPORTED_REPEAT,
  NO_REPEAT,
} from "#utils/calendar/eventForm";
import { formatInterval } from "#utils/calendar/eventText";

const FREQUENCY_OPTIONS = [
  { value: NO_REPEAT, label: "Never" },
  { value: "DAILY", label: "Daily" },
  { value: "WEEKLY", label: "Weekly" },
  { value: "MONTHLY", label: "Monthly" },
  { value: "YEARLY", label: "Yearly" },
];
const IMPORTED_OPTION = { value: IMPORTED_REPEAT, label: "As imported" };

function IntervalStepper({ routine, onChange }) {
  const tw = useTw();
  const { interval } = routine;
  return (
    <View style={tw("flex-row items-center gap-2")}>
      <Text variant="strong" aria-live="polite" className="flex-1">
        {formatInterval(routine)}
      </Text>
      <IconButton
        icon={Minus}
        label="Repeat more often"
        variant="soft"
        disabled={interval === 1}
        onPress={() => onChange(interval - 1)}
      />
      <IconButton
        icon={Plus}
        label="Repeat less often"
        variant="soft"
        onPress={() => onChange(interval + 1)}
      />
    </View>
  );
}

export function RoutineFields({ value: routine, onChange, error, startDate }) {
  const { frequency, until, importedRule } = routine;
  const isRepeating = frequency !== NO_REPEAT;
  const createSetter = (field) => (value) =>
    onChange({ ...routine, [field]: value });

  return (
    <>
      <ChoiceChips
        label="Repeats"
        options={
          importedRule
            ? [...FREQUENCY_OPTIONS, IMPORTED_OPTION]
            : FREQUENCY_OPTIONS
        }
        value={frequency}
        onChange={createSetter("frequency")}
      />
      {isRepeating && frequency !== IMPORTED_REPEAT && (
        <IntervalStepper
          routine={routine}
          onChange={createSetter("interval")}
        />
      )}
      {frequency === "WEEKLY" && (
        <WeekdayPicker
          value={getRoutineWeekdays(routine, startDate)}
          onChange={createSetter("weekdays")}
        />
      )}
      {isRepeating && (
        <DateField
          label="Last day"
          placeholder="No end"
          clearable
          min={startDate}
          value={until}
          onChange={createSetter("until")}
        />
      )}
      <ErrorText>{error}</ErrorText>
    </>
  );
}
