import { Platform, View } from "react-native";
import { RowGroup } from "#components/ui/RowGroup";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

const STEPS = Platform.select({
  android: [
    "Touch and hold an empty spot on your home screen.",
    "Tap Widgets, then find Twomorrow.",
    "Drag the widget to where you’d like it.",
  ],
  default: [
    "Touch and hold an empty spot on your home screen.",
    "Tap Edit, then Add Widget.",
    "Search for Twomorrow and tap Add Widget.",
  ],
});

export function WidgetSteps() {
  const tw = useTw();
  return (
    <RowGroup
      title="Add it in three steps"
      note="The widget shows your avatars and nothing else: no names, answers or photos."
    >
      {STEPS.map((step, index) => (
        <View key={step} style={tw("flex-row items-center gap-3")}>
          <View
            style={tw(
              "min-h-9 min-w-9 items-center justify-center rounded-full bg-soft",
            )}
          >
            <Text className="font-black text-accent">{index + 1}</Text>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </RowGroup>
  );
}
