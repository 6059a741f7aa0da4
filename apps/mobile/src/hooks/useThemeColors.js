import { useColorScheme } from "react-native";
import { getTheme } from "#utils/theme";

export function useThemeColors() {
  return getTheme(useColorScheme()).colors;
}
