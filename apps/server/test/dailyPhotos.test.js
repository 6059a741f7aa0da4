import { uploadAudio } from "@twomorrow/dev/media/uploads";
import { DAY_MS, MINUTE_MS } from "@twomorrow/rules";
import {
  downloadFile,
  listStoredFiles,
  postDailyPhoto,
  uploadSmallPicture,
} from "@twomorrow/test/media";
import { buildWriteHeaders, createCouple } from "@twomorrow/test/server";
import { openSocket } from "@twomorrow/test/socket";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, describe, expect, test } from "vitest";
import { exportPhotos } from "#api/photos/exportRecords";
import { loadViewerByToken } from "#utils/viewer";

const DATE = "2027-03-10";
const LOCKED_PHOTO = { locked: true, thumbhash: expect.any(String) };
const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

async function requestPost(user, { date = DATE, mediaKey } = {}) {
  return user.request("PUT", `/photos/${date}`, {
    mediaKey: mediaKey ?? (await uploadSmallPicture(user)),
  });
}

async function exportDays(user, ownOnly = false) {
  const viewer = await loadViewerByToken(server.services, user.token);
  return (await exportPhotos(server.db, viewer, { ownOnly })).dailyPhotos;
}

describe("the partner's photo", () => {
  beforeEach(async () => {
    await postDailyPhoto(sam, DATE);
  });

  test("is only a thumbhash on Today until the viewer posts", async () => {
    expect((await alex.get("/today")).photos).toEqual({
      date: DATE,
      posted: false,
      mine: null,
      partner: LOCKED_PHOTO,
    });
  });

  test("stays locked in the calendar after its day", async () => {
    server.clock.advanceBy(DAY_MS);
    await postDailyPhoto(alex, "2027-03-11");

    const { days } = await alex.get("/photos?month=2027-03");

    expect(days[0].partner).toEqual(LOCKED_PHOTO);
  });

  test("is left out of the export while locked", async () => {
    expect(await exportDays(alex)).toEqual([]);
  });

  test("is left out of an export of the viewer's own content", async () => {
    const { mine } = await postDailyPhoto(alex, DATE);

    expect(await exportDays(alex, true)).toEqual([
      { date: DATE, mine: { mediaKey: mine.mediaKey }, partner: null },
    ]);
  });

  test.each([0, 5])(
    "is revealed by posting %i days later",
    async (dayCount) => {
      server.clock.advanceBy(dayCount * DAY_MS);

      const { partner } = await postDailyPhoto(alex, DATE);

      expect((await downloadFile(partner.url)).status).toBe(200);
    },
  );

  test("locks again when the viewer removes theirs that day", async () => {
    await postDailyPhoto(alex, DATE);

    expect((await alex.delete(`/photos/${DATE}`)).partner).toEqual(
      LOCKED_PHOTO,
    );
  });
});

describe("a posted photo", () => {
  let photo;

  beforeEach(async () => {
    photo = (await postDailyPhoto(alex, DATE)).mine;
  });

  test("can be replaced that day, which deletes its files", async () => {
    const { mine } = await postDailyPhoto(alex, DATE);

    expect(mine.mediaKey).not.toBe(photo.mediaKey);
    expect(listStoredFiles(server, photo.mediaKey)).toEqual([]);
  });

  test("can still be replaced at 00:30", async () => {
    server.clock.setTime("2027-03-11T00:30:00+01:00");

    expect((await requestPost(alex)).status).toBe(200);
  });

  test("cannot be replaced on a later day", async () => {
    server.clock.advanceBy(DAY_MS);

    expect(await requestPost(alex)).toMatchObject({
      status: 409,
      body: { error: "photo_final" },
    });
  });

  test("is replaced by one that was queued offline that day", async () => {
    const headers = buildWriteHeaders("2027-03-10T20:00:00Z");
    server.clock.advanceBy(DAY_MS);

    const { mine } = await postDailyPhoto(alex, DATE, headers);

    expect(mine.mediaKey).not.toBe(photo.mediaKey);
  });

  test("is not replaced by an older one that arrives later", async () => {
    const headers = buildWriteHeaders(server.clock.now() - MINUTE_MS);

    const { mine } = await postDailyPhoto(alex, DATE, headers);

    expect(mine.mediaKey).toBe(photo.mediaKey);
  });

  test("is unchanged by a repeated request", async () => {
    expect(await requestPost(alex, photo)).toMatchObject({
      status: 200,
      body: { mine: photo },
    });
  });

  test("can be removed on a later day, which deletes its files", async () => {
    server.clock.advanceBy(DAY_MS);

    expect((await alex.delete(`/photos/${DATE}`)).mine).toBeNull();
    expect(listStoredFiles(server, photo.mediaKey)).toEqual([]);
  });

  test("removed on a later day leaves that day closed", async () => {
    server.clock.advanceBy(DAY_MS);
    await alex.delete(`/photos/${DATE}`);

    expect((await requestPost(alex)).status).toBe(409);
  });

  test("cannot be attached to a second day", async () => {
    server.clock.advanceBy(DAY_MS);

    const response = await requestPost(alex, {
      date: "2027-03-11",
      mediaKey: photo.mediaKey,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { error: "media_in_use" },
    });
  });
});

test("the partner's socket gets photo_posted without any media", async () => {
  const socket = await openSocket(server, alex);

  await postDailyPhoto(sam, DATE);

  expect(await socket.waitForEvent("photo_posted")).toEqual({
    type: "photo_posted",
    id: DATE,
    resources: ["today", "photos"],
  });
  socket.close();
});

test("partners on different local dates see the same pair", async () => {
  server.clock.setTime("2027-03-10T20:00:00Z");
  ({ alex, sam } = await createCouple(server, {
    alex: { tz: "Asia/Tokyo" },
    sam: { tz: "America/Los_Angeles" },
  }));
  for (const user of [alex, sam]) {
    await postDailyPhoto(user, (await user.get("/today")).date);
  }

  const [alexToday, samToday] = [
    await alex.get("/today"),
    await sam.get("/today"),
  ];

  expect(alexToday.photos.partner.mediaKey).toBe(samToday.photos.mine.mediaKey);
  expect(samToday.photos.partner.mediaKey).toBe(alexToday.photos.mine.mediaKey);
});

test("the partner's upload cannot be attached", async () => {
  const mediaKey = await uploadSmallPicture(sam);

  expect((await requestPost(alex, { mediaKey })).status).toBe(404);
});

test("a voice note cannot be the photo of the day", async () => {
  const mediaKey = await uploadAudio(alex);

  expect(await requestPost(alex, { mediaKey })).toMatchObject({
    status: 400,
    body: { message: "Only a photo can go here." },
  });
});

test.each([
  ["2027-03-11", "That day hasn’t started yet."],
  ["2027-03-09", "That day is from before you paired."],
])("posting to %s is refused", async (date, message) => {
  expect(await requestPost(alex, { date })).toMatchObject({
    status: 400,
    body: { message },
  });
});

test("a month lists its own days only, in order", async () => {
  server.clock.setTime("2027-05-02T12:00:00Z");
  for (const date of ["2027-05-01", "2027-04-30", "2027-04-01", "2027-03-31"]) {
    await postDailyPhoto(alex, date);
  }

  const { days } = await alex.get("/photos?month=2027-04");

  expect(days.map(({ date }) => date)).toEqual(["2027-04-01", "2027-04-30"]);
});

test("a month that does not exist is refused", async () => {
  expect((await alex.request("GET", "/photos?month=2027-13")).status).toBe(400);
});
