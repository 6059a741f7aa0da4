import { createDateField, createIdField } from "@twomorrow/rules";
import sql from "sql-template-tag";
import { awardStickers } from "#api/stickers/stickers";
import { publishToCouple } from "#utils/events";
import { queryPage } from "#utils/paging";
import {
  deleteRecord,
  getRecord,
  insertRecord,
  updateRecord,
} from "#utils/records";

const SORT_KEY = { startDate: createDateField(), id: createIdField() };

export function presentTrip({ sealer }, row) {
  return {
    id: row.id,
    title: sealer.unseal(row.title),
    start: row.startDate,
    end: row.endDate,
    stops: sealer.unseal(row.stops) ?? [],
  };
}

function normalizeStop({ placeName, lat = null, lng = null }) {
  return { placeName, lat, lng };
}

function buildColumns({ id, title, start, end, stops }) {
  return {
    id,
    title,
    startDate: start,
    endDate: end,
    stops: stops?.length === 0 ? null : stops?.map(normalizeStop),
  };
}

export async function listTrips(db, viewer, cursor) {
  const { rows, nextCursor } = await queryPage(
    db,
    sql`SELECT id, title, start_date, end_date, stops FROM trips WHERE couple_id = ${viewer.couple.id}`,
    { sortKey: SORT_KEY, cursor },
  );
  return { trips: rows.map((row) => presentTrip(viewer, row)), nextCursor };
}

export async function getTrip(db, viewer, id) {
  return presentTrip(viewer, await getRecord(db, viewer, "trips", id));
}

export async function createTrip(tx, viewer, input) {
  const columns = buildColumns(input);
  const row = await insertRecord(tx, viewer, "trips", columns);
  await awardStickers(tx, viewer);
  await publishToCouple(tx, viewer, { id: row.id, resources: ["trips"] });
  return presentTrip(viewer, row);
}

export async function updateTrip(tx, viewer, id, changes) {
  const columns = buildColumns(changes);
  const row = await updateRecord(tx, viewer, "trips", id, columns);
  await publishToCouple(tx, viewer, { id, resources: ["trips"] });
  return presentTrip(viewer, row);
}

/** The trip's memories stay; their foreign key unlinks them. */
export async function deleteTrip(tx, viewer, id) {
  await deleteRecord(tx, viewer, "trips", id);
  await publishToCouple(tx, viewer, { id, resources: ["trips", "memories"] });
}
