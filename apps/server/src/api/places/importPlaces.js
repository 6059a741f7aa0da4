import { pipeline } from "node:stream/promises";
import { from as createCopyStream } from "pg-copy-streams";
import { collectSearchKeys, readTowns } from "#api/places/geoNames";

const TOWNS_PER_CHUNK = 2000;
// A large city has an alternate name for almost every prefix.
const ALTERNATE_NAME_DIVISOR = 100;

// Building an index once is several times quicker than maintaining it during the import.
const CREATE_INDEXES = `
  CREATE UNIQUE INDEX IF NOT EXISTS places_id ON places (id);
  CREATE INDEX IF NOT EXISTS places_position ON places (lat, lng);
  CREATE INDEX IF NOT EXISTS place_names_search ON place_names (magnitude, search_key)`;

function formatPlaceRow({ id, lat, lng, name, countryCode, regionCode }) {
  return `${id}\t${lat}\t${lng}\t${name}\t${countryCode}\t${regionCode}\n`;
}

function formatNameRows(town) {
  let rows = "";
  for (const [searchKey, isPrimary] of collectSearchKeys(town)) {
    const weight = Math.ceil(
      town.population / (isPrimary ? 1 : ALTERNATE_NAME_DIVISOR),
    );
    rows += `${town.id}\t${weight}\t${String(weight).length}\t${isPrimary}\t${searchKey}\n`;
  }
  return rows;
}

function* formatChunks(towns, formatRows) {
  for (let index = 0; index < towns.length; index += TOWNS_PER_CHUNK) {
    yield towns
      .slice(index, index + TOWNS_PER_CHUNK)
      .map(formatRows)
      .join("");
  }
}

async function fillTables(client) {
  const towns = await readTowns();
  const copyRows = (table, formatRows) =>
    pipeline(
      formatChunks(towns, formatRows),
      client.query(createCopyStream(`COPY ${table} FROM STDIN`)),
    );
  await copyRows("places", formatPlaceRow);
  await copyRows("place_names", formatNameRows);
  await client.query(CREATE_INDEXES);
  await client.query("ANALYZE places, place_names");
}

/** Fills the place tables if they are empty. A second server waits for the first one's import. */
export async function importPlaces(db) {
  const client = await db.pool.connect();
  try {
    await client.query("BEGIN; LOCK places IN SHARE ROW EXCLUSIVE MODE");
    const { rowCount } = await client.query("SELECT FROM places LIMIT 1");
    if (rowCount === 0) await fillTables(client);
    await client.query("COMMIT");
  } finally {
    // Closing the connection also rolls back a failed import.
    client.release(true);
  }
}
