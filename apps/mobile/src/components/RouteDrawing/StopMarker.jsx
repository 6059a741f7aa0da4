import { View } from "react-native";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

export function StopMarker({
  number,
  isPinned = true,
  size = 28,
  className,
  style,
}) {
  const tw = useTw();
  return (
    <View
      style={[
        tw(
          "items-center justify-center rounded-full",
          isPinned ? "bg-magenta" : "border-2 border-outline",
          className,
        ),
        { width: size, height: size },
        style,
      ]}
    >
      <Text
        allowFontScaling={false}
        className={[
          "font-black text-label",
          isPinned ? "text-on-brand" : "text-muted",
        ]}
      >
        {number}
      </Text>
    </View>
  );
}
