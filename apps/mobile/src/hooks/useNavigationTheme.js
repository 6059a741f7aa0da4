import { DarkTheme, DefaultTheme } from "@react-navigation/native";
import { useMemo } from "react";
import { useColorScheme } from "react-native";
import { useThemeColors } from "#hooks/useThemeColors";

export function useNavigationTheme() {
  const baseTheme = useColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const colors = useThemeColors();
  return useMemo(
    () => ({
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.accent,
        background: colors.page,
        card: colors.surface,
        text: colors.ink,
        border: colors.line,
      },
    }),
    [baseTheme, colors],
  );
}
