import { View } from "react-native";
import { useThemeColors } from "#hooks/useThemeColors";

/** A decorative lucide icon. `color` is the name of a colour token. */
export function Icon({
  icon: Glyph,
  color = "ink",
  size = 20,
  fill = false,
  strokeWidth,
}) {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={fill ? colors[color] : "none"}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
