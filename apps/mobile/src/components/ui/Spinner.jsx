import { ActivityIndicator } from "react-native";
import { useThemeColors } from "#hooks/useThemeColors";

export function Spinner({ color = "accent", ...props }) {
  const colors = useThemeColors();
  return (
    <ActivityIndicator aria-label="Loading" color={colors[color]} {...props} />
  );
}
