import { ActivityIndicator, View } from "react-native";
import { useThemeColors } from "#hooks/useThemeColors";

export function Spinner({ color = "accent", size, ...props }) {
  const colors = useThemeColors();
  return (
    // On a phone, ActivityIndicator ignores aria-* props.
    <View accessible role="progressbar" aria-label="Loading" {...props}>
      <ActivityIndicator aria-hidden color={colors[color]} size={size} />
    </View>
  );
}
