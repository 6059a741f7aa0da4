const sharedColors = {
  transparent: "transparent",
  white: "#FFFFFF",
  black: "#000000",
  magenta: "#C63DA8",
  pink: "#FF4FD8",
  sky: "#63B3ED",
  gold: "#FFC95C",
  "on-brand": "#FFFFFF",
  scrim: "rgba(17, 10, 28, 0.62)",
};

const lightColors = {
  ...sharedColors,
  page: "#F7EEFF",
  "page-middle": "#F2F7FF",
  "page-end": "#FFF1F7",
  card: "rgba(255, 255, 255, 0.88)",
  surface: "#FFFFFF",
  soft: "#F1E9FD",
  portrait: "#EBDDFF",
  line: "rgba(17, 17, 17, 0.08)",
  outline: "#8F95A0",
  ink: "#111111",
  muted: "#5B616D",
  accent: "#6D28D9",
  brand: "#7C3AED",
  error: "#B00020",
  "error-soft": "#FCE8EC",
  success: "#188841",
  sea: "#DCEAFF",
  land: "#FFF6FB",
  coast: "#D9C8F5",
};

const darkColors = {
  ...sharedColors,
  page: "#171022",
  "page-middle": "#111626",
  "page-end": "#1F111C",
  card: "#241C33",
  surface: "#241C33",
  soft: "#2F2542",
  portrait: "#C9B5F2",
  line: "rgba(255, 255, 255, 0.09)",
  outline: "#80759A",
  ink: "#F6F2FC",
  muted: "#B4ABC6",
  accent: "#B79CFF",
  brand: "#8549F0",
  error: "#FF8A9B",
  "error-soft": "#42213A",
  success: "#4ADE80",
  sea: "#161B30",
  land: "#352A4B",
  coast: "#54457A",
};

export const colorSchemes = { light: lightColors, dark: darkColors };

export default {
  theme: {
    // One family per weight: Android drops a bundled font when fontWeight is set.
    fontFamily: {
      semibold: "Nunito_600SemiBold",
      bold: "Nunito_800ExtraBold",
      black: "Nunito_900Black",
    },
    extend: {
      fontSize: {
        display: ["52px", "64px"],
        title: ["30px", "38px"],
        heading: ["22px", "28px"],
        subheading: ["18px", "24px"],
        button: ["17px", "23px"],
        body: ["16px", "22px"],
        caption: ["14px", "19px"],
        label: ["12px", "16px"],
      },
      borderRadius: { card: "22px", button: "16px", field: "14px" },
    },
  },
};
