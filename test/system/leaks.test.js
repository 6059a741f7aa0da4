import { takeQuiz } from "@twomorrow/dev/demo/games";
import { DAY_MS } from "@twomorrow/rules";
import { beforeAll, describe, expect, test } from "vitest";
import { downloadArchive } from "../support/archive.js";
import {
  createRecord,
  MARKED_PLACE,
  MARKER,
  uploadMarkedAudio,
  uploadSmallPicture,
} from "../support/markedContent.js";
import { createPopulatedCouple } from "../support/populatedCouple.js";
import {
  buildRequest,
  listRoutes,
  sendRequest,
} from "../support/routeRequests.js";
import { createCouple } from "../support/server.js";
import { openSocket } from "../support/socket.js";
import { dumpRows, findLinesContaining } from "../support/storageScan.js";
import { setUpSuiteServer } from "../support/suiteServer.js";

const LOCKED_TEXT = "lockedmarker";
const server = setUpSuiteServer();

/** Sam writes behind every lock. Returns the texts that Alex must not receive. */
async function createLockedContent({ sam }) {
  const photoKey = await uploadSmallPicture(sam, 2);
  const voiceKey = await uploadMarkedAudio(sam, LOCKED_TEXT);
  const capsuleId = await createRecord(sam, "capsule", {
    type: "voice",
    body: LOCKED_TEXT,
    mediaKey: voiceKey,
  });
  const earlierDay = await sam.get("/today");
  await sam.put(`/days/${earlierDay.id}/answer`, { text: LOCKED_TEXT });

  server.clock.advanceBy(2 * DAY_MS);
  await sam.post(`/capsules/${capsuleId}/taps`);
  await createRecord(sam, "capsule", { body: LOCKED_TEXT });
  const flagId = await createRecord(sam, "flag", { reason: "too_intimate" });
  const questionId = await createRecord(sam, "question", { text: LOCKED_TEXT });
  const day = await sam.get("/today");
  await sam.put(`/days/${day.id}/answer`, { text: LOCKED_TEXT });
  await sam.put(`/photos/${day.date}`, { mediaKey: photoKey });
  return {
    capsuleId,
    secrets: [
      LOCKED_TEXT,
      photoKey,
      voiceKey,
      flagId,
      questionId,
      "too_intimate",
    ],
  };
}

describe("content behind a lock", () => {
  let couple, socket, secrets, capsuleId, readTime;

  beforeAll(async () => {
    couple = await createCouple(server);
    socket = await openSocket(server, couple.alex);
    ({ secrets, capsuleId } = await createLockedContent(couple));
    readTime = server.clock.now();
  });

  function expectNoSecret(value) {
    for (const secret of secrets)
      expect(JSON.stringify(value)).not.toContain(secret);
  }

  test.each(listRoutes().filter((route) => route.startsWith("GET")))(
    "is not in %s",
    async (route) => {
      server.clock.setTime(readTime);

      const response = await sendRequest(
        await buildRequest(route, couple, server),
      );

      expect(response.status).toBe(200);
      expectNoSecret(response.body);
    },
  );

  test("is not in a capsule that only its author has tapped", async () => {
    server.clock.setTime(readTime);

    expectNoSecret(await couple.alex.get(`/capsules/${capsuleId}`));
  });

  test("matches no search", async () => {
    server.clock.setTime(readTime);

    expect((await couple.alex.get(`/days?q=${LOCKED_TEXT}`)).days).toEqual([]);
  });

  test("is in no event", async () => {
    await socket.waitForEvent("photo_posted");

    expectNoSecret(socket.events);
  });

  test("is in no export, before or after unpairing", async () => {
    server.clock.setTime(readTime);
    expectNoSecret((await downloadArchive(couple.alex)).allText);

    await couple.sam.delete("/couple");
    expectNoSecret((await downloadArchive(couple.alex)).allText);
  });

  test("is in no log line", () => {
    expectNoSecret(server.logLines);
  });
});

// Taps, ratings and moods cannot carry a marker, so these compare the partner's view instead.
describe("a hidden choice changes nothing but a flag in the partner's view", () => {
  test.each([
    ["/quiz", (sam) => takeQuiz(sam)],
    [
      "/rounds/current",
      async (sam) =>
        sam.put(`/rounds/${(await sam.get("/rounds/current")).id}/response`, {
          response: false,
        }),
    ],
    [
      "/preferences",
      async (sam) => {
        await sam.patch("/preferences", {
          sensitiveOptIn: true,
          avoidedTopics: ["exes"],
        });
        await sam.put("/preferences/mood", { value: 1 });
      },
    ],
  ])("of %s", async (path, makeChoice) => {
    const { alex, sam } = await createCouple(server);
    const viewBefore = await alex.get(path);

    await makeChoice(sam);

    const changedValues = Object.entries(await alex.get(path))
      .filter(
        ([key, value]) =>
          JSON.stringify(value) !== JSON.stringify(viewBefore[key]),
      )
      .map(([, value]) => value);
    expect([[], [true]]).toContainEqual(changedValues);
  });
});

describe("stored content", () => {
  beforeAll(() => createPopulatedCouple(server));

  test("is in no table", async () => {
    const privateTexts = [
      MARKER,
      String(MARKED_PLACE.lat),
      "repetitive",
      '"alcohol"',
    ];

    expect(
      findLinesContaining(await dumpRows(server.db), privateTexts),
    ).toEqual([]);
  });

  test("is in no media file", () => {
    const files = [...server.services.mediaStore.files.values()];
    const jpegSignature = Buffer.from([0xff, 0xd8, 0xff, 0xdb, 0x00]);

    expect(files.length).toBeGreaterThan(10);
    expect(
      files.filter(
        (bytes) => bytes.includes(MARKER) || bytes.includes(jpegSignature),
      ),
    ).toEqual([]);
  });
});
