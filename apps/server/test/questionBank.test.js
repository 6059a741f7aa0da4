import { hasAvoidedTopic, TOPICS } from "@twomorrow/rules";
import { describe, expect, test } from "vitest";
import { QUESTIONS, SECRETS } from "#api/questions/questionBank";
import { SIGNAL_TAGS } from "#api/questions/weights";

const FREE_QUESTIONS = QUESTIONS.filter((question) => !question.premium);
const MAX_WORD_OVERLAP = 0.7;

function listWords({ text }) {
  return text.toLowerCase().match(/[\p{L}’]+/gu);
}

function listCombinations(items, size) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listCombinations(items.slice(index + 1), size - 1).map((rest) => [
      item,
      ...rest,
    ]),
  );
}

function computeJaccardIndex(firstSet, secondSet) {
  let sharedCount = 0;
  for (const word of firstSet) sharedCount += Number(secondSet.has(word));
  return sharedCount / (firstSet.size + secondSet.size - sharedCount);
}

function listNearDuplicates(items) {
  const entries = items.map((item) => ({
    text: item.text,
    words: new Set(listWords(item)),
  }));
  return entries.flatMap((first, index) =>
    entries
      .slice(index + 1)
      .filter(
        (second) =>
          computeJaccardIndex(first.words, second.words) > MAX_WORD_OVERLAP,
      )
      .map((second) => [first.text, second.text]),
  );
}

describe.each([
  { name: "questions", items: QUESTIONS, minCount: 1100 },
  { name: "secrets", items: SECRETS, minCount: 366 },
])("the $name", ({ items, minCount }) => {
  test(`number at least ${minCount}`, () => {
    expect(items.length).toBeGreaterThanOrEqual(minCount);
  });

  test("have unique ids", () => {
    expect(new Set(items.map(({ id }) => id)).size).toBe(items.length);
  });

  test("contain no near-duplicates", () => {
    expect(listNearDuplicates(items)).toEqual([]);
  });

  test("assume no gender or marriage", () => {
    const pattern =
      /\b(husband|wife|boyfriend|girlfriend|spouse|our (marriage|kids|children))\b/i;
    expect(items.filter(({ text }) => pattern.test(text))).toEqual([]);
  });
});

test("every question has the documented shape", () => {
  for (const question of QUESTIONS) {
    expect(question).toEqual({
      id: expect.stringMatching(/^[a-z]+-\d{3}$/),
      text: expect.stringMatching(/^[^?]{10,140}\?$/),
      tags: expect.any(Array),
      intensity: expect.toBeOneOf([1, 2, 3]),
      premium: expect.any(Boolean),
    });
  }
});

test("the tags are exactly the topics and the signals", () => {
  expect(new Set(QUESTIONS.flatMap(({ tags }) => tags))).toEqual(
    new Set([...TOPICS, ...SIGNAL_TAGS]),
  );
});

test("at least 730 questions are free", () => {
  expect(FREE_QUESTIONS.length).toBeGreaterThanOrEqual(730);
});

test("any three avoided topics leave 205 free questions of intensity 1", () => {
  const lightQuestions = FREE_QUESTIONS.filter(
    ({ intensity }) => intensity === 1,
  );
  const counts = listCombinations(TOPICS, 3).map(
    (topics) =>
      lightQuestions.filter((item) => !hasAvoidedTopic(item, topics)).length,
  );

  expect(Math.min(...counts)).toBeGreaterThanOrEqual(205);
});

test("no three-word opening is on more than 6% of the questions", () => {
  const counts = new Map();
  for (const question of QUESTIONS) {
    const opening = listWords(question).slice(0, 3).join(" ");
    counts.set(opening, (counts.get(opening) ?? 0) + 1);
  }

  expect(Math.max(...counts.values()) / QUESTIONS.length).toBeLessThanOrEqual(
    0.06,
  );
});

test("no secret cites a statistic", () => {
  const pattern = /%|per ?cent|\b(studies|research|scientists?)\b/i;
  expect(SECRETS.filter(({ text }) => pattern.test(text))).toEqual([]);
});
