import { hash } from "node:crypto";
import { addDays, hasAvoidedTopic, MINUTE_MS } from "@twomorrow/rules";
import { listBusyIntervals } from "#api/events/busyTimes";
import { getCanonicalZone } from "#api/events/wallTimes";
import { findFreeGaps, getTimestampAtHour } from "#api/ideas/gaps";
import { getAvoidedTopics } from "#api/preferences/avoidedTopics";
import { readContentFile } from "#utils/content";
import { getLocalDate, getUtcOffsetMinutes } from "#utils/timeZones";

const IDEAS = readContentFile("ideas.json");
const DAY_COUNT = 14;
const IDEAS_PER_GAP = 10;

// The hours at which an idea can start, in order of preference.
const TIMES_OF_DAY = [
  { name: "evening", earliest: 18, preferred: 19, latest: 22 },
  { name: "afternoon", earliest: 12, preferred: 15, latest: 17 },
  { name: "morning", earliest: 8, preferred: 9, latest: 11 },
];

function listStartWindows(gap, timeZone) {
  const getTimestamp = (hour) => getTimestampAtHour(gap.date, hour, timeZone);
  return TIMES_OF_DAY.map(({ name, earliest, preferred, latest }) => ({
    name,
    earliest: Math.max(gap.start, getTimestamp(earliest)),
    preferred: getTimestamp(preferred),
    latest: getTimestamp(latest),
  }));
}

/** The best start for `idea` within `gap`, or undefined when it does not fit. */
function findIdeaStart(idea, gap, startWindows) {
  for (const { name, earliest, preferred, latest } of startWindows) {
    const lastStart = Math.min(latest, gap.end - idea.minutes * MINUTE_MS);
    if (idea.timesOfDay.includes(name) && earliest <= lastStart) {
      return Math.max(earliest, Math.min(preferred, lastStart));
    }
  }
}

/** The order is fixed by `seed`, so both partners and every refetch get the same ideas. */
function shuffleIdeas(ideas, seed) {
  return ideas
    .map((idea) => ({ idea, sortKey: hash("sha256", seed + idea.id) }))
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ idea }) => idea);
}

// The end of a gap identifies it, because the start of today's moves with the clock.
function rotateIdeas(ideas, gap) {
  const offset =
    hash("sha256", String(gap.end), "buffer").readUInt32BE() % ideas.length;
  return [...ideas.slice(offset), ...ideas.slice(0, offset)];
}

function presentIdea({ idea: { id, title, text, minutes }, start }) {
  const end = start + minutes * MINUTE_MS;
  return {
    id,
    title,
    text,
    minutes,
    start: new Date(start),
    end: new Date(end),
  };
}

/** Ideas in `shownIdeas` go last, so that each gap opens with a different one. */
function selectGapIdeas(ideas, gap, timeZone, shownIdeas) {
  const startWindows = listStartWindows(gap, timeZone);
  return rotateIdeas(ideas, gap)
    .map((idea) => ({ idea, start: findIdeaStart(idea, gap, startWindows) }))
    .filter(({ start }) => start !== undefined)
    .sort(
      (first, second) =>
        shownIdeas.has(first.idea) - shownIdeas.has(second.idea),
    )
    .slice(0, IDEAS_PER_GAP);
}

export async function listIdeas(db, viewer) {
  const { now, user, partner, couple } = viewer;
  const from = getLocalDate(now, user.tz);
  const range = { from, to: addDays(from, DAY_COUNT - 1) };
  const busyIntervals = await listBusyIntervals(db, viewer, range);
  const avoidedTopics = await getAvoidedTopics(db, viewer);

  const distance = getCanonicalZone(user.tz) !== getCanonicalZone(partner.tz);
  const ideas = shuffleIdeas(
    IDEAS.filter(
      (idea) =>
        idea.distance === distance && !hasAvoidedTopic(idea, avoidedTopics),
    ),
    couple.id,
  );
  const shownIdeas = new Set();
  const gaps = findFreeGaps(viewer, range, busyIntervals).map((gap) => {
    const selection = selectGapIdeas(ideas, gap, user.tz, shownIdeas);
    shownIdeas.add(selection[0].idea);
    const start = new Date(gap.start);
    return {
      start,
      end: new Date(gap.end),
      partnerUtcOffsetMinutes: getUtcOffsetMinutes(start, partner.tz),
      ideas: selection.map(presentIdea),
    };
  });
  return { distance, gaps };
}
