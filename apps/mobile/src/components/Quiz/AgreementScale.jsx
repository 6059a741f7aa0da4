import { QUIZ_MAX_ANSWER } from "@twomorrow/rules";
import { View } from "react-native";
import { Text } from "#components/ui/Text";
import { Touchable } from "#components/ui/Touchable";
import { useTw } from "#hooks/useTw";

const LABELS = [
  "Very much me",
  "Mostly me",
  "Half and half",
  "Not really me",
  "Not me at all",
];

function Option({ label, checked, onPress }) {
  const tw = useTw();
  return (
    <Touchable
      role="radio"
      aria-checked={checked}
      onPress={onPress}
      className={[
        "min-h-12 flex-row items-center gap-3 rounded-button px-4 py-2",
        checked ? "bg-brand" : "bg-soft",
      ]}
    >
      <View
        style={tw(
          "h-6 w-6 items-center justify-center rounded-full border-2",
          checked ? "border-on-brand" : "border-accent",
        )}
      >
        {checked && <View style={tw("h-3 w-3 rounded-full bg-on-brand")} />}
      </View>
      <Text variant="strong" className={["flex-1", checked && "text-on-brand"]}>
        {label}
      </Text>
    </Touchable>
  );
}

export function AgreementScale({ value, onChange }) {
  const tw = useTw();
  return (
    <View
      role="radiogroup"
      aria-label="How much is this you?"
      style={tw("gap-2")}
    >
      {LABELS.map((label, index) => {
        const answer = QUIZ_MAX_ANSWER - index;
        return (
          <Option
            key={label}
            label={label}
            checked={answer === value}
            onPress={() => onChange(answer)}
          />
        );
      })}
    </View>
  );
}
