import { DAY_MS } from "@twomorrow/rules";
import { postDailyPhoto } from "@twomorrow/test/media";
import { buildWriteHeaders, createCouple } from "@twomorrow/test/server";
import { dumpRows, findLinesContaining } from "@twomorrow/test/storageScan";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, describe, expect, test } from "vitest";
import { updateProfile } from "#api/me/profile";
import { loadViewerByToken } from "#utils/viewer";
import { runCleanup } from "../src/jobs.js";

const server = setUpSuiteServer();
let alex, sam, day;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  day = await alex.get("/today");
});

function reportZoneTogether(instant, tz) {
  server.clock.setTime(instant);
  return Promise.all([alex, sam].map((user) => user.patch("/me", { tz })));
}

test("reporting a new zone at once gives the day of that zone", async () => {
  server.clock.setTime("2027-03-11T08:00+09:00");
  // Concurrent requests both load their viewer before either takes the lock.
  const viewers = await Promise.all(
    [alex, sam].map(({ token }) => loadViewerByToken(server.services, token)),
  );

  for (const viewer of viewers) {
    await server.db.runTransaction((tx) =>
      updateProfile(tx, viewer, { tz: "Asia/Tokyo" }),
    );
  }

  expect((await alex.get("/today")).date).toBe("2027-03-11");
});

describe("a write queued in Rome that arrives after the move to Tokyo", () => {
  const ON_TIME_IN_ROME = "2027-03-10T23:30+01:00";
  let firstPhoto;

  beforeEach(async () => {
    ({ mine: firstPhoto } = await postDailyPhoto(alex, day.date));
    await reportZoneTogether("2027-03-11T20:00+09:00", "Asia/Tokyo");
  });

  test.each([
    [ON_TIME_IN_ROME, 1],
    ["2027-03-11T07:30+01:00", 0],
  ])(
    "as an answer of %s leaves a streak of %i",
    async (writtenAt, expectedStreak) => {
      for (const user of [alex, sam]) {
        await user.put(
          `/days/${day.id}/answer`,
          { text: "From the plane" },
          buildWriteHeaders(writtenAt),
        );
      }

      expect((await alex.get("/today")).streak).toBe(expectedStreak);
    },
  );

  test("can still replace that day's photo", async () => {
    const { mine } = await postDailyPhoto(
      alex,
      day.date,
      buildWriteHeaders(ON_TIME_IN_ROME),
    );

    expect(mine.mediaKey).not.toBe(firstPhoto.mediaKey);
  });

  test("can seal a capsule for Rome's tomorrow", async () => {
    const body = { type: "text", body: "Landed?", openOn: "2027-03-11" };

    const capsule = await alex.post(
      "/capsules",
      body,
      buildWriteHeaders(ON_TIME_IN_ROME),
    );

    expect(capsule.openOn).toBe("2027-03-11");
  });
});

test("a former zone is deleted after a week", async () => {
  await reportZoneTogether("2027-03-10T12:00Z", "Europe/Lisbon");
  await reportZoneTogether("2027-03-10T18:00Z", "Europe/Rome");
  server.clock.advanceBy(7 * DAY_MS);

  await runCleanup(server.services);

  expect(findLinesContaining(await dumpRows(server.db), ["Lisbon"])).toEqual(
    [],
  );
});
