import { formatMoney } from "@twomorrow/rules";
import { View } from "react-native";
import { ProgressBar } from "#components/ui/ProgressBar";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

// A longer amount would break across lines on a small phone.
const MAX_LARGE_AMOUNT_LENGTH = 14;

export function GoalProgress({ goal, large }) {
  const tw = useTw();
  const { savedCents, targetCents, currency } = goal;
  const savedText = formatMoney(savedCents, currency);
  const isLarge = large && savedText.length <= MAX_LARGE_AMOUNT_LENGTH;
  const remainingCents = targetCents - savedCents;

  return (
    <View style={tw("gap-2")}>
      <View style={tw("flex-row flex-wrap items-baseline gap-x-2")}>
        <Text variant={isLarge ? "title" : "heading"}>{savedText}</Text>
        <Text variant="caption">of {formatMoney(targetCents, currency)}</Text>
      </View>
      <ProgressBar
        value={savedCents / targetCents}
        label="Saved so far"
        className="h-3"
      />
      <View style={tw("flex-row justify-between gap-3")}>
        <Text variant="caption" className="shrink">
          {remainingCents > 0
            ? `${formatMoney(remainingCents, currency)} to go`
            : "You made it"}
        </Text>
        <Text className="font-black text-caption text-accent">
          {Math.floor((100 * savedCents) / targetCents)}%
        </Text>
      </View>
    </View>
  );
}
