import sql from "sql-template-tag";
import { getArea } from "#api/places/regions";
import { buildSearchKey } from "#api/places/searchKey";
import { nameStatement } from "#utils/database";

const SUGGESTION_COUNT = 5;
const MAX_NAME_WORD_COUNT = 6;
const NEAREST_RADIUS_DEGREES = 0.2;

// In an exact match, an alternate name counts a tenth of a primary name instead of a hundredth.
const EXACT_MATCH_FACTOR = sql`CASE WHEN is_primary THEN 100 ELSE 1000 END`;
const MAGNITUDES = sql`'{8,7,6,5,4,3,2,1}'::smallint[]`;
const LAST_CODE_POINT = "\u{10FFFF}";

function presentPlace(row) {
  const { region, country } = getArea(row);
  return {
    id: row.id,
    name: row.name,
    region,
    country,
    lat: row.lat,
    lng: row.lng,
  };
}

/**
 * Prefix matches are read one magnitude at a time, largest first, until the limit stops the loop.
 * A short prefix therefore reads only large towns, however many villages share it.
 */
function findByPrefix(db, searchKey) {
  const statement = sql`
    WITH matches AS (
      (SELECT place_id, weight::bigint
       FROM unnest(${MAGNITUDES}) WITH ORDINALITY AS magnitudes (magnitude, position)
       CROSS JOIN LATERAL (
         SELECT place_id, max(weight) AS weight FROM place_names
         WHERE magnitude = magnitudes.magnitude
           AND search_key BETWEEN ${searchKey} AND ${searchKey + LAST_CODE_POINT}
         GROUP BY place_id ORDER BY weight DESC LIMIT ${2 * SUGGESTION_COUNT}) AS prefix_matches
       ORDER BY position
       -- A town can match twice, by its primary name and by another.
       LIMIT ${2 * SUGGESTION_COUNT})
      UNION ALL
      SELECT place_id, weight::bigint * ${EXACT_MATCH_FACTOR} FROM place_names
      WHERE magnitude = ANY(${MAGNITUDES}) AND search_key = ${searchKey}
    ), best_matches AS (
      SELECT place_id AS id, max(weight) AS weight FROM matches
      GROUP BY place_id ORDER BY weight DESC, id LIMIT ${SUGGESTION_COUNT}
    )
    SELECT places.* FROM best_matches JOIN places USING (id) ORDER BY weight DESC, id`;
  return db.query(nameStatement("findPlacesByPrefix", statement));
}

function isInArea(row, areaWords) {
  const { searchWords } = getArea(row);
  return areaWords.every((areaWord) =>
    searchWords.some((word) => word.startsWith(areaWord)),
  );
}

/** Reads `searchKey` as a whole name followed by its region or country, as in "paris texas". */
async function findByNameAndArea(db, searchKey) {
  const names = [...searchKey.matchAll(/ /g)]
    .slice(0, MAX_NAME_WORD_COUNT)
    .map(({ index }) => searchKey.slice(0, index));
  if (names.length === 0) return [];
  const statement = sql`
    SELECT places.*, search_key FROM place_names JOIN places ON id = place_id
    WHERE magnitude = ANY(${MAGNITUDES}) AND search_key = ANY(${names})
    ORDER BY weight DESC, id`;
  const rows = await db.query(nameStatement("findPlacesByName", statement));
  return rows.filter((row) =>
    isInArea(row, searchKey.slice(row.searchKey.length + 1).split(" ")),
  );
}

export async function suggestPlaces(db, text) {
  const searchKey = buildSearchKey(text);
  if (searchKey === "") return [];
  const rows = await findByPrefix(db, searchKey);
  if (rows.length < SUGGESTION_COUNT) {
    rows.push(...(await findByNameAndArea(db, searchKey)));
  }
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return [...rowsById.values()].slice(0, SUGGESTION_COUNT).map(presentPlace);
}

/** The closest town within about 20 km, or null. */
export async function findNearestPlace(db, { lat, lng }) {
  const lngScale = Math.cos((lat * Math.PI) / 180);
  const lngRadius = NEAREST_RADIUS_DEGREES / lngScale;
  const row = await db.queryRow(sql`
    SELECT * FROM places
    WHERE lat BETWEEN ${lat - NEAREST_RADIUS_DEGREES} AND ${lat + NEAREST_RADIUS_DEGREES}
      AND lng BETWEEN ${lng - lngRadius} AND ${lng + lngRadius}
    ORDER BY point(lat, lng * ${lngScale}::float8) <-> point(${lat}, ${lng * lngScale})
    LIMIT 1`);
  return row ? presentPlace(row) : null;
}
