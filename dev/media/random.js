import { hash } from "node:crypto";

/** A deterministic generator: the same `seed` always yields the same sequence. */
export function createRandom(seed) {
  let drawCount = 0;

  function getNumber(min, max) {
    drawCount += 1;
    const digest = hash("sha256", `${seed} ${drawCount}`, "buffer");
    return min + (digest.readUInt32BE() / 2 ** 32) * (max - min);
  }

  function pickItem(items) {
    return items[Math.floor(getNumber(0, items.length))];
  }

  return { getNumber, pickItem };
}
