import { eventSchema, TOPICS } from "@twomorrow/rules";
import { expect, test } from "vitest";
import { readContentFile } from "#utils/content";

const IDEAS = readContentFile("ideas.json");
const TIMES_OF_DAY = ["morning", "afternoon", "evening"];

test.each(["id", "title", "text"])(
  "there are 150 ideas, each with its own %s",
  (field) => {
    const values = new Set(IDEAS.map((idea) => idea[field].toLowerCase()));

    expect(values.size).toBe(IDEAS.length);
    expect(values.size).toBeGreaterThanOrEqual(150);
  },
);

test("every tag is a topic that can be avoided", () => {
  expect(TOPICS).toEqual(
    expect.arrayContaining(IDEAS.flatMap(({ tags }) => tags)),
  );
});

test("every time of day is a known one", () => {
  expect(new Set(IDEAS.flatMap(({ timesOfDay }) => timesOfDay))).toEqual(
    new Set(TIMES_OF_DAY),
  );
});

test("an idea for distance suits any time of day, since the partners’ clocks differ", () => {
  expect(
    IDEAS.filter(
      (idea) => idea.distance && idea.timesOfDay.length < TIMES_OF_DAY.length,
    ),
  ).toEqual([]);
});

test("every idea can be saved as an event", () => {
  const isValid = ({ title, text }) =>
    eventSchema.isValidSync({
      title,
      note: text,
      start: "2027-03-12",
      end: "2027-03-12",
    });

  expect(IDEAS.filter((idea) => !isValid(idea))).toEqual([]);
});

test.each(
  TIMES_OF_DAY.flatMap((timeOfDay) => [
    [timeOfDay, false],
    [timeOfDay, true],
  ]),
)(
  "the shortest %s gap (distance: %s) has twenty ideas with every topic avoided",
  (timeOfDay, distance) => {
    const ideas = IDEAS.filter(
      (idea) =>
        idea.distance === distance &&
        idea.timesOfDay.includes(timeOfDay) &&
        idea.minutes <= 120 &&
        idea.tags.length === 0,
    );

    expect(ideas.length).toBeGreaterThanOrEqual(20);
  },
);
