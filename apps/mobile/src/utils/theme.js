import { Nunito_600SemiBold } from "@expo-google-fonts/nunito/600SemiBold";
import { Nunito_800ExtraBold } from "@expo-google-fonts/nunito/800ExtraBold";
import { Nunito_900Black } from "@expo-google-fonts/nunito/900Black";
import { extendTailwindMerge } from "tailwind-merge";
import { create, plugin } from "twrnc";
import config, { colorSchemes } from "../../tailwind.config.js";

export const FONT_FAMILIES = config.theme.fontFamily;

export const FONT_SOURCES = {
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
  Nunito_900Black,
};

const { fontSize, borderRadius } = config.theme.extend;

const mergeClassNames = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(borderRadius) },
    classGroups: { "font-size": [{ text: Object.keys(fontSize) }] },
  },
});

// twrnc's own shadow classes emit the legacy shadow* and elevation styles.
const shadowPlugin = plugin(({ addUtilities }) =>
  addUtilities({
    "shadow-card": { boxShadow: "0 8px 20px rgba(40, 16, 80, 0.07)" },
  }),
);

function createTheme(colors) {
  const tailwind = create({
    theme: { ...config.theme, colors },
    plugins: [shadowPlugin],
  });
  return {
    tw: (...classNames) => tailwind.style(mergeClassNames(...classNames)),
    colors: {
      ...colors,
      brandGradient: [colors.magenta, colors.brand],
      pageGradient: [colors.page, colors["page-middle"], colors["page-end"]],
    },
  };
}

const lightTheme = createTheme(colorSchemes.light);
const darkTheme = createTheme(colorSchemes.dark);

export function getTheme(colorScheme) {
  return colorScheme === "dark" ? darkTheme : lightTheme;
}
