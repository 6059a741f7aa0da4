import { View } from "react-native";
import { Gradient } from "#components/ui/Gradient";
import { useThemeColors } from "#hooks/useThemeColors";
import { useTw } from "#hooks/useTw";

export function PageBackground() {
  const tw = useTw();
  const { pageGradient } = useThemeColors();
  return (
    <Gradient
      colors={pageGradient}
      className="pointer-events-none absolute inset-0 overflow-hidden"
    >
      <View
        style={tw(
          "absolute -left-22 -top-20 h-55 w-55 rounded-full bg-pink/14",
        )}
      />
      <View
        style={tw(
          "absolute -right-25 top-30 h-65 w-65 rounded-full bg-brand/14",
        )}
      />
      <View
        style={tw(
          "absolute -bottom-30 -left-30 h-75 w-75 rounded-full bg-sky/14",
        )}
      />
    </Gradient>
  );
}
