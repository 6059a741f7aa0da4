import { createVideo } from "@twomorrow/dev/media/video";
import { DAY_MS, HOUR_MS } from "@twomorrow/rules";
import {
  downloadFile,
  drawSmallPicture,
  listStoredFiles,
  postDailyPhoto,
} from "@twomorrow/test/media";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, describe, expect, test } from "vitest";
import { runCleanup } from "../src/jobs.js";

const VIDEO = await createVideo({ byteCount: 400_000 });
const server = setUpSuiteServer();
let alex, sam, video;

/** Repeats one upload, which returns the item as it is now. */
function uploadVideo() {
  return alex.post("/media", VIDEO, { "Idempotency-Key": "video" });
}

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
  video = await uploadVideo();
});

describe("a signed URL", () => {
  test.each([
    ["bytes=0-1", 0, 1],
    ["bytes=65530-200000", 65_530, 200_000],
    ["bytes=300000-", 300_000, VIDEO.length - 1],
    ["bytes=-10", VIDEO.length - 10, VIDEO.length - 1],
  ])("serves the range %s", async (range, start, end) => {
    const file = await downloadFile(video.url, { Range: range });

    expect(file.status).toBe(206);
    expect(file.headers["content-range"]).toBe(
      `bytes ${start}-${end}/${VIDEO.length}`,
    );
    expect(file.bytes.equals(VIDEO.subarray(start, end + 1))).toBe(true);
  });

  test("answers 416 to a range past the end", async () => {
    expect(
      await downloadFile(video.url, { Range: "bytes=900000-" }),
    ).toMatchObject({
      status: 416,
      headers: { "content-range": `bytes */${VIDEO.length}` },
    });
  });

  test("may be cached by the phone only", async () => {
    const { headers } = await downloadFile(video.url);

    expect(headers["cache-control"]).toBe("private, max-age=86400, immutable");
  });

  test("stays the same within a day", async () => {
    server.clock.advanceBy(6 * HOUR_MS);

    expect((await uploadVideo()).url).toBe(video.url);
  });

  test.each([
    [7, 200],
    [8, 404],
  ])("after %i days answers %i", async (dayCount, expectedStatus) => {
    server.clock.advanceBy(dayCount * DAY_MS);

    expect((await downloadFile(video.url)).status).toBe(expectedStatus);
  });

  test("opens no other item", async () => {
    const { mine } = await postDailyPhoto(sam, "2027-03-10");

    const { status } = await downloadFile(
      video.url.replace(video.mediaKey, mine.mediaKey),
    );

    expect(status).toBe(404);
  });

  test("stops working on unpairing", async () => {
    await sam.delete("/couple");

    expect((await downloadFile(video.url)).status).toBe(404);
  });

  test("stops working on sign-out", async () => {
    await alex.delete("/sessions/current");

    expect((await downloadFile(video.url)).status).toBe(401);
  });
});

describe("a poster", () => {
  async function uploadPoster(user) {
    return user.request(
      "POST",
      `/media/${video.mediaKey}/poster`,
      await drawSmallPicture(),
    );
  }

  test("becomes the video's thumbnail", async () => {
    await uploadPoster(alex);

    const { thumbnailUrl } = await uploadVideo();

    expect(await downloadFile(thumbnailUrl)).toMatchObject({
      status: 200,
      headers: { "content-type": "image/jpeg" },
    });
  });

  test("is accepted from the video's uploader only", async () => {
    expect((await uploadPoster(sam)).status).toBe(404);
  });
});

describe("files", () => {
  async function runCleanupAfter(dayCount) {
    server.clock.advanceBy(dayCount * DAY_MS);
    await runCleanup(server.services);
  }

  test.each([
    [29, 1],
    [30, 0],
  ])(
    "of an upload unattached for %i days number %i",
    async (dayCount, expectedCount) => {
      await runCleanupAfter(dayCount);

      expect(listStoredFiles(server, video.mediaKey)).toHaveLength(
        expectedCount,
      );
    },
  );

  test("of an attached upload are never swept", async () => {
    const { mine } = await postDailyPhoto(alex, "2027-03-10");

    await runCleanupAfter(31);

    expect(listStoredFiles(server, mine.mediaKey)).toHaveLength(2);
  });

  test("of a deleted account go at once, while the partner's stay", async () => {
    const alexDay = await postDailyPhoto(alex, "2027-03-10");
    const samDay = await postDailyPhoto(sam, "2027-03-10");

    await alex.delete("/me");

    expect(listStoredFiles(server, alexDay.mine.mediaKey)).toEqual([]);
    expect(listStoredFiles(server, samDay.mine.mediaKey)).toHaveLength(2);
  });

  test("of a couple go 30 days after unpairing", async () => {
    const { mine } = await postDailyPhoto(sam, "2027-03-10");
    await alex.delete("/couple");

    await runCleanupAfter(30);

    expect(listStoredFiles(server, mine.mediaKey)).toEqual([]);
  });
});
