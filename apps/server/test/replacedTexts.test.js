import { createMemory } from "@twomorrow/test/memories";
import { buildWriteHeaders, createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";

const server = setUpSuiteServer();
let alex, sam, memory, path;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  memory = await createMemory(alex, { text: "We set off late." });
  path = `/memories/${memory.id}`;
});

function rewriteText(user, text, { time, baseText = memory.text }) {
  const headers = buildWriteHeaders(`2027-03-10T${time}Z`);
  return user.patch(path, { text, baseText }, headers);
}

async function getTexts(user) {
  const { text, replacedTexts } = await user.get(path);
  return { text, replaced: replacedTexts.map((replaced) => replaced.text) };
}

test("an earlier rewrite that arrives first is offered back to its writer", async () => {
  await rewriteText(alex, "Alex’s", { time: "10:00" });
  await rewriteText(sam, "Sam’s", { time: "10:05" });

  expect(await getTexts(alex)).toEqual({ text: "Sam’s", replaced: ["Alex’s"] });
});

test("an earlier rewrite that arrives last is offered back to its writer", async () => {
  await rewriteText(sam, "Sam’s", { time: "10:05" });
  await rewriteText(alex, "Alex’s", { time: "10:00" });

  expect(await getTexts(alex)).toEqual({ text: "Sam’s", replaced: ["Alex’s"] });
});

test("the partner is not offered the replaced text", async () => {
  await Promise.all([
    rewriteText(alex, "Alex’s", { time: "10:00" }),
    rewriteText(sam, "Sam’s", { time: "10:05" }),
  ]);

  expect(await getTexts(sam)).toEqual({ text: "Sam’s", replaced: [] });
});

test("editing the partner's latest text is no conflict", async () => {
  await rewriteText(alex, "Alex’s", { time: "10:00" });
  await rewriteText(sam, "Sam’s", { time: "10:05", baseText: "Alex’s" });

  expect(await getTexts(alex)).toEqual({ text: "Sam’s", replaced: [] });
});

test("of two queued rewrites that both lose, only the last is offered back", async () => {
  await rewriteText(sam, "Sam’s", { time: "10:05" });
  await rewriteText(alex, "First", { time: "10:00" });
  await rewriteText(alex, "Second", { time: "10:01", baseText: "First" });

  expect((await getTexts(alex)).replaced).toEqual(["Second"]);
});

test("only its writer can discard a replaced text", async () => {
  await rewriteText(sam, "Sam’s", { time: "10:05" });
  const { replacedTexts } = await rewriteText(alex, "Alex’s", {
    time: "10:00",
  });
  const textPath = `${path}/replaced-texts/${replacedTexts[0].id}`;

  expect((await sam.request("DELETE", textPath)).status).toBe(404);
  await alex.delete(textPath);
  expect((await getTexts(alex)).replaced).toEqual([]);
});
