import { FILM_MIN_MEDIA_COUNT } from "@twomorrow/rules";
import { listCandidatesByDate } from "#api/film/candidates";
import {
  findMediaPeriod,
  listFirstDates,
  listMediaYears,
  listSpreadDates,
  preferMemoryDates,
} from "#api/film/mediaDates";
import { selectAcrossGroups } from "#api/film/selection";
import { loadMediaByKey } from "#api/memories/presentMemories";
import { createConflictError } from "#utils/errors";

const MAX_DATE_COUNT = 24;
const MAX_SLIDE_COUNT = 40;
const ALL_TIME = { start: "-infinity", end: "infinity" };

async function countMissingMedia(db, viewer, period) {
  const dates = await listFirstDates(db, viewer, period, MAX_DATE_COUNT);
  const candidates = await listCandidatesByDate(db, viewer, dates);
  return Math.max(0, FILM_MIN_MEDIA_COUNT - candidates.flat().length);
}

export async function getFilmStatus(db, viewer) {
  const period = await findMediaPeriod(db, viewer, ALL_TIME);
  const missingCount = await countMissingMedia(db, viewer, period);
  const years =
    missingCount > 0 ? [] : await listMediaYears(db, viewer, period);
  return { missingCount, years };
}

// Early dates fill the film when a late gap leaves too few spread ones.
async function selectDates(db, viewer, period) {
  const spreadDates = await listSpreadDates(db, viewer, period, MAX_DATE_COUNT);
  const dates = new Set([
    ...(await preferMemoryDates(db, viewer, period, spreadDates)),
    ...(await listFirstDates(db, viewer, period, MAX_DATE_COUNT)),
  ]);
  return [...dates].slice(0, MAX_DATE_COUNT).sort();
}

/** The slides of `year`, or of all time, oldest first. */
export async function listSlides(db, viewer, year) {
  const allTime = await findMediaPeriod(db, viewer, ALL_TIME);
  if ((await countMissingMedia(db, viewer, allTime)) > 0) {
    throw createConflictError(
      "film_not_ready",
      `Your film starts at ${FILM_MIN_MEDIA_COUNT} photos and videos.`,
    );
  }
  const period = year
    ? await findMediaPeriod(db, viewer, {
        start: `${year}-01-01`,
        end: `${year}-12-31`,
      })
    : allTime;
  const dates = await selectDates(db, viewer, period);
  const candidates = await listCandidatesByDate(db, viewer, dates);
  const slides = selectAcrossGroups(candidates, MAX_SLIDE_COUNT, ({ memory }) =>
    Boolean(memory),
  );

  const mediaKeys = slides.map(({ mediaKey }) => mediaKey);
  const mediaByKey = await loadMediaByKey(db, viewer, mediaKeys);
  const { unseal } = viewer.sealer;
  return slides
    .filter(({ mediaKey }) => mediaByKey.get(mediaKey))
    .map(({ date, mediaKey, memory }) => ({
      date,
      title: unseal(memory?.title) ?? null,
      placeName: unseal(memory?.place)?.placeName ?? null,
      media: mediaByKey.get(mediaKey),
    }));
}
