import { Platform } from "react-native";
import { Card } from "#components/ui/Card";
import { NumberedList } from "#components/ui/NumberedList";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";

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
  return (
    <>
      <Card>
        <Section title="Add it in three steps">
          <NumberedList items={STEPS} />
        </Section>
      </Card>
      <Text variant="caption" className="px-1">
        The widget shows your avatars and nothing else: no names, answers or
        photos.
      </Text>
    </>
  );
}
