import { once } from "node:events";
import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import http from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { json } from "node:stream/consumers";
import { drawPicture } from "@twomorrow/dev/media/pictures";
import { createVideo } from "@twomorrow/dev/media/video";
import { DAY_MS, MEDIA_LIMITS } from "@twomorrow/rules";
import { downloadFile, drawSmallPicture } from "@twomorrow/test/media";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { afterAll, afterEach, beforeEach, expect, test, vi } from "vitest";
import { removeDeletedMediaFiles } from "#api/media/cleanup";
import { createDiskMediaStore } from "#utils/diskMediaStore";

const VIDEO = await createVideo({ byteCount: 1_000_000 });
const HALF_LENGTH = VIDEO.length >> 1;
const IDEMPOTENCY_HEADERS = { "Idempotency-Key": "first-upload" };
const POLL_OPTIONS = { timeout: 10_000 };

const mediaDirectory = mkdtempSync(path.join(tmpdir(), "twomorrow-media-"));
const mediaStore = createDiskMediaStore(mediaDirectory);
const server = setUpSuiteServer({ mediaStore });
let alex, sam;

function listFiles() {
  return readdirSync(mediaDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** Sends `firstBytes` of an upload and leaves the request open. */
function startUpload(firstBytes, headers) {
  const request = http.request(`${server.url}/media`, {
    method: "POST",
    headers: { Authorization: `Bearer ${alex.token}`, ...headers },
  });
  request.on("error", () => {});
  request.write(firstBytes);
  return request;
}

async function readResponse(request) {
  const [response] = await once(request, "response");
  const body = await json(response);
  request.destroy();
  return { status: response.statusCode, body };
}

async function uploadFirstHalf() {
  const request = startUpload(
    VIDEO.subarray(0, HALF_LENGTH),
    IDEMPOTENCY_HEADERS,
  );
  await expect.poll(listFiles, POLL_OPTIONS).toHaveLength(1);
  return request;
}

beforeEach(async () => {
  listFiles().forEach((filePath) => rmSync(filePath));
  ({ alex, sam } = await createCouple(server));
});

afterEach(() => vi.restoreAllMocks());

afterAll(() => rmSync(mediaDirectory, { recursive: true }));

test("the disk holds no plaintext", async () => {
  await alex.post("/media", VIDEO);

  const [storedBytes] = listFiles().map((filePath) => readFileSync(filePath));

  expect(storedBytes.length).toBeGreaterThan(VIDEO.length);
  expect(storedBytes.includes(VIDEO.subarray(0, 16))).toBe(false);
  expect(storedBytes.includes(VIDEO.subarray(-16))).toBe(false);
});

test("a photo's original is not kept", async () => {
  await alex.post("/media", await drawSmallPicture());

  expect(listFiles().map(path.extname).sort()).toEqual([
    ".resized",
    ".thumbnail",
  ]);
});

test("at most two photos are in memory while the rest wait on disk", async () => {
  const { getSize, remove } = mediaStore;
  const loadedNames = new Set();
  let maxLoadedCount = 0;
  vi.spyOn(mediaStore, "getSize").mockImplementation((name) => {
    maxLoadedCount = Math.max(maxLoadedCount, loadedNames.add(name).size);
    return getSize(name);
  });
  vi.spyOn(mediaStore, "remove").mockImplementation((name) => {
    loadedNames.delete(name);
    return remove(name);
  });
  const bytes = await drawPicture();

  await Promise.all(
    Array.from({ length: 10 }, () => alex.post("/media", bytes)),
  );

  expect(maxLoadedCount).toBe(2);
});

test("an upload cut at 50% and retried leaves one whole file", async () => {
  (await uploadFirstHalf()).destroy();

  const { url } = await alex.post("/media", VIDEO, IDEMPOTENCY_HEADERS);

  await expect.poll(listFiles, POLL_OPTIONS).toHaveLength(1);
  expect((await downloadFile(url)).bytes.equals(VIDEO)).toBe(true);
});

test("concurrent uploads with one Idempotency-Key store one item", async () => {
  const [first, second] = await Promise.all([
    alex.post("/media", VIDEO, IDEMPOTENCY_HEADERS),
    alex.post("/media", VIDEO, IDEMPOTENCY_HEADERS),
  ]);

  expect(second.mediaKey).toBe(first.mediaKey);
  expect(listFiles()).toHaveLength(1);
});

test("an Idempotency-Key never returns the partner's upload", async () => {
  const first = await alex.post("/media", VIDEO, IDEMPOTENCY_HEADERS);
  const second = await sam.post("/media", VIDEO, IDEMPOTENCY_HEADERS);

  expect(second.mediaKey).not.toBe(first.mediaKey);
});

test("an upload that races an unpairing is refused and its file removed", async () => {
  const request = await uploadFirstHalf();
  await sam.delete("/couple");

  const { status } = await readResponse(
    request.end(VIDEO.subarray(HALF_LENGTH)),
  );

  expect(status).toBe(403);
  expect(listFiles()).toEqual([]);
});

test("a disk that fails in mid-upload gives a 500 and leaves no file", async () => {
  async function* failAfterFirstChunk(chunks) {
    yield (await chunks.next()).value;
    throw Object.assign(new Error("No space left"), { code: "ENOSPC" });
  }
  const { write } = mediaStore;
  vi.spyOn(mediaStore, "write").mockImplementationOnce((name, chunks) =>
    write(name, failAfterFirstChunk(chunks)),
  );

  const { status } = await alex.request("POST", "/media", VIDEO);

  expect(status).toBe(500);
  expect(listFiles()).toEqual([]);
});

test("the cleanup job spares an upload in progress", async () => {
  const request = await uploadFirstHalf();

  await removeDeletedMediaFiles(server.services);

  const { status } = await readResponse(
    request.end(VIDEO.subarray(HALF_LENGTH)),
  );
  expect(status).toBe(200);
});

test("the cleanup job removes the file of an upload abandoned for a day", async () => {
  const request = await uploadFirstHalf();
  server.clock.advanceBy(DAY_MS);

  await removeDeletedMediaFiles(server.services);

  expect(listFiles()).toEqual([]);
  request.destroy();
});

test("a video that declares over 1 GB is refused before it is sent", async () => {
  const request = startUpload(VIDEO.subarray(0, 5000), {
    "Content-Length": MEDIA_LIMITS.video.maxBytes + 1,
  });

  expect(await readResponse(request)).toMatchObject({
    status: 413,
    body: { message: "Videos can be up to 1 GB." },
  });
});

test("a chunked photo is refused once it passes 40 MB, and leaves no file", async () => {
  const bytes = Buffer.concat(
    [await drawSmallPicture()],
    MEDIA_LIMITS.photo.maxBytes + 1,
  );

  expect(await readResponse(startUpload(bytes))).toMatchObject({
    status: 413,
    body: { message: "Photos can be up to 40 MB." },
  });
  expect(listFiles()).toEqual([]);
});
