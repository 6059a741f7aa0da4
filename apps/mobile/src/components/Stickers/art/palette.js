// A sticker is a printed object, so it keeps its colours in the dark.
export const EARNED_PALETTE = {
  paper: "#FFFFFF",
  edge: "rgba(44, 20, 84, 0.16)",
  cream: "#FFF3D1",
  gold: "#FFC95C",
  orange: "#FF8A4C",
  blush: "#FFC7E6",
  pink: "#FF6FB5",
  magenta: "#C63DA8",
  lilac: "#D5C2FF",
  violet: "#7C3AED",
  sky: "#9AD8FF",
  mint: "#6FD6AE",
  night: "#33206B",
  ink: "#33206B",
};

/** Maps every colour to one of the theme's greys, for a sticker that is not earned yet. */
export function buildUnearnedPalette({ surface, soft, outline, line }) {
  const midtone = `${outline}55`;
  return {
    paper: surface,
    edge: line,
    cream: surface,
    gold: surface,
    orange: midtone,
    blush: soft,
    pink: midtone,
    magenta: outline,
    lilac: soft,
    violet: outline,
    sky: soft,
    mint: midtone,
    night: soft,
    ink: outline,
  };
}
