import { addDays, DAY_MS, listDates } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { isBusyDay } from "#api/events/busyTimes";
import { getCoupleDay } from "#utils/coupleDay";

const TRIP_AHEAD_DAY_COUNT = 14;
const TRIP_ENDED_DAY_COUNT = 5;
const COUNTDOWN_DAY_COUNT = 14;
const BIRTHDAY_DAY_COUNT = 3;
const MEMORY_DAY_COUNT = 3;

function queryExperiences(db, coupleId, today) {
  const birthdayDates = listDates(today, addDays(today, BIRTHDAY_DAY_COUNT));
  return db.queryRow(sql`
    SELECT
      EXISTS (
        SELECT FROM trips WHERE couple_id = ${coupleId}
          AND start_date BETWEEN ${today} AND ${addDays(today, TRIP_AHEAD_DAY_COUNT)}
      ) AS has_trip_ahead,
      EXISTS (
        SELECT FROM trips WHERE couple_id = ${coupleId}
          AND end_date >= ${addDays(today, -TRIP_ENDED_DAY_COUNT)} AND end_date < ${today}
      ) AS has_ended_trip,
      EXISTS (
        SELECT FROM memories WHERE couple_id = ${coupleId} AND deleted_at IS NULL
          AND date BETWEEN ${addDays(today, -MEMORY_DAY_COUNT)} AND ${today}
      ) AS has_new_memory,
      EXISTS (SELECT FROM goals WHERE couple_id = ${coupleId} AND NOT reached) AS has_open_goal,
      -- A birthday is a date on which the age changes, which also covers 29 February.
      EXISTS (
        SELECT FROM users, unnest(${birthdayDates}::date[]) AS date
        WHERE couple_id = ${coupleId}
          AND extract(year FROM age(date, birth_date)) > extract(year FROM age(date - 1, birth_date))
      ) AS has_birthday`);
}

/** The SIGNAL_TAGS of the couple's current experiences. */
export async function listSignals(db, viewer) {
  const { id, meetAt } = viewer.couple;
  const today = getCoupleDay(viewer);
  const experiences = await queryExperiences(db, id, today);
  const isActiveByTag = {
    "trip-ahead": experiences.hasTripAhead,
    "trip-ended": experiences.hasEndedTrip,
    countdown:
      meetAt > viewer.now &&
      meetAt - viewer.now <= COUNTDOWN_DAY_COUNT * DAY_MS,
    birthday: experiences.hasBirthday,
    memory: experiences.hasNewMemory,
    goal: experiences.hasOpenGoal,
    quick: await isBusyDay(db, viewer, today),
  };
  return Object.keys(isActiveByTag).filter((tag) => isActiveByTag[tag]);
}
