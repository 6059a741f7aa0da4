import { BalloonScene } from "#components/Stickers/art/BalloonScene";
import { FlameScene } from "#components/Stickers/art/FlameScene";
import { MoonScene } from "#components/Stickers/art/MoonScene";
import { PhotosScene } from "#components/Stickers/art/PhotosScene";
import { SunriseScene } from "#components/Stickers/art/SunriseScene";
import { formatCount } from "#utils/format";
import { OUTLINES } from "./art/outlines.js";

function describeRemainingDays(dayCount) {
  return `${formatCount(dayCount, "more day")} in a row`;
}

/** The words and art of each sticker code. Colours are keys of the sticker palette. */
export const STICKER_DESIGNS = {
  streak_7: {
    title: "First spark",
    message: "Seven days in a row, you both made a minute for each other.",
    describeRemaining: describeRemainingDays,
    art: {
      Scene: FlameScene,
      outline: OUTLINES.scallop,
      background: "blush",
      angle: -6,
    },
    ribbon: { text: "7 days", color: "magenta" },
  },
  streak_30: {
    title: "Full moon",
    message:
      "Thirty days in a row. That’s sixty things you might never have said.",
    describeRemaining: describeRemainingDays,
    art: {
      Scene: MoonScene,
      outline: OUTLINES.circle,
      background: "night",
      angle: 5,
    },
    ribbon: { text: "30 days", color: "violet" },
  },
  streak_100: {
    title: "Golden hour",
    message:
      "A hundred mornings, a hundred questions, and you both answered every one.",
    describeRemaining: describeRemainingDays,
    art: {
      Scene: SunriseScene,
      outline: OUTLINES.burst,
      background: "gold",
      angle: -4,
    },
    ribbon: { text: "100 days", color: "magenta" },
  },
  first_trip: {
    title: "Up and away",
    message: "Your first trip is on the map.",
    describeRemaining: () => "Plan a trip",
    art: {
      Scene: BalloonScene,
      outline: OUTLINES.stamp,
      background: "pink",
      angle: -5,
    },
    ribbon: { text: "First trip", color: "violet" },
  },
  memories_10: {
    title: "Keepsakes",
    message: "Ten memories kept. Your diary is becoming a story.",
    describeRemaining: (memoryCount) =>
      formatCount(memoryCount, "more memory", "more memories"),
    art: {
      Scene: PhotosScene,
      outline: OUTLINES.hexagon,
      background: "lilac",
      angle: 5,
    },
    ribbon: { text: "10 memories", color: "magenta" },
  },
};
