import { downloadArchive } from "@twomorrow/test/archive";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { createTrip, FLORENCE } from "@twomorrow/test/trips";
import sql from "sql-template-tag";
import { beforeEach, expect, test } from "vitest";

const server = setUpSuiteServer();
let alex, sam, coupleId, trip;

beforeEach(async () => {
  ({ alex, sam, coupleId } = await createCouple(server));
  trip = await createTrip({ alex, sam });
});

async function exportAfterUnpairing(user) {
  await user.delete("/couple");
  const { records } = await downloadArchive(user, { coupleId });
  return records;
}

test("the couple's export holds the partner's trip and wish", async () => {
  const wish = await alex.post("/wishes", { title: "Green scarf" });

  const { records } = await downloadArchive(sam, {});

  expect(records).toMatchObject({ trips: [trip], wishes: [wish] });
});

test("the exported diary shows a trip's route", async () => {
  const { diaryHtml } = await downloadArchive(sam, {});

  expect(diaryHtml).toContain("Rome → Florence");
});

test("after unpairing, the author's export leaves out stops that the partner wrote", async () => {
  await sam.patch(`/trips/${trip.id}`, { stops: [FLORENCE] });

  const { trips } = await exportAfterUnpairing(alex);

  expect(trips).toEqual([{ ...trip, stops: undefined }]);
});

test("after unpairing, the partner's export holds only the stops that they wrote", async () => {
  await sam.patch(`/trips/${trip.id}`, { stops: [FLORENCE] });

  const { trips } = await exportAfterUnpairing(sam);

  expect(trips).toEqual([{ id: trip.id, stops: [FLORENCE] }]);
});

test("after unpairing, an export holds only one's own wishes", async () => {
  await alex.post("/wishes", { title: "Green scarf" });
  const ownWish = await sam.post("/wishes", { title: "Coffee pot" });

  expect((await exportAfterUnpairing(sam)).wishes).toEqual([ownWish]);
});

test("deleting an account erases the stops that it wrote on the partner's trip", async () => {
  await sam.patch(`/trips/${trip.id}`, { stops: [FLORENCE] });

  await sam.delete("/me");

  expect(
    await server.db.queryRow(
      sql`SELECT stops FROM trips WHERE id = ${trip.id}`,
    ),
  ).toEqual({ stops: null });
});

test("deleting the author's account erases their title and keeps the partner's stops", async () => {
  await sam.patch(`/trips/${trip.id}`, { stops: [FLORENCE] });

  await alex.delete("/me");

  const { records } = await downloadArchive(sam, { coupleId });
  expect(records.trips).toMatchObject([{ title: null, stops: [FLORENCE] }]);
});
