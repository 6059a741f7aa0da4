const FABRIC_COLORS = {
  violet: "#7C3AED",
  magenta: "#C63DA8",
  coral: "#F4695E",
  mustard: "#F2B134",
  green: "#3E9B63",
  teal: "#1AA3A3",
  blue: "#3D7FE0",
  slate: "#566079",
};

/** The hex value of each colour option, by avatar feature. */
export const AVATAR_COLORS = {
  skinTone: {
    ivory: "#FFE3D0",
    light: "#F8CDAC",
    beige: "#EDBB8F",
    golden: "#DFA672",
    tan: "#C98B58",
    bronze: "#AE6F42",
    brown: "#8E5634",
    deep: "#74452C",
  },
  hairColor: {
    black: "#17121C",
    brown: "#4A2A1A",
    chestnut: "#7A3F1F",
    ginger: "#CE5F28",
    blonde: "#E8B850",
    grey: "#B9B6C4",
    pink: "#F070B8",
    blue: "#4A78D8",
  },
  coveringColor: FABRIC_COLORS,
  topColor: FABRIC_COLORS,
};

export const INK = "#21141F";
export const CREAM = "#FFF6EC";
export const BLUSH = "#FF6B81";

// Shadows lean towards plum, which keeps skin and fabric from turning grey.
const SHADOW = "#3A0F2A";

/** Mixes `ratio` (0 to 1) of `otherHex` into `hex`. */
function mixColors(hex, otherHex, ratio) {
  const channels = [1, 3, 5].map((offset) => {
    const [from, to] = [hex, otherHex].map((color) =>
      parseInt(color.slice(offset, offset + 2), 16),
    );
    return Math.round(from + (to - from) * ratio)
      .toString(16)
      .padStart(2, "0");
  });
  return `#${channels.join("")}`;
}

export function getPalette(avatar) {
  const skin = AVATAR_COLORS.skinTone[avatar.skinTone];
  const hair = AVATAR_COLORS.hairColor[avatar.hairColor];
  const covering = AVATAR_COLORS.coveringColor[avatar.coveringColor];
  const top = AVATAR_COLORS.topColor[avatar.topColor];
  return {
    skin,
    skinShade: mixColors(skin, "#4A1408", 0.2),
    hair,
    hairShade: mixColors(hair, INK, 0.22),
    hairShine: mixColors(hair, CREAM, 0.2),
    covering,
    coveringShade: mixColors(covering, SHADOW, 0.22),
    top,
    topShade: mixColors(top, SHADOW, 0.18),
  };
}
