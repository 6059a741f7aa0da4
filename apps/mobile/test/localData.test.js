import { onlineManager } from "@tanstack/react-query";
import { buildDraftKey } from "#utils/coupleDrafts";
import { advanceTime, buildWrite, startDataLayer } from "./support/dataLayer";
import { ME, PARTNER } from "./support/fixtures";

const DRAFT_KEY = buildDraftKey(ME.coupleId, "capsule");
const PHOTO = { name: `${ME.id}.photo.jpg` };

describe("a stored file", () => {
  async function startOffline(storedFile = PHOTO) {
    onlineManager.setOnline(false);
    const phone = await startDataLayer();
    phone.services.files.listNames.mockResolvedValue([storedFile.name]);
    return { ...phone, files: phone.services.files };
  }

  test("of an interrupted import is removed at launch", async () => {
    const { restart, files } = await startOffline();
    await restart();
    expect(files.remove).toHaveBeenCalledWith(PHOTO);
  });

  test("of another account is kept at launch", async () => {
    const { restart, files } = await startOffline({
      name: `${PARTNER.id}.photo.jpg`,
    });
    await restart();
    expect(files.remove).not.toHaveBeenCalled();
  });

  test("that is a draft video's poster is kept at launch", async () => {
    const { drafts, restart, files } = await startOffline();
    await drafts.setValue(DRAFT_KEY, { video: { poster: PHOTO } });
    await restart();
    expect(files.remove).not.toHaveBeenCalled();
  });

  test("of a queued write is kept at launch", async () => {
    const { outbox, restart, files } = await startOffline();
    await outbox.enqueue(buildWrite("PUT", "a", { file: PHOTO }));
    await restart();
    expect(files.remove).not.toHaveBeenCalled();
  });

  test("of a queued write is kept when a form releases it", async () => {
    const { outbox, releaseFile, files } = await startOffline();
    await outbox.enqueue(buildWrite("PUT", "a", { file: PHOTO }));
    await releaseFile(PHOTO);
    expect(files.remove).not.toHaveBeenCalled();
  });

  test("of a draft is kept when its write is discarded", async () => {
    const { drafts, outbox, listEntries, files } = await startOffline();
    await drafts.setValue(DRAFT_KEY, { photo: PHOTO });
    await outbox.enqueue(buildWrite("POST", "a", { file: PHOTO }));
    await outbox.discard(listEntries()[0].id);
    expect(files.remove).not.toHaveBeenCalled();
  });
});

test("a storage key without a value is skipped at launch", async () => {
  onlineManager.setOnline(false);
  const { outbox, services, restart } = await startDataLayer();
  const write = buildWrite("POST", "a");
  await outbox.enqueue(write);
  const keys = await services.storage.getAllKeys();
  services.storage.getAllKeys = async () => [
    ...keys,
    `outbox:${ME.id}:removed`,
  ];
  expect((await restart()).listEntries()).toMatchObject([write]);
});

describe("a former couple's draft", () => {
  const PURGED = { ...ME, coupleId: null, couple: null };
  const RESTORABLE = { ...PURGED, formerCouples: [{ id: ME.coupleId }] };

  async function readDraftAfter(meResponses) {
    const { drafts, queryClient, services } = await startDataLayer();
    await drafts.setValue(DRAFT_KEY, "A letter");
    services.socketServer.close(4403);
    for (const me of meResponses) {
      await advanceTime();
      await queryClient.fetchQuery({
        queryKey: ["me"],
        queryFn: () => me,
        staleTime: 0,
      });
    }
    return drafts.getValue(DRAFT_KEY);
  }

  test("is back after the same two pair again", async () => {
    expect(await readDraftAfter([RESTORABLE, RESTORABLE, ME])).toBe("A letter");
  });

  test("survives a response that races the renewed pairing", async () => {
    expect(await readDraftAfter([RESTORABLE, PURGED, ME])).toBe("A letter");
  });

  test("is removed once the server has purged the couple", async () => {
    expect(await readDraftAfter([RESTORABLE, PURGED, PURGED])).toBeUndefined();
  });
});
