/** `sky` runs from top to horizon, and `layers` from far to near. */
export const PALETTES = {
  morning: {
    sky: ["#8FD3F4", "#FBE8CB"],
    sun: "#FFF6D6",
    layers: ["#A9C5CF", "#6C9FBC", "#3A7CA8"],
  },
  meadow: {
    sky: ["#8AD0F2", "#DFF5E3"],
    sun: "#FFF6D6",
    layers: ["#9AD0B5", "#5FB08B", "#2F8F68"],
  },
  peach: {
    sky: ["#FFB38A", "#FF86AE"],
    sun: "#FFF3D1",
    layers: ["#C977AE", "#9257A6", "#5B3A9E"],
  },
  dusk: {
    sky: ["#2E1A5E", "#D33FAE"],
    sun: "#FFF6D6",
    layers: ["#7A2A72", "#4A1C50", "#171022"],
    isNight: true,
  },
  golden: {
    sky: ["#FF9E6B", "#FFE6A7"],
    sun: "#FFFBEA",
    layers: ["#F0A66B", "#D4744C", "#96453A"],
  },
  lavender: {
    sky: ["#B9A6F5", "#FFDDEB"],
    sun: "#FFFFFF",
    layers: ["#BBA2E6", "#8E72D4", "#5B45A8"],
  },
  midnight: {
    sky: ["#101B45", "#3F6FB0"],
    sun: "#F4F1DE",
    layers: ["#31528C", "#1E3565", "#0E1733"],
    isNight: true,
  },
  lagoon: {
    sky: ["#6FD3DB", "#FFF0CF"],
    sun: "#FF9F80",
    layers: ["#74C7C4", "#35A0A8", "#16707F"],
  },
};
