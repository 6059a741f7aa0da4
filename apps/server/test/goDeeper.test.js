import { HOUR_MS } from "@twomorrow/rules";
import { answerToday, createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import { grantPremium } from "#api/subscription/premium";
import { openNextDay } from "./support/days.js";

const server = setUpSuiteServer();
let alex, sam, coupleId, deeperPath;

beforeEach(async () => {
  ({ alex, sam, coupleId } = await createCouple(server));
  deeperPath = `/days/${(await alex.get("/today")).id}/deeper`;
});

function subscribeAlex(hourCount = 1000) {
  const premiumUntil = new Date(
    server.clock.now().getTime() + hourCount * HOUR_MS,
  );
  return grantPremium(server.db, { coupleId, buyerId: alex.id, premiumUntil });
}

async function getRefusalCode() {
  return (await sam.request("POST", deeperPath)).body.error;
}

test("one partner's subscription lets the other go deeper for both", async () => {
  await subscribeAlex();

  const { question } = await sam.post(deeperPath);

  expect(question.premium).toBe(true);
  expect((await alex.get("/today")).question).toEqual(question);
});

test("two simultaneous requests cause one swap", async () => {
  await subscribeAlex();

  const [first, second] = await Promise.all([
    alex.post(deeperPath),
    sam.post(deeperPath),
  ]);

  expect(first.question).toEqual(second.question);
});

test("a free couple is refused", async () => {
  expect(await getRefusalCode()).toBe("premium_required");
});

test("an expired subscription is refused", async () => {
  await subscribeAlex(1);
  server.clock.advanceBy(2 * HOUR_MS);

  expect(await getRefusalCode()).toBe("premium_required");
});

test("a question with an answer is not swapped", async () => {
  await subscribeAlex();
  await answerToday(alex);

  expect(await getRefusalCode()).toBe("already_answered");
});

test("a past day is not swapped", async () => {
  await subscribeAlex();
  await openNextDay(server, alex);

  expect(await getRefusalCode()).toBe("day_passed");
});

test("an issued premium question can be answered after the expiry", async () => {
  await subscribeAlex(1);
  const { question } = await sam.post(deeperPath);
  server.clock.advanceBy(2 * HOUR_MS);

  expect(await answerToday(alex, sam)).toMatchObject({
    question,
    state: "unlocked",
  });
});
