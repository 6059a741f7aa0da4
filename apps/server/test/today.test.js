import { DAY_MS, HOUR_MS } from "@twomorrow/rules";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, describe, expect, test, vi } from "vitest";
import { getToday } from "#api/today/today";
import { loadViewerByToken } from "#utils/viewer";

const server = setUpSuiteServer();

test("Today is one prepared statement, even with yesterday's question on it", async () => {
  const { alex, sam } = await createCouple(server, {
    alex: { tz: "America/New_York" },
  });
  server.clock.setTime("2027-03-11T06:40:00Z");
  await sam.get("/today");
  const db = { queryInBatch: vi.fn(server.db.queryInBatch) };

  const today = await getToday(
    db,
    await loadViewerByToken(server.services, alex.token),
  );

  expect(today.previousDay.date).toBe("2027-03-10");
  expect(db.queryInBatch.mock.calls).toMatchObject([[{ name: "today" }, {}]]);
});

test("reads that share a batch equal the same reads made alone", async () => {
  const couples = [await createCouple(server), await createCouple(server)];
  for (const { alex } of couples) {
    const { id } = await alex.get("/today");
    await alex.put(`/days/${id}/answer`, { text: `Answer of ${alex.id}` });
    await alex.post("/nudges");
  }
  const users = couples.flatMap(({ alex, sam }) => [alex, sam]);
  const readToday = async ({ token }) =>
    getToday(server.db, await loadViewerByToken(server.services, token));
  const expectedDays = [];
  for (const user of users) expectedDays.push(await readToday(user));

  expect(await Promise.all(users.map(readToday))).toEqual(expectedDays);
});

test("days that are issued together get different questions and secrets", async () => {
  const { alex } = await createCouple(server);
  server.clock.advanceBy(20 * DAY_MS);

  const { days } = await alex.get("/days");

  expect(new Set(days.map((day) => day.question.id)).size).toBe(20);
  expect(new Set(days.map((day) => day.secretText)).size).toBe(20);
});

describe("the countdown", () => {
  const meetAt = "2027-03-10T12:00:00.000Z";
  let alex, sam;

  beforeEach(async () => {
    ({ alex, sam } = await createCouple(server));
    await alex.put("/countdown", { meetAt });
  });

  test("is shared with the partner", async () => {
    expect((await sam.get("/today")).meetAt).toBe(meetAt);
  });

  test("is hidden once it has passed", async () => {
    server.clock.advanceBy(2 * HOUR_MS);

    expect((await sam.get("/today")).meetAt).toBeNull();
  });

  test("can be removed by the partner", async () => {
    await sam.put("/countdown", { meetAt: null });

    expect((await alex.get("/today")).meetAt).toBeNull();
  });

  test.each(["2027-03-09T12:00:00Z", "2027-02-30T12:00:00Z", "2027-04-01", ""])(
    "refuses %j",
    async (invalidMeetAt) => {
      const response = await alex.request("PUT", "/countdown", {
        meetAt: invalidMeetAt,
      });

      expect(response).toMatchObject({
        status: 400,
        body: { field: "meetAt" },
      });
    },
  );
});
