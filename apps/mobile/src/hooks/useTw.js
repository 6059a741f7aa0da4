import { useColorScheme } from "react-native";
import { getTheme } from "#utils/theme";

/** Returns `tw(...classNames)`, which resolves classes in the current colour scheme. */
export function useTw() {
  return getTheme(useColorScheme()).tw;
}
