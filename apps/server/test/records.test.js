import { downloadArchive } from "@twomorrow/test/archive";
import { BODY_BUILDERS, MARKER } from "@twomorrow/test/markedContent";
import { createCouple } from "@twomorrow/test/server";
import { dumpRows, findLinesContaining } from "@twomorrow/test/storageScan";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import sql from "sql-template-tag";
import { beforeEach, describe, expect, test } from "vitest";
import { SEALED_FIELDS } from "#utils/sealedFields";

const server = setUpSuiteServer();

describe.each([
  ["todo", "/todos"],
  ["trip", "/trips"],
  ["memory", "/memories"],
  ["event", "/events"],
  ["goal", "/goals"],
])("the %s that the partner saved unchanged", (kind, path) => {
  let alex, sam;

  beforeEach(async () => {
    ({ alex, sam } = await createCouple(server));
    const body = await BODY_BUILDERS[kind](alex);
    const { id } = await alex.post(path, body);
    await sam.patch(`${path}/${id}`, body);
  });

  test("is exported to its author alone after unpairing", async () => {
    await sam.delete("/couple");

    expect((await downloadArchive(alex)).allText).toContain(MARKER);
    expect((await downloadArchive(sam)).allText).not.toContain(MARKER);
  });

  test("is erased with its author's account", async () => {
    await alex.delete("/me");

    expect((await downloadArchive(sam)).allText).not.toContain(MARKER);
    expect(findLinesContaining(await dumpRows(server.db), [alex.id])).toEqual(
      [],
    );
  });

  test("outlasts the partner's account", async () => {
    await sam.delete("/me");

    expect((await downloadArchive(alex)).allText).toContain(MARKER);
  });
});

test("the partner's empty note does not keep a deleted account's event", async () => {
  const { alex, sam } = await createCouple(server);
  const { id } = await alex.post("/events", await BODY_BUILDERS.event(alex));
  await sam.patch(`/events/${id}`, { note: "" });

  await alex.delete("/me");

  expect((await downloadArchive(sam)).records.events).toEqual([]);
});

test.each(Object.entries(SEALED_FIELDS))(
  "every sealed column of %s is listed",
  async (table, expectedNames) => {
    const columns = await server.db.query(sql`
      SELECT column_name AS name FROM information_schema.columns
      WHERE table_name = ${table} AND domain_name = 'sealed' ORDER BY ordinal_position`);

    expect(columns.map(({ name }) => name)).toEqual(expectedNames);
  },
);
