import { View } from "react-native";
import { Text } from "#components/ui/Text";
import { useTw } from "#hooks/useTw";

export function Section({ title, action, className, children }) {
  const tw = useTw();
  return (
    <View style={tw("gap-3", className)}>
      <View style={tw("min-h-5 flex-row items-center justify-between gap-3")}>
        <Text variant="label" role="heading" className="shrink">
          {title}
        </Text>
        {action && <View style={tw("-my-2")}>{action}</View>}
      </View>
      {children}
    </View>
  );
}
