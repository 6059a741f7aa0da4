import { Picker } from "@react-native-picker/picker";
import Clock from "lucide-react-native/icons/clock";
import { useState } from "react";
import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { PickerField } from "#components/ui/PickerField";
import { Text } from "#components/ui/Text";
import { useThemeColors } from "#hooks/useThemeColors";
import { useTw } from "#hooks/useTw";
import { formatTwoDigits } from "#utils/format";

const DEFAULT_TIME = "09:00";

function NumberPicker({ label, optionCount, value, onChange }) {
  const tw = useTw();
  const colors = useThemeColors();
  const options = Array.from({ length: optionCount }, (_, index) =>
    formatTwoDigits(index),
  );
  return (
    <View style={tw("flex-1 gap-1.5")}>
      <Text variant="label">{label}</Text>
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        selectedValue={value}
        onValueChange={(option) => onChange(option)}
        dropdownIconColor={colors.accent}
        style={tw(
          "min-h-14 rounded-field border-0 bg-soft px-3 font-bold text-[22px] text-ink",
        )}
        itemStyle={tw("font-bold text-ink")}
      >
        {options.map((option) => (
          <Picker.Item key={option} label={option} value={option} />
        ))}
      </Picker>
    </View>
  );
}

function TimePicker({ initialTime, onSelect }) {
  const tw = useTw();
  const [hour, setHour] = useState(initialTime.slice(0, 2));
  const [minute, setMinute] = useState(initialTime.slice(3, 5));
  return (
    <>
      <View style={tw("flex-row gap-3")}>
        <NumberPicker
          label="Hour"
          optionCount={24}
          value={hour}
          onChange={setHour}
        />
        <NumberPicker
          label="Minute"
          optionCount={60}
          value={minute}
          onChange={setMinute}
        />
      </View>
      <Button label="Done" onPress={() => onSelect(`${hour}:${minute}`)} />
    </>
  );
}

export function TimeField({ value, ...fieldProps }) {
  return (
    <PickerField
      text={value}
      placeholder="Choose a time"
      icon={Clock}
      {...fieldProps}
    >
      {(selectTime) => (
        <TimePicker initialTime={value || DEFAULT_TIME} onSelect={selectTime} />
      )}
    </PickerField>
  );
}
