import { addDays } from "@twomorrow/rules";
import { DateTime } from "luxon";
import sql from "sql-template-tag";
import { listDays } from "#api/days/days";
import { buildPage, PAGE_SIZE } from "#utils/paging";
import { createTextMatcher } from "#utils/textSearch";

const SEARCH_BATCH_SIZE = 200;

function listSearchableTexts(day) {
  return [
    day.question.text,
    day.myAnswer.text,
    day.partnerAnswer.text,
    day.myReply,
    day.partnerReply,
  ];
}

// Sealed text cannot be indexed, so batches are unsealed until the page is full.
async function searchDays(db, viewer, { beforeDate, searchText }) {
  const matchesSearch = createTextMatcher(searchText);
  const matchingDays = [];
  let batch;
  do {
    const batchEndDate = batch?.at(-1).date ?? beforeDate;
    const condition = sql`days.date < ${batchEndDate} AND days.state = 'unlocked'`;
    batch = await listDays(db, viewer, condition, SEARCH_BATCH_SIZE);
    matchingDays.push(
      ...batch.filter((day) => matchesSearch(listSearchableTexts(day))),
    );
  } while (
    batch.length === SEARCH_BATCH_SIZE &&
    matchingDays.length <= PAGE_SIZE
  );
  return matchingDays;
}

function listPastDays(db, viewer, { beforeDate, filter }) {
  const isPast = sql`days.date < ${viewer.couple.currentDay}`;
  const filterCondition =
    filter === "unanswered"
      ? sql`${isPast} AND days.state <> 'unlocked' AND own_answer.text IS NULL`
      : sql`(${isPast} OR days.state = 'unlocked')`;
  const condition = sql`days.date < ${beforeDate} AND ${filterCondition}`;
  return listDays(db, viewer, condition, PAGE_SIZE + 1);
}

/** One page of past days, newest first. Today is included once it is unlocked. */
export async function getArchivePage(db, viewer, { cursor, q, filter }) {
  const beforeDate = cursor?.date ?? addDays(viewer.couple.currentDay, 1);
  const days = q
    ? await searchDays(db, viewer, { beforeDate, searchText: q })
    : await listPastDays(db, viewer, { beforeDate, filter });
  const { rows, nextCursor } = buildPage(days, ({ date }) => ({ date }));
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
