import { createDateField } from "@twomorrow/rules";
import { DateTime } from "luxon";
import sql from "sql-template-tag";
import { listDays } from "#api/days/days";
import { buildPage, decodeCursor, PAGE_SIZE } from "#utils/paging";
import { searchPages } from "#utils/textSearch";

const SORT_KEY = { date: createDateField() };

function listSearchableTexts(day) {
  return [
    day.question.text,
    day.myAnswer.text,
    day.partnerAnswer.text,
    day.myReply,
    day.partnerReply,
  ];
}

async function listDayPage(
  db,
  viewer,
  condition,
  { cursor, pageSize = PAGE_SIZE },
) {
  const beforeDate = decodeCursor(cursor, SORT_KEY)?.date ?? "infinity";
  const days = await listDays(
    db,
    viewer,
    sql`days.date < ${beforeDate} AND ${condition}`,
    pageSize + 1,
  );
  return buildPage(days, SORT_KEY, pageSize);
}

async function searchDays(db, viewer, { q, cursor }) {
  const matchingDays = await searchPages({
    searchText: q,
    cursor,
    loadPage: (page) =>
      listDayPage(db, viewer, sql`days.state = 'unlocked'`, page),
    listTexts: listSearchableTexts,
  });
  return buildPage(matchingDays, SORT_KEY);
}

function listPastDays(db, viewer, { filter, cursor }) {
  const isPast = sql`days.date < ${viewer.couple.currentDay}`;
  const condition =
    filter === "unanswered"
      ? sql`${isPast} AND days.state <> 'unlocked' AND own_answer.text IS NULL`
      : sql`(${isPast} OR days.state = 'unlocked')`;
  return listDayPage(db, viewer, condition, { cursor });
}

/** One page of past days, newest first. Today is included once it is unlocked. */
export async function getArchivePage(db, viewer, query) {
  const { rows, nextCursor } = query.q
    ? await searchDays(db, viewer, query)
    : await listPastDays(db, viewer, query);
  return { days: rows, nextCursor };
}

export async function getArchiveSummary(db, viewer) {
  const { currentDay, bestStreak, unlockedDayCount } = viewer.couple;
  const yearAgoDate = DateTime.fromISO(currentDay, { zone: "utc" })
    .minus({ years: 1 })
    .toISODate();
  const [yearAgoDay = null] = await listDays(
    db,
    viewer,
    sql`days.date = ${yearAgoDate} AND days.state = 'unlocked'`,
  );
  return { bestStreak, unlockedDayCount, yearAgoDay };
}
