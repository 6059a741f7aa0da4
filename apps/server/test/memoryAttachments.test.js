import { randomUUID } from "node:crypto";
import { uploadAudio, uploadVideo } from "@twomorrow/dev/media/uploads";
import { ATTACHMENT_LIMIT_MESSAGE } from "@twomorrow/rules";
import { listStoredFiles, uploadSmallPicture } from "@twomorrow/test/media";
import { attachPhotos, createMemory } from "@twomorrow/test/memories";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";

const server = setUpSuiteServer();
let alex, sam, memory, path;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  memory = await createMemory(alex, { text: "We set off late." });
  path = `/memories/${memory.id}`;
});

function requestAttach(user, body) {
  return user.request("POST", `${path}/attachments`, body);
}

async function listAttachmentIds() {
  const { attachments } = await sam.get(path);
  return attachments.map(({ id }) => id);
}

test("both adding at 49 gives 50 and the limit message", async () => {
  await attachPhotos(alex, memory, 49);
  const alexKey = await uploadSmallPicture(alex);
  const samKey = await uploadSmallPicture(sam);

  const responses = await Promise.all([
    requestAttach(alex, { mediaKey: alexKey }),
    requestAttach(sam, { mediaKey: samKey }),
  ]);

  expect(responses.filter(({ status }) => status !== 200)).toMatchObject([
    { status: 409, body: { message: ATTACHMENT_LIMIT_MESSAGE } },
  ]);
  expect(await listAttachmentIds()).toHaveLength(50);
});

test("attaching the same upload twice adds it once", async () => {
  const [{ id, mediaKey }] = await attachPhotos(alex, memory);
  await alex.post(`${path}/attachments`, { id, mediaKey });

  expect(await listAttachmentIds()).toEqual([id]);
});

test("a video is attached with its duration", async () => {
  const mediaKey = await uploadVideo(sam, { seed: 1, durationSeconds: 3 });
  await requestAttach(sam, { mediaKey });

  const [{ kind, media }] = (await alex.get(path)).attachments;
  expect([kind, Math.round(media.durationSeconds)]).toEqual(["video", 3]);
});

test("a voice note is refused as an attachment", async () => {
  const mediaKey = await uploadAudio(alex, { seed: 1 });

  expect((await requestAttach(alex, { mediaKey })).status).toBe(400);
});

test("an order applies to an attachment that is uploaded afterwards", async () => {
  const [first, second] = await attachPhotos(alex, memory, 2);
  const lateId = randomUUID();
  await alex.patch(path, { attachmentOrder: [second.id, lateId, first.id] });
  await requestAttach(alex, {
    id: lateId,
    mediaKey: await uploadSmallPicture(alex),
  });

  expect(await listAttachmentIds()).toEqual([second.id, lateId, first.id]);
});

test("reordering keeps a photo that the partner added meanwhile", async () => {
  const [first, second] = await attachPhotos(alex, memory, 2);
  const [added] = await attachPhotos(sam, memory);
  await alex.patch(path, { attachmentOrder: [second.id, first.id] });

  expect(await listAttachmentIds()).toEqual([second.id, first.id, added.id]);
});

test("a diary page carries media for the cover and seven more photos", async () => {
  const attachments = await attachPhotos(alex, memory, 10);
  await alex.patch(path, { coverId: attachments[9].id });

  const { memories } = await sam.get("/memories");
  const indexes = memories[0].attachments.flatMap(({ media }, index) =>
    media ? index : [],
  );
  expect(indexes).toEqual([0, 1, 2, 3, 4, 5, 6, 9]);
});

test("removing an attachment removes its files", async () => {
  const [{ id, mediaKey }] = await attachPhotos(alex, memory);
  await sam.delete(`${path}/attachments/${id}`);

  expect(listStoredFiles(server, mediaKey)).toEqual([]);
});

test("replacing the voice note removes the old recording", async () => {
  const oldKey = await uploadAudio(alex, { seed: 1 });
  await alex.patch(path, { voiceKey: oldKey });
  const newKey = await uploadAudio(sam, { seed: 2 });
  const { voice } = await sam.patch(path, { voiceKey: newKey });

  expect(voice.mediaKey).toBe(newKey);
  expect(listStoredFiles(server, oldKey)).toEqual([]);
});

test("an unknown voiceKey is a 404", async () => {
  const response = await alex.request("PATCH", path, {
    voiceKey: randomUUID(),
  });

  expect(response).toMatchObject({ status: 404, body: { field: "voiceKey" } });
});
