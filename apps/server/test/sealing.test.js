import { TEST_SECRET_KEY } from "@twomorrow/test/database";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createKeyring } from "#utils/sealing";

const keyring = createKeyring(TEST_SECRET_KEY);
const sealer = keyring.getCoupleSealer(keyring.createWrappedKey());

test("any JSON value survives sealing", () => {
  fc.assert(
    fc.property(fc.json(), (json) => {
      expect(JSON.stringify(sealer.unseal(sealer.seal(JSON.parse(json))))).toBe(
        json,
      );
    }),
  );
});

test("equal values seal differently", () => {
  expect(sealer.seal("same")).not.toBe(sealer.seal("same"));
});

test("short values seal to one length", () => {
  const lengths = [true, false, 1, "yes", []].map(
    (value) => sealer.seal(value).length,
  );

  expect(new Set(lengths).size).toBe(1);
});

test("another couple's key cannot unseal", () => {
  const otherSealer = keyring.getCoupleSealer(keyring.createWrappedKey());

  expect(() => otherSealer.unseal(sealer.seal("private"))).toThrow(
    /authenticate/,
  );
});

test("a change to any byte is detected", () => {
  const box = Buffer.from(sealer.seal("private"), "base64");

  for (const index of box.keys()) {
    const corruptedBox = Buffer.from(box);
    corruptedBox[index] ^= 1;
    expect(() => sealer.unseal(corruptedBox.toString("base64"))).toThrow(
      /authenticate/,
    );
  }
});
