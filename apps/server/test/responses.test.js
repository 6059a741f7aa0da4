import { HOUR_MS } from "@twomorrow/rules";
import {
  answerToday,
  buildWriteHeaders,
  createCouple,
} from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import { openNextDay } from "./support/days.js";

const server = setUpSuiteServer();
let alex, sam, dayPath;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  dayPath = `/days/${(await answerToday(alex, sam)).id}`;
  await alex.put(`${dayPath}/reaction`, { reaction: "love" });
  await alex.put(`${dayPath}/reply`, { text: "Same here" });
});

test("the partner sees a reaction and a reply", async () => {
  expect(await sam.get("/today")).toMatchObject({
    partnerReaction: "love",
    partnerReply: "Same here",
    myReaction: null,
    myReply: null,
  });
});

test("removing the reaction keeps the reply", async () => {
  const day = await alex.put(`${dayPath}/reaction`, { reaction: null });

  expect(day).toMatchObject({ myReaction: null, myReply: "Same here" });
});

test("removing the reply keeps the reaction", async () => {
  const day = await alex.delete(`${dayPath}/reply`);

  expect(day).toMatchObject({ myReaction: "love", myReply: null });
});

test("an older offline reply does not replace a newer one", async () => {
  const headers = buildWriteHeaders(server.clock.now() - HOUR_MS);

  const day = await alex.put(`${dayPath}/reply`, { text: "Older" }, headers);

  expect(day.myReply).toBe("Same here");
});

test.each([
  ["reaction", { reaction: "love" }],
  ["reply", { text: "Early" }],
])("a %s is refused before the unlock", async (resource, body) => {
  await openNextDay(server, alex);
  const day = await answerToday(alex);

  const response = await alex.request(
    "PUT",
    `/days/${day.id}/${resource}`,
    body,
  );

  expect(response).toMatchObject({
    status: 409,
    body: { error: "day_locked" },
  });
});

test.each([
  ["an unknown reaction", "reaction", { reaction: "angry" }],
  ["a blank reply", "reply", { text: " \n" }],
  ["a reply of 281 characters", "reply", { text: "a".repeat(281) }],
])("%s is refused", async (_name, resource, body) => {
  expect(
    (await alex.request("PUT", `${dayPath}/${resource}`, body)).status,
  ).toBe(400);
});
