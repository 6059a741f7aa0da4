// Finds the dates that have media by index probes, so the cost does not grow with the history.
import sql from "sql-template-tag";

const ASCENDING = { order: sql`ASC`, pickExtreme: sql`least` };
const DESCENDING = { order: sql`DESC`, pickExtreme: sql`greatest` };

function buildRangeClauses({ couple }, from, to, direction = ASCENDING) {
  return sql`
    couple_id = ${couple.id} AND date BETWEEN ${from} AND ${to}
    ORDER BY date ${direction.order} LIMIT 1`;
}

function buildMemoryProbe(rangeClauses) {
  return sql`(
    SELECT date FROM memories
    WHERE EXISTS (SELECT FROM memory_attachments WHERE memory_id = memories.id)
      AND deleted_at IS NULL AND ${rangeClauses})`;
}

// A day without the viewer's own photo is skipped: the partner's is locked then.
function buildDateProbe(viewer, from, to, direction = ASCENDING) {
  const rangeClauses = buildRangeClauses(viewer, from, to, direction);
  return sql`${direction.pickExtreme}(
    ${buildMemoryProbe(rangeClauses)},
    (SELECT date FROM daily_photos WHERE user_id = ${viewer.user.id} AND ${rangeClauses}))`;
}

/** Narrows `period` to its first and last date with media; both are null if it has none. */
export function findMediaPeriod(db, viewer, { start, end }) {
  return db.queryRow(sql`
    SELECT ${buildDateProbe(viewer, start, end)} AS start,
      ${buildDateProbe(viewer, start, end, DESCENDING)} AS end`);
}

/** After each date found, continues from the SQL `nextStart`, an expression of `found` and `step`. */
async function probeDates(db, viewer, { start, end }, nextStart, maxCount) {
  const rows = await db.query(sql`
    WITH RECURSIVE probes (found, step) AS (
      SELECT ${start}::date, 1
      UNION ALL
      SELECT ${buildDateProbe(viewer, nextStart, end)}, step + 1 FROM probes
      WHERE found IS NOT NULL AND step < ${maxCount})
    SELECT found FROM probes WHERE found IS NOT NULL ORDER BY step`);
  return rows.map(({ found }) => found);
}

export function listFirstDates(db, viewer, period, maxCount) {
  return probeDates(db, viewer, period, sql`found + 1`, maxCount);
}

/** Divides the time that is left by the dates that are left, so a long gap costs only one date. */
export function listSpreadDates(db, viewer, period, maxCount) {
  const nextStart = sql`found + greatest(1, (${period.end}::date - found) / (${maxCount} - step))`;
  return probeDates(db, viewer, period, nextStart, maxCount);
}

/** Moves each of the ascending `dates` to the first memory with media before the next, if any. */
export async function preferMemoryDates(db, viewer, period, dates) {
  const rangeClauses = buildRangeClauses(
    viewer,
    sql`first_date`,
    sql`last_date`,
  );
  const rows = await db.query(sql`
    SELECT coalesce(${buildMemoryProbe(rangeClauses)}, first_date) AS date
    FROM (
      SELECT first_date, coalesce(lead(first_date) OVER (ORDER BY first_date) - 1, ${period.end}) AS last_date
      FROM unnest(${dates}::date[]) AS first_date
    ) AS intervals`);
  return rows.map(({ date }) => date);
}

export async function listMediaYears(db, viewer, period) {
  const getYear = (date) => Number(date.slice(0, 4));
  const nextStart = sql`make_date(extract(year FROM found)::int + 1, 1, 1)`;
  const yearCount = getYear(period.end) - getYear(period.start) + 1;
  const dates = await probeDates(db, viewer, period, nextStart, yearCount);
  return dates.map(getYear);
}
