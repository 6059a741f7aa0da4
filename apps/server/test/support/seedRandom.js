import fc from "fast-check";
import { beforeEach } from "vitest";
import { createRandom } from "./random.js";

// The server draws questions and prompts with Math.random, so TEST_SEED decides those too.
function seedRandom() {
  Math.random = createRandom(fc.readConfigureGlobal().seed);
}

seedRandom();
beforeEach(seedRandom);
