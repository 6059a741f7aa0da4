import { hasAvoidedTopic, TOPICS } from "@twomorrow/rules";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { pickPrompt, PROMPTS } from "#api/rounds/prompts";

/** Plays `roundCount` rounds to their end and returns their prompts, oldest first. */
function simulateRounds(roundCount, { avoidedTopics = [], seed = 1 } = {}) {
  const percentages = fc.sample(fc.noBias(fc.nat(99)), {
    seed,
    numRuns: roundCount,
  });
  const prompts = [];
  for (const percentage of percentages) {
    const prompt = pickPrompt({
      finishedRoundCount: prompts.length,
      avoidedTopics,
      usedPromptIds: prompts.map(({ id }) => id).reverse(),
      random: percentage / 100,
    });
    prompts.push(prompt);
  }
  return prompts;
}

function getMaxDepth(prompts) {
  return Math.max(...prompts.map(({ depth }) => depth));
}

describe("the prompt bank", () => {
  test.each(["id", "text"])("has 365 prompts with a distinct %s", (field) => {
    expect(new Set(PROMPTS.map((prompt) => prompt[field])).size).toBe(365);
  });

  test("uses only tags that a partner can avoid", () => {
    expect(TOPICS).toEqual(
      expect.arrayContaining(PROMPTS.flatMap(({ tags }) => tags)),
    );
  });

  test("has three depths", () => {
    expect(new Set(PROMPTS.map(({ depth }) => depth))).toEqual(
      new Set([1, 2, 3]),
    );
  });

  test.each([1, 2, 3])(
    "keeps 50 prompts of depth %i when every topic is avoided",
    (depth) => {
      const untaggedPrompts = PROMPTS.filter(
        (prompt) => prompt.depth === depth && prompt.tags.length === 0,
      );

      expect(untaggedPrompts.length).toBeGreaterThanOrEqual(50);
    },
  );

  test("has short texts that complete “Never have I ever”", () => {
    expect(
      PROMPTS.filter(({ text }) => !/^[a-z].{8,100}\.”?$/.test(text)),
    ).toEqual([]);
  });
});

describe("pickPrompt", () => {
  test("deepens after 10 and after 30 finished rounds", () => {
    const prompts = simulateRounds(60);

    expect(getMaxDepth(prompts.slice(0, 10))).toBe(1);
    expect(getMaxDepth(prompts.slice(10, 30))).toBe(2);
    expect(getMaxDepth(prompts.slice(30))).toBe(3);
  });

  test("uses the whole bank before any repeat", () => {
    expect(new Set(simulateRounds(PROMPTS.length)).size).toBe(PROMPTS.length);
  });

  test("repeats the least recently used prompts first", () => {
    const prompts = simulateRounds(PROMPTS.length + 5);

    expect(prompts.slice(-5)).toEqual(prompts.slice(0, 5));
  });

  test("never picks an avoided topic, even once the bank is used up", () => {
    fc.assert(
      fc.property(fc.subarray(TOPICS), fc.nat(), (avoidedTopics, seed) => {
        const prompts = simulateRounds(400, { avoidedTopics, seed });
        expect(
          prompts.filter((prompt) => hasAvoidedTopic(prompt, avoidedTopics)),
        ).toEqual([]);
      }),
      { numRuns: 20 },
    );
  });
});
