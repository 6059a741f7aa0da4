import { randomBytes } from "node:crypto";
import { buffer } from "node:stream/consumers";
import { createMemoryMediaStore } from "@twomorrow/test/memoryMediaStore";
import fc from "fast-check";
import { expect, test } from "vitest";
import { openSealedFile, writeSealedFile } from "#utils/sealedFiles";
import { createSealer, TAG_BYTES } from "#utils/sealing";

const CHUNK_BYTES = 64 * 1024;
const CONTENT = randomBytes(6 * CHUNK_BYTES);
const sealer = createSealer(randomBytes(32));

async function createStoreWithFile(pieces = [CONTENT]) {
  const store = createMemoryMediaStore();
  await writeSealedFile(store, sealer, "file", pieces);
  return store;
}

async function readFile(store, name = "file", fileSealer = sealer) {
  return (await openSealedFile(store, fileSealer, name)).readBytes();
}

const offsetNearChunkBoundary = fc
  .tuple(fc.integer({ min: 0, max: 5 }), fc.integer({ min: -2, max: 2 }))
  .map(([index, delta]) => Math.max(0, index * CHUNK_BYTES + delta));
const offset = fc.oneof(offsetNearChunkBoundary, fc.nat(5 * CHUNK_BYTES));

test("any range of a file of any size reads back as written", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.tuple(offset, offset, offset),
      offset,
      async (offsets, splitOffset) => {
        const [start, end, size] = offsets.toSorted((a, b) => a - b);
        fc.pre(size > 0);
        const content = CONTENT.subarray(0, size);
        const store = await createStoreWithFile([
          content.subarray(0, splitOffset),
          content.subarray(splitOffset),
        ]);

        const file = await openSealedFile(store, sealer, "file");
        const range = await buffer(file.streamBytes(start, end));

        expect(file.size).toBe(size);
        expect(range.equals(content.subarray(start, end))).toBe(true);
      },
    ),
  );
});

test("rewriting a file never repeats its ciphertext", async () => {
  const stores = [await createStoreWithFile(), await createStoreWithFile()];

  const [first, second] = stores.map(({ files }) =>
    files.get("file").subarray(16, 48),
  );

  expect(first).not.toEqual(second);
});

test.each([1, TAG_BYTES, CHUNK_BYTES + 1, CHUNK_BYTES + TAG_BYTES])(
  "a file that lost its last %i bytes is rejected",
  async (byteCount) => {
    const store = await createStoreWithFile();
    store.files.set("file", store.files.get("file").subarray(0, -byteCount));

    await expect(readFile(store)).rejects.toThrow(/authenticate|truncated/);
  },
);

test("a file with a flipped bit is rejected", async () => {
  const store = await createStoreWithFile();
  store.files.get("file")[100_000] ^= 1;

  await expect(readFile(store)).rejects.toThrow("authenticate");
});

test("a file moved to another name is rejected", async () => {
  const store = await createStoreWithFile();
  store.files.set("other", store.files.get("file"));

  await expect(readFile(store, "other")).rejects.toThrow("authenticate");
});

test("another couple's key cannot read a file", async () => {
  const store = await createStoreWithFile();
  const otherSealer = createSealer(randomBytes(32));

  await expect(readFile(store, "file", otherSealer)).rejects.toThrow(
    "authenticate",
  );
});
