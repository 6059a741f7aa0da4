import { DAY_MS } from "@twomorrow/rules";
import { listStoredFiles } from "@twomorrow/test/media";
import {
  addExpense,
  attachPhotos,
  createMemory,
  listMemoryTitles,
} from "@twomorrow/test/memories";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import { runCleanup } from "../src/jobs.js";

const server = setUpSuiteServer();
let alex, sam, memory, path;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  memory = await createMemory(alex, { text: "We set off late." });
  path = `/memories/${memory.id}`;
});

async function runCleanupAfter(dayCount) {
  server.clock.advanceBy(dayCount * DAY_MS);
  await runCleanup(server.services);
}

test("a deleted memory moves from the diary to Recently deleted", async () => {
  await alex.delete(path);

  expect(await listMemoryTitles(sam)).toEqual([]);
  expect(await listMemoryTitles(sam, { view: "deleted" })).toEqual([
    memory.title,
  ]);
});

test("a deleted memory has no open balance", async () => {
  await addExpense(alex, memory, 8000);
  await alex.delete(path);

  expect(await sam.get("/balances")).toEqual({ balances: [] });
  expect(await sam.get("/memories/summary")).toEqual({
    hasUnsettled: false,
    hasDeleted: true,
  });
});

test("the partner can restore it on day 29, with its photos", async () => {
  await attachPhotos(sam, memory);
  await alex.delete(path);
  await runCleanupAfter(29);
  await sam.post(`${path}/restore`);

  const { memories } = await alex.get("/memories");
  expect((await fetch(memories[0].attachments[0].media.url)).status).toBe(200);
});

test("it is purged with its files on day 30", async () => {
  const [{ mediaKey }] = await attachPhotos(sam, memory);
  await alex.delete(path);
  await runCleanupAfter(30);

  expect((await sam.request("GET", path)).status).toBe(404);
  expect(listStoredFiles(server, mediaKey)).toEqual([]);
});

test("an edit that races the delete leaves it deleted", async () => {
  await Promise.all([alex.delete(path), sam.patch(path, { title: "Renamed" })]);

  expect(await listMemoryTitles(sam)).toEqual([]);
});

test("restoring brings back an edit that arrived after the delete", async () => {
  await alex.delete(path);
  await sam.patch(path, { title: "Renamed" });
  await sam.post(`${path}/restore`);

  expect(await listMemoryTitles(alex)).toEqual(["Renamed"]);
});

test("repeating the create does not bring a deleted memory back", async () => {
  await sam.delete(path);
  await createMemory(alex, { id: memory.id });

  expect(await listMemoryTitles(alex)).toEqual([]);
});
