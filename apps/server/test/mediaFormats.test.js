import { createAudio } from "@twomorrow/dev/media/audio";
import { createVideo } from "@twomorrow/dev/media/video";
import { downloadFile, drawSmallPicture } from "@twomorrow/test/media";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import fc from "fast-check";
import sharp from "sharp";
import { beforeAll, describe, expect, test } from "vitest";

const server = setUpSuiteServer();
let alex;

beforeAll(async () => {
  ({ alex } = await createCouple(server));
});

function createImage(width, height, background = "red") {
  return sharp({ create: { width, height, background, channels: 4 } });
}

async function downloadImage(url) {
  return sharp((await downloadFile(url)).bytes);
}

function requestUpload(body) {
  return alex.request("POST", "/media", body);
}

describe("photos", () => {
  test("4032×3024 with EXIF orientation 6 is stored upright at 1536×2048", async () => {
    const bytes = await createImage(4032, 3024)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const media = await alex.post("/media", bytes);

    const expectedSize = { width: 1536, height: 2048 };
    expect(media).toMatchObject({ kind: "photo", ...expectedSize });
    expect(await (await downloadImage(media.url)).metadata()).toMatchObject(
      expectedSize,
    );
  });

  test("EXIF data is stripped", async () => {
    const bytes = await createImage(64, 48)
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "41/1 53/1 0/1" } })
      .jpeg()
      .toBuffer();

    const { url } = await alex.post("/media", bytes);

    expect(await (await downloadImage(url)).metadata()).not.toHaveProperty(
      "exif",
    );
  });

  test("PNG bytes sent as image/jpeg are served as a JPEG of the same picture", async () => {
    const bytes = await createImage(64, 48, "blue").png().toBuffer();

    const { url } = await alex.post("/media", bytes, {
      "Content-Type": "image/jpeg",
    });

    const image = await downloadImage(url);
    expect(await image.metadata()).toMatchObject({ format: "jpeg", width: 64 });
    expect((await image.stats()).dominant).toEqual({ r: 8, g: 8, b: 248 });
  });

  test("transparency becomes white", async () => {
    const bytes = await createImage(64, 48, "transparent").png().toBuffer();

    const { url } = await alex.post("/media", bytes);

    const { dominant } = await (await downloadImage(url)).stats();
    expect(dominant).toEqual({ r: 248, g: 248, b: 248 });
  });

  test("the thumbnail is 720 px on its long side", async () => {
    const { thumbnailUrl } = await alex.post(
      "/media",
      await createImage(1600, 1200).jpeg().toBuffer(),
    );

    const thumbnail = await downloadImage(thumbnailUrl);

    expect(await thumbnail.metadata()).toMatchObject({
      width: 720,
      height: 540,
    });
  });

  test("a panorama one pixel high is accepted", async () => {
    const media = await alex.post(
      "/media",
      await createImage(9000, 1).png().toBuffer(),
    );

    expect(media).toMatchObject({ width: 2048, height: 1 });
  });

  test("over 110 megapixels is refused from the header alone", async () => {
    const bytes = await drawSmallPicture();
    const frameHeaderOffset = bytes.indexOf("ffc0", "hex");
    bytes.writeUInt16BE(10_001, frameHeaderOffset + 5);
    bytes.writeUInt16BE(11_000, frameHeaderOffset + 7);

    expect(await requestUpload(bytes)).toMatchObject({
      status: 413,
      body: { message: "Photos can be up to 110 megapixels." },
    });
  });
});

describe("recordings", () => {
  test.each([
    ["mp4", "video/mp4"],
    ["mov", "video/quicktime"],
    ["webm", "video/webm"],
  ])(
    "a 180 s %s video is served unchanged as %s",
    async (container, mimeType) => {
      const bytes = await createVideo({ container, durationSeconds: 180 });

      const media = await alex.post("/media", bytes);

      const file = await downloadFile(media.url);
      expect(media).toMatchObject({
        kind: "video",
        durationSeconds: 180,
        width: 640,
      });
      expect(file.headers["content-type"]).toBe(mimeType);
      expect(file.bytes.equals(bytes)).toBe(true);
    },
  );

  test("a 181 s video is refused", async () => {
    expect(
      await requestUpload(await createVideo({ durationSeconds: 181 })),
    ).toMatchObject({
      status: 400,
      body: { message: "Videos can be up to 3 minutes long." },
    });
  });

  test("an MP4 without a video track is a voice note of up to 600 s", async () => {
    const bytes = await createAudio({ container: "mp4", durationSeconds: 600 });

    expect(await alex.post("/media", bytes)).toMatchObject({
      kind: "audio",
      durationSeconds: 600,
      url: expect.stringContaining("full.m4a?"),
    });
  });

  test("a 601 s voice note is refused", async () => {
    expect(
      await requestUpload(await createAudio({ durationSeconds: 601 })),
    ).toMatchObject({
      status: 400,
      body: { message: "Voice notes can be up to 10 minutes long." },
    });
  });
});

test.each([
  ["an empty body", ""],
  ["text", "Dear diary"],
  ["SVG", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
])("%s is refused as unsupported", async (_name, body) => {
  expect(await requestUpload(body)).toMatchObject({
    status: 400,
    body: { error: "unsupported_media" },
  });
});

test("a truncated or corrupted file never causes a server error", async () => {
  const samples = [
    await drawSmallPicture(),
    await createVideo({ container: "mp4" }),
    await createVideo({ container: "webm" }),
    await createAudio({ durationSeconds: 1 }),
  ];
  const corruption = fc.record({
    sampleIndex: fc.nat(samples.length - 1),
    length: fc.option(fc.nat(5000), { nil: undefined, freq: 2 }),
    offset: fc.nat(700),
    value: fc.nat(255),
  });

  await fc.assert(
    fc.asyncProperty(
      corruption,
      async ({ sampleIndex, length, offset, value }) => {
        const bytes = Buffer.from(samples[sampleIndex]);
        bytes[offset] = value;

        const { status } = await requestUpload(bytes.subarray(0, length));

        expect(status).toBeLessThan(500);
      },
    ),
  );
});
