import { randomUUID } from "node:crypto";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import fc from "fast-check";
import { beforeEach, expect, test } from "vitest";
import { exportGoals } from "#api/goals/exportRecords";
import { loadViewerByToken } from "#utils/viewer";

const SOFA = { title: "A sofa", targetCents: 100_000, currency: "EUR" };
const YEN_TARGET = { targetCents: 160_000, currency: "JPY" };

const server = setUpSuiteServer();
let alex, sam, goalPath, depositsPath;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  goalPath = `/goals/${(await alex.post("/goals", SOFA)).id}`;
  depositsPath = `${goalPath}/deposits`;
});

test("a goal’s total is its deposits less its withdrawals, by person", async () => {
  await alex.post(depositsPath, { cents: 30_000 });
  await sam.post(depositsPath, { cents: 20_000 });
  await alex.post(depositsPath, { cents: -5000, userId: sam.id });

  expect(await sam.get(goalPath)).toMatchObject({
    savedCents: 45_000,
    savedCentsByUser: { [alex.id]: 30_000, [sam.id]: 15_000 },
    reached: false,
  });
});

test("the total equals the accepted amounts, for any that arrive at once and twice", async () => {
  const amounts = fc.array(
    fc.integer({ min: -500, max: 500 }).filter(Boolean),
    { minLength: 1, maxLength: 5 },
  );
  await fc.assert(
    fc.asyncProperty(amounts, async (centsList) => {
      const path = `/goals/${(await alex.post("/goals", SOFA)).id}`;
      const acceptedAmounts = await Promise.all(
        centsList.map(async (cents) => {
          const deposit = { id: randomUUID(), cents };
          const responses = await Promise.all(
            [alex, sam].map((user) =>
              user.request("POST", `${path}/deposits`, deposit),
            ),
          );
          return responses.some(({ status }) => status === 200) ? cents : 0;
        }),
      );

      const { savedCents } = await alex.get(path);

      expect(savedCents).toBe(
        acceptedAmounts.reduce((sum, cents) => sum + cents),
      );
      expect(savedCents).toBeGreaterThanOrEqual(0);
    }),
    { numRuns: 10 },
  );
});

test("a withdrawal of more than the total is refused", async () => {
  await alex.post(depositsPath, { cents: 1000 });

  expect(
    await sam.request("POST", depositsPath, { cents: -1250 }),
  ).toMatchObject({
    status: 409,
    body: { message: "That would take out €2.50 more than you’ve saved." },
  });
});

test("a deposit that a withdrawal depends on cannot be deleted", async () => {
  const { id } = await alex.post(depositsPath, { cents: 1000 });
  await alex.post(depositsPath, { cents: -400 });

  expect((await alex.request("DELETE", `/deposits/${id}`)).status).toBe(409);
});

test("correcting a deposit corrects the sums", async () => {
  const { id } = await alex.post(depositsPath, { cents: 1000 });

  const { goal } = await sam.patch(`/deposits/${id}`, {
    cents: 100,
    userId: sam.id,
  });

  expect(goal.savedCentsByUser).toEqual({ [alex.id]: 0, [sam.id]: 100 });
});

test("deleting a deposit lowers the total", async () => {
  const { id } = await alex.post(depositsPath, { cents: 1000 });

  await alex.delete(`/deposits/${id}`);

  expect((await alex.get(goalPath)).savedCents).toBe(0);
});

test.each([0, 12.5, "100", 1e20])("the amount %j is refused", async (cents) => {
  expect((await alex.request("POST", depositsPath, { cents })).status).toBe(
    400,
  );
});

test("a deposit is dated on its author’s own day", async () => {
  await alex.patch("/me", { tz: "America/New_York" });
  server.clock.setTime("2027-03-11T02:30:00Z");

  expect((await alex.post(depositsPath, { cents: 100 })).date).toBe(
    "2027-03-10",
  );
});

test("the currency is fixed once money has gone in", async () => {
  await alex.post(depositsPath, { cents: 1000 });

  expect((await sam.request("PATCH", goalPath, YEN_TARGET)).body.error).toBe(
    "currency_locked",
  );
});

test("a new currency without a new target is refused", async () => {
  const response = await sam.request("PATCH", goalPath, { currency: "JPY" });

  expect(response.status).toBe(400);
});

test("an amount queued in the old currency is refused", async () => {
  await sam.patch(goalPath, YEN_TARGET);

  const response = await alex.request("POST", depositsPath, {
    cents: 1000,
    currency: "EUR",
  });

  expect(response.body.error).toBe("currency_changed");
});

test("each partner has their own celebration", async () => {
  await alex.post(depositsPath, { cents: 100_000 });

  await alex.put(`${goalPath}/celebrated`);

  expect(await alex.get(goalPath)).toMatchObject({
    reached: true,
    celebrated: true,
  });
  expect(await sam.get(goalPath)).toMatchObject({
    reached: true,
    celebrated: false,
  });
});

test("saving past the target is not celebrated again", async () => {
  await alex.post(depositsPath, { cents: 100_000 });
  await alex.put(`${goalPath}/celebrated`);

  expect((await sam.post(depositsPath, { cents: 100 })).goal.reached).toBe(
    true,
  );
  expect((await alex.get(goalPath)).celebrated).toBe(true);
});

test("raising the target reopens the goal", async () => {
  await alex.post(depositsPath, { cents: 100_000 });
  await alex.put(`${goalPath}/celebrated`);

  expect(await alex.patch(goalPath, { targetCents: 150_000 })).toMatchObject({
    reached: false,
    celebrated: false,
  });
});

test("goals are paged with the reached ones last", async () => {
  let newest;
  for (let index = 0; index < 20; index += 1)
    newest = await alex.post("/goals", SOFA);
  await alex.post(`/goals/${newest.id}/deposits`, { cents: 100_000 });

  const { nextCursor } = await alex.get("/goals");

  expect(await alex.get(`/goals?cursor=${nextCursor}`)).toMatchObject({
    goals: [{ id: newest.id }],
    nextCursor: null,
  });
});

test("deposits are paged by date, newest first", async () => {
  for (let index = 0; index < 20; index += 1)
    await alex.post(depositsPath, { cents: 100 });
  await alex.post(depositsPath, { cents: 100, date: "2026-12-24" });

  const { nextCursor } = await alex.get(depositsPath);

  expect(
    (await alex.get(`${depositsPath}?cursor=${nextCursor}`)).deposits,
  ).toMatchObject([{ date: "2026-12-24" }]);
});

test("an export of one’s own content leaves out the partner’s goal and deposits", async () => {
  await alex.post(depositsPath, { cents: 100, note: "Bonus" });
  await sam.post(depositsPath, { cents: 200, note: "Sold the bike" });
  const viewer = await loadViewerByToken(server.services, sam.token);

  expect(await exportGoals(server.db, viewer, { ownOnly: true })).toMatchObject(
    {
      goals: [],
      deposits: [{ cents: 200, currency: "EUR", note: "Sold the bike" }],
    },
  );
});
