import { DAY_MS } from "@twomorrow/rules";
import { runCleanup } from "@twomorrow/server/jobs";
import sql from "sql-template-tag";
import { expect, test, vi } from "vitest";
import { downloadArchive } from "../support/archive.js";
import { createRecord, uploadMarkedAudio } from "../support/markedContent.js";
import { createPopulatedCouple } from "../support/populatedCouple.js";
import { createCouple } from "../support/server.js";
import { dumpRows, findLinesContaining } from "../support/storageScan.js";
import { setUpSuiteServer } from "../support/suiteServer.js";

const ACCOUNT_TABLES = /^(users|sessions|invites|rate_limits) /;
const server = setUpSuiteServer();

function listFileNames() {
  return [...server.services.mediaStore.files.keys()].sort();
}

async function snapshotCoupleStorage() {
  const rows = (await dumpRows(server.db)).filter(
    (line) => !ACCOUNT_TABLES.test(line),
  );
  return { rows, fileNames: listFileNames() };
}

async function runCleanupAfter(durationMs) {
  server.clock.advanceBy(durationMs);
  await runCleanup(server.services);
}

test("the purge removes every row and file of the couple, and nothing else", async () => {
  await createPopulatedCouple(server);
  await runCleanupAfter(31 * DAY_MS);
  const expectedStorage = await snapshotCoupleStorage();
  const { alex } = await createPopulatedCouple(server);

  await alex.delete("/couple");
  await runCleanupAfter(30 * DAY_MS);

  expect(await snapshotCoupleStorage()).toEqual(expectedStorage);
});

test("deleting an account at once leaves no row or file of that person", async () => {
  const profile = { name: "Erased Name", birthDate: "1971-07-17" };
  const { alex } = await createPopulatedCouple(server, { alex: profile });
  await alex.post("/me/email/code", { email: "pending@example.com" });
  const uploads = await server.db.query(
    sql`SELECT key FROM media WHERE author_id = ${alex.id}`,
  );
  const traces = [
    alex.id,
    alex.email,
    "pending@example.com",
    ...Object.values(profile),
    ...uploads.map(({ key }) => key),
  ];

  await alex.delete("/me");

  expect(uploads.length).toBeGreaterThan(0);
  expect(
    findLinesContaining(
      [...(await dumpRows(server.db)), ...listFileNames()],
      traces,
    ),
  ).toEqual([]);
});

test("a disk failure during a deletion leaves its files to the cleanup job", async () => {
  const { alex } = await createCouple(server);
  const mediaKey = await uploadMarkedAudio(alex);
  vi.spyOn(server.services.mediaStore, "remove").mockRejectedValueOnce(
    new Error("EIO"),
  );

  await alex.delete("/me");
  await runCleanup(server.services);

  expect(findLinesContaining(listFileNames(), [mediaKey])).toEqual([]);
});

test("the partner's part of a deleted account's couple goes at day 30", async () => {
  await runCleanupAfter(31 * DAY_MS);
  const expectedStorage = await snapshotCoupleStorage();
  const { alex } = await createPopulatedCouple(server);

  await alex.delete("/me");
  await runCleanupAfter(30 * DAY_MS);

  expect(await snapshotCoupleStorage()).toEqual(expectedStorage);
});

test("deleting both accounts removes the couple, and leaves another untouched", async () => {
  await createPopulatedCouple(server);
  const expectedStorage = await snapshotCoupleStorage();
  const { alex, sam } = await createPopulatedCouple(server);

  await alex.delete("/me");
  await sam.delete("/me");

  expect(await snapshotCoupleStorage()).toEqual(expectedStorage);
});

test.each([
  ["todo", "/todos", "text"],
  ["trip", "/trips", "title"],
  ["memory", "/memories", "title"],
  ["event", "/events", "note"],
  ["goal", "/goals", "title"],
])(
  "in a shared %s, deletion erases one's own edit and keeps the partner's",
  async (kind, path, field) => {
    const { alex, sam } = await createCouple(server);
    await alex.patch(`${path}/${await createRecord(sam, kind)}`, {
      [field]: "Edited by Alex",
    });
    await sam.patch(`${path}/${await createRecord(alex, kind)}`, {
      [field]: "Edited by Sam",
    });

    await alex.delete("/me");

    const { allText } = await downloadArchive(sam);
    expect(allText).not.toContain("Edited by Alex");
    expect(allText).toContain("Edited by Sam");
  },
);

test("the partner's photo in a deleted account's memory stays exportable", async () => {
  const { alex, sam } = await createCouple(server);
  await createRecord(sam, "attachment", {
    parentId: await createRecord(alex, "memory"),
  });

  await alex.delete("/me");

  const { records, files } = await downloadArchive(sam);
  expect(records.memories).toMatchObject([
    { title: null, text: null, place: null },
  ]);
  expect(files.has(records.memories[0].attachments[0].file)).toBe(true);
});
