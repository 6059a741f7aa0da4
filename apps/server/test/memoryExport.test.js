import {
  addExpense,
  attachPhotos,
  createMemory,
} from "@twomorrow/test/memories";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";
import { exportMemories } from "#api/memories/exportRecords";
import { loadViewerByToken } from "#utils/viewer";

const server = setUpSuiteServer();
let alex, sam, samViewer, alexPhoto, samPhoto;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  samViewer = await loadViewerByToken(server.services, sam.token);
  const memory = await createMemory(alex, {
    title: "By Alex",
    placeName: "Rome",
  });
  await sam.patch(`/memories/${memory.id}`, { text: "By Sam" });
  [alexPhoto] = await attachPhotos(alex, memory);
  [samPhoto] = await attachPhotos(sam, memory);
  await addExpense(alex, memory, 8000, { name: "Car" });
  await addExpense(sam, memory, 2000, { name: "Picnic" });
});

async function exportAsSam(options) {
  return (await exportMemories(server.db, samViewer, options)).memories;
}

test("a couple's export holds both partners' parts", async () => {
  expect(await exportAsSam({ ownOnly: false })).toMatchObject([
    {
      title: "By Alex",
      text: "By Sam",
      place: { placeName: "Rome" },
      attachments: [
        { mediaKey: alexPhoto.mediaKey },
        { mediaKey: samPhoto.mediaKey },
      ],
      expenses: [{ name: "Car", amountCents: 8000 }, { name: "Picnic" }],
    },
  ]);
});

test("an own export holds only what the viewer wrote and uploaded", async () => {
  await createMemory(alex, { title: "Alex alone" });

  expect(await exportAsSam({ ownOnly: true })).toMatchObject([
    {
      title: null,
      text: "By Sam",
      place: null,
      attachments: [{ mediaKey: samPhoto.mediaKey }],
      expenses: [{ name: "Picnic" }],
    },
  ]);
});

test("deleting the author's account erases their parts and keeps the partner's", async () => {
  await alex.delete("/me");

  const [memory] = await exportAsSam({ ownOnly: false });
  expect(JSON.stringify(memory)).not.toMatch(/By Alex|Rome|Car/);
  expect(memory).toMatchObject({
    text: "By Sam",
    attachments: [{ mediaKey: samPhoto.mediaKey }],
  });
});
