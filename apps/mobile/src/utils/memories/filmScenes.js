import { formatMonth } from "#utils/format";

const CARD_DURATION_MS = 3000;
const PHOTO_DURATION_MS = 3500;
const MIN_CLIP_DURATION_MS = 2000;
const MAX_CLIP_DURATION_MS = 6000;

function getSlideDuration({ kind, durationSeconds }) {
  if (kind !== "video") return PHOTO_DURATION_MS;
  const clipDurationMs = Math.min(durationSeconds * 1000, MAX_CLIP_DURATION_MS);
  return Math.max(clipDurationMs, MIN_CLIP_DURATION_MS);
}

function formatPeriod(slides) {
  const months = [slides[0], slides.at(-1)].map(({ date }) =>
    formatMonth(date),
  );
  return [...new Set(months)].join(" – ");
}

/** Puts `slides` between a title card and a closing card. A scene has a `slide` or a `card`. */
export function buildFilmScenes(slides, year) {
  const titleCard = {
    title: year ? `Our ${year}` : "Our story so far",
    subtitle: formatPeriod(slides),
  };
  const closingCard = {
    title: "To be continued",
    subtitle: "Same two people, tomorrow.",
    hugging: true,
  };
  return [
    { card: titleCard, durationMs: CARD_DURATION_MS },
    ...slides.map((slide) => ({
      slide,
      durationMs: getSlideDuration(slide.media),
    })),
    { card: closingCard, durationMs: CARD_DURATION_MS },
  ];
}
