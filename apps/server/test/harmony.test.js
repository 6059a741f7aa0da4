import { playRound, takeQuiz } from "@twomorrow/dev/demo/games";
import { DAY_MS } from "@twomorrow/rules";
import { answerToday, createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, expect, test } from "vitest";

const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

async function getHarmony() {
  return (await alex.get("/today")).harmony;
}

test("there is no figure before the first unlock", async () => {
  await answerToday(alex);
  await playRound([alex, true], [sam, true]);

  expect(await getHarmony()).toBeNull();
  expect(await alex.get("/harmony")).toEqual({ harmony: null });
});

test("the first unlock gives a full answer rate and a neutral match rate", async () => {
  await answerToday(alex, sam);

  expect(await getHarmony()).toBe(80);
});

test("an unfinished today does not lower it", async () => {
  await answerToday(alex, sam);
  server.clock.advanceBy(DAY_MS);

  expect(await getHarmony()).toBe(80);
});

test("a missed day lowers it", async () => {
  await answerToday(alex, sam);
  server.clock.advanceBy(2 * DAY_MS);

  expect(await getHarmony()).toBe(50);
});

test("a day that is unlocked late counts", async () => {
  const day = await answerToday(alex);
  server.clock.advanceBy(3 * DAY_MS);

  await sam.put(`/days/${day.id}/answer`, { text: "Late" });

  expect(await getHarmony()).toBe(40);
});

test.each([
  [30, 1],
  [31, 0],
])(
  "%i days after the only unlock, %i of 30 days count",
  async (dayCount, answeredDayCount) => {
    await answerToday(alex, sam);
    server.clock.advanceBy(dayCount * DAY_MS);

    expect(await alex.get("/harmony")).toMatchObject({
      answeredDayCount,
      dayCount: 30,
    });
  },
);

test("unlocking today moves the 30-day window forward", async () => {
  await answerToday(alex, sam);
  server.clock.advanceBy(30 * DAY_MS);

  await answerToday(alex, sam);

  expect(await alex.get("/harmony")).toMatchObject({
    answeredDayCount: 1,
    dayCount: 30,
  });
});

test("a finished round moves it at once", async () => {
  await answerToday(alex, sam);

  await playRound([alex, false], [sam, false]);

  expect(await getHarmony()).toBe(100);
});

test("an unfinished round does not move it", async () => {
  const round = await alex.get("/rounds/current");
  await alex.put(`/rounds/${round.id}/response`, { response: true });
  await answerToday(alex, sam);

  expect(await getHarmony()).toBe(80);
});

test("a finished quiz moves it at once", async () => {
  await answerToday(alex, sam);

  await takeQuiz(alex);
  await takeQuiz(sam);

  expect(await getHarmony()).toBe(100);
});

test("an unfinished quiz does not move it", async () => {
  await takeQuiz(alex);
  await answerToday(alex, sam);

  expect(await getHarmony()).toBe(80);
});

test("only the last quiz counts", async () => {
  await takeQuiz(alex, { planning: 5 });
  await takeQuiz(sam, { planning: 1 });
  for (const dayCount of [100, 82]) {
    server.clock.advanceBy(dayCount * DAY_MS);
    await answerToday(alex, sam);
  }

  await takeQuiz(alex);
  await takeQuiz(sam);

  expect(await alex.get("/harmony")).toMatchObject({ quizCloseness: 1 });
});

test("the breakdown lists every input of the figure", async () => {
  await answerToday(alex, sam);
  await playRound([alex, true], [sam, true]);
  await takeQuiz(alex, { planning: 5, romance: 5, openness: 5 });
  await takeQuiz(sam, { planning: 1, romance: 1, openness: 1 });
  server.clock.advanceBy(2 * DAY_MS);

  expect(await sam.get("/harmony")).toEqual({
    harmony: 60,
    answerPoints: 30,
    matchPoints: 30,
    answeredDayCount: 1,
    dayCount: 2,
    matchedRoundCount: 1,
    finishedRoundCount: 1,
    quizCloseness: 0.5,
  });
});
