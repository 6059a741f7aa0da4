import { LinearGradient } from "expo-linear-gradient";
import { useThemeColors } from "#hooks/useThemeColors";
import { useTw } from "#hooks/useTw";

/** A diagonal gradient, in the brand colours unless `colors` is given. */
export function Gradient({ className, style, ...props }) {
  const tw = useTw();
  const { brandGradient } = useThemeColors();
  return (
    <LinearGradient
      colors={brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[tw(className), style]}
      {...props}
    />
  );
}
