import { View } from "react-native";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

export function NumberedList({ items }) {
  const tw = useTw();
  return items.map((text, index) => (
    <View key={text} style={tw("flex-row items-start gap-3")}>
      <View
        aria-hidden
        style={tw(
          "min-h-7 min-w-7 items-center justify-center rounded-full bg-soft",
        )}
      >
        <Text className="font-black text-caption text-accent">{index + 1}</Text>
      </View>
      <Text className="flex-1 pt-0.5">{text}</Text>
    </View>
  ));
}
