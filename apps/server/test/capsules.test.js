import { randomUUID } from "node:crypto";
import { addDays, DAY_MS } from "@twomorrow/rules";
import {
  downloadFile,
  drawSmallPicture,
  listStoredFiles,
  uploadSmallPicture,
} from "@twomorrow/test/media";
import { buildWriteHeaders, createCouple } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, describe, expect, test } from "vitest";
import { exportCapsules } from "#api/capsules/exportRecords";
import { loadViewerByToken } from "#utils/viewer";

const LETTER = {
  type: "text",
  body: "Remember the ferry?",
  openOn: "2027-03-11",
};
const HIDDEN_CONTENT = { body: null, media: null };
const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

function sealCapsule(changes, headers) {
  return alex.post("/capsules", { ...LETTER, ...changes }, headers);
}

function tapCapsule(user, { id }) {
  return user.post(`/capsules/${id}/taps`);
}

async function openCapsule(capsule) {
  await tapCapsule(alex, capsule);
  return tapCapsule(sam, capsule);
}

describe("sealing", () => {
  test.each([
    ["today's date", { openOn: "2027-03-10" }, "openOn"],
    ["a date that does not exist", { openOn: "2028-02-30" }, "openOn"],
    ["a blank letter", { body: " \n" }, "body"],
    ["a letter over 5,000 characters", { body: "a".repeat(5001) }, "body"],
    ["a letter with a file", { mediaKey: randomUUID() }, "mediaKey"],
    ["a photo capsule without a file", { type: "photo" }, "mediaKey"],
  ])("refuses %s", async (_name, changes, field) => {
    const response = await alex.request("POST", "/capsules", {
      ...LETTER,
      ...changes,
    });

    expect(response).toMatchObject({ status: 400, body: { field } });
  });

  test("refuses a photo as a voice note", async () => {
    const mediaKey = await uploadSmallPicture(alex);

    await expect(sealCapsule({ type: "voice", mediaKey })).rejects.toThrow(
      "Only a voice note",
    );
  });

  test("accepts a capsule that was queued offline before its date", async () => {
    const headers = buildWriteHeaders(server.clock.now());
    server.clock.advanceBy(DAY_MS);

    expect((await sealCapsule({}, headers)).state).toBe("ready");
  });

  test("with a repeated id makes one capsule", async () => {
    const changes = {
      id: randomUUID(),
      type: "photo",
      mediaKey: await uploadSmallPicture(alex),
    };

    await Promise.all([sealCapsule(changes), sealCapsule(changes)]);

    expect((await sam.get("/capsules")).capsules).toHaveLength(1);
  });
});

describe("across time zones", () => {
  beforeEach(async () => {
    // 10 March in Los Angeles, 11 March in Tokyo.
    server.clock.setTime("2027-03-10T20:00:00Z");
    ({ alex, sam } = await createCouple(server, {
      alex: { tz: "America/Los_Angeles" },
      sam: { tz: "Asia/Tokyo" },
    }));
  });

  test("tomorrow is the author's", async () => {
    expect((await alex.request("POST", "/capsules", LETTER)).status).toBe(200);
    expect((await sam.request("POST", "/capsules", LETTER)).status).toBe(400);
  });

  test.each([
    [
      "2027-03-11T07:59:00Z",
      { state: "sealed", readyAt: "2027-03-11T08:00:00.000Z" },
    ],
    ["2027-03-11T08:00:00Z", { state: "ready" }],
  ])(
    "at %s the later partner's date decides the state",
    async (instant, expected) => {
      const { id } = await sealCapsule();
      server.clock.setTime(instant);

      expect(await sam.get(`/capsules/${id}`)).toMatchObject(expected);
    },
  );
});

describe("a photo capsule", () => {
  let upload, capsule, capsulePath;

  async function exportCapsule(user) {
    const viewer = await loadViewerByToken(server.services, user.token);
    return (await exportCapsules(server.db, viewer, { ownOnly: false }))
      .capsules[0];
  }

  beforeEach(async () => {
    upload = await alex.post("/media", await drawSmallPicture());
    capsule = await sealCapsule({ type: "photo", mediaKey: upload.mediaKey });
    capsulePath = `/capsules/${capsule.id}`;
  });

  describe("while sealed", () => {
    test("hides its content from its author", () => {
      expect(capsule).toMatchObject({ state: "sealed", ...HIDDEN_CONTENT });
    });

    test("disables the URL that the upload returned", async () => {
      expect((await downloadFile(upload.url)).status).toBe(404);
    });

    test("is exported without its content", async () => {
      expect(await exportCapsule(alex)).toMatchObject({
        body: null,
        mediaKey: null,
      });
    });

    test("refuses a tap", async () => {
      await expect(tapCapsule(sam, capsule)).rejects.toThrow("capsule_sealed");
    });

    test("can be deleted by its author, with its files", async () => {
      await alex.delete(capsulePath);

      expect((await sam.get("/capsules")).capsules).toEqual([]);
      expect(listStoredFiles(server, upload.mediaKey)).toEqual([]);
    });

    test("cannot be deleted by the partner", async () => {
      await expect(sam.delete(capsulePath)).rejects.toThrow("not_author");
    });
  });

  describe("once ready", () => {
    beforeEach(() => server.clock.advanceBy(DAY_MS));

    test("stays hidden when one partner taps twice", async () => {
      await Promise.all([tapCapsule(sam, capsule), tapCapsule(sam, capsule)]);

      expect(await sam.get(capsulePath)).toMatchObject({
        state: "ready",
        openedBy: [sam.id],
        ...HIDDEN_CONTENT,
      });
    });

    test("opens on the second tap, even weeks after the first", async () => {
      await tapCapsule(alex, capsule);
      server.clock.advanceBy(20 * DAY_MS);

      const { state, body, media } = await tapCapsule(sam, capsule);

      expect({ state, body }).toEqual({ state: "opened", body: LETTER.body });
      expect((await downloadFile(media.url)).status).toBe(200);
    });

    test("opens once when both tap at the same time", async () => {
      const results = await Promise.all([
        tapCapsule(alex, capsule),
        tapCapsule(sam, capsule),
      ]);

      expect(results.map(({ state }) => state).sort()).toEqual([
        "opened",
        "ready",
      ]);
    });

    test("announces a tap by id only", async () => {
      const socket = await openSocket(server, alex);

      await tapCapsule(sam, capsule);

      expect(await socket.waitForEvent("capsule_tapped")).toEqual({
        type: "capsule_tapped",
        id: capsule.id,
        resources: ["capsules"],
      });
      socket.close();
    });

    test("is exported with its content after opening", async () => {
      await openCapsule(capsule);

      expect(await exportCapsule(sam)).toMatchObject({
        body: LETTER.body,
        mediaKey: upload.mediaKey,
      });
    });

    test("moves to the seen list of the partner who saw it open, and no other", async () => {
      await openCapsule(capsule);

      await sam.put(`${capsulePath}/seen`);

      expect((await sam.get("/capsules")).capsules).toEqual([]);
      expect((await sam.get("/capsules?seen=true")).capsules).toMatchObject([
        { seen: true },
      ]);
      expect((await alex.get("/capsules")).capsules).toMatchObject([
        { seen: false },
      ]);
    });

    test("cannot be deleted", async () => {
      await expect(alex.delete(capsulePath)).rejects.toThrow("capsule_ready");
    });

    test("is a 404 to another couple", async () => {
      const otherCouple = await createCouple(server);

      await expect(tapCapsule(otherCouple.alex, capsule)).rejects.toThrow(
        "not_found",
      );
    });
  });
});

describe("paging", () => {
  // Pairs share a date, so that a page boundary falls between equal dates.
  const dates = Array.from({ length: 23 }, (_, index) =>
    addDays("2027-03-11", Math.ceil(index / 2)),
  );
  let capsules;

  async function listAllPages(seen) {
    const firstPage = await sam.get(`/capsules?seen=${seen}`);
    const lastPage = await sam.get(
      `/capsules?seen=${seen}&cursor=${firstPage.nextCursor}`,
    );
    return [...firstPage.capsules, ...lastPage.capsules].map(
      ({ openOn }) => openOn,
    );
  }

  beforeEach(async () => {
    capsules = await Promise.all(
      dates.map((openOn) => sealCapsule({ openOn })),
    );
  });

  test("lists waiting capsules soonest first", async () => {
    expect(await listAllPages(false)).toEqual(dates);
  });

  test("lists seen capsules latest first", async () => {
    server.clock.advanceBy(30 * DAY_MS);
    for (const capsule of capsules) {
      await openCapsule(capsule);
      await sam.put(`/capsules/${capsule.id}/seen`);
    }

    expect(await listAllPages(true)).toEqual(dates.toReversed());
  });
});
