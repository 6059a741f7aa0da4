import { downloadArchive } from "@twomorrow/test/archive";
import {
  createRecord,
  MARKER,
  uploadMarkedAudio,
} from "@twomorrow/test/markedContent";
import { createPopulatedCouple } from "@twomorrow/test/populatedCouple";
import { answerToday, createCouple, createUser } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { expect, test } from "vitest";

const server = setUpSuiteServer();

test("every collection of a populated couple has records", async () => {
  const { alex } = await createPopulatedCouple(server);

  const { records } = await downloadArchive(alex);

  const collections = Object.entries(records).filter(([, value]) =>
    Array.isArray(value),
  );
  expect(collections.length).toBeGreaterThan(15);
  expect(collections.filter(([, items]) => items.length === 0)).toEqual([]);
});

test("a record's file holds the uploaded bytes and is linked from the diary", async () => {
  const { alex, sam } = await createCouple(server);
  await createRecord(sam, "memory", { voiceKey: await uploadMarkedAudio(sam) });

  const { records, files, diaryHtml } = await downloadArchive(alex);

  const { file } = records.memories[0].voice;
  expect(files.get(file).includes(MARKER)).toBe(true);
  expect(diaryHtml).toContain(`src="${file}"`);
});

test("markup in users' text stays text in the diary", async () => {
  const markup = '<script>alert("x")</script>';
  const { alex } = await createCouple(server, { sam: { name: markup } });
  await createRecord(alex, "memory", {
    title: markup,
    text: markup,
    placeName: markup,
  });

  const { diaryHtml } = await downloadArchive(alex);

  expect(diaryHtml).not.toContain("<script");
  expect(diaryHtml).toContain("&lt;script&gt;");
});

test("the diary has a word for a partner who set no name", async () => {
  const { alex } = await createCouple(server, { sam: { name: undefined } });

  expect((await downloadArchive(alex)).diaryHtml).toContain(
    "Alex &amp; Someone",
  );
});

test("the export holds the countdown", async () => {
  const { alex, sam } = await createCouple(server);
  const { meetAt } = await sam.put("/countdown", {
    meetAt: "2027-04-01T10:00Z",
  });

  expect((await downloadArchive(alex)).records.couple.meetAt).toBe(meetAt);
});

test("the diary loads nothing from the network", async () => {
  const { alex } = await createPopulatedCouple(server);

  expect((await downloadArchive(alex)).diaryHtml).not.toMatch(/https?:/);
});

test("after unpairing, the export holds only one's own content", async () => {
  const { alex, sam, coupleId } = await createCouple(server);
  await answerToday(alex, sam);
  await createRecord(sam, "memory", { voiceKey: await uploadMarkedAudio(sam) });
  await sam.delete("/couple");

  const { allText } = await downloadArchive(alex, { coupleId });

  expect(allText).toContain("Alex on 2027-03-10");
  expect(allText).not.toMatch(new RegExp(`Sam on|${MARKER}`));
});

test("a user who was never paired has nothing to export", async () => {
  const user = await createUser(server);

  expect((await user.request("POST", "/export")).status).toBe(403);
});
