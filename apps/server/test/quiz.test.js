import { buildQuizAnswers, takeQuiz } from "@twomorrow/dev/demo/games";
import { DAY_MS } from "@twomorrow/rules";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, describe, expect, test } from "vitest";

const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

function saveAnswers(user, answers) {
  return user.request("PUT", "/quiz/answers", { answers });
}

async function listResults(user) {
  return (await user.get("/quiz/results")).results;
}

async function takeQuizTogether(alexLevels, samLevels) {
  await takeQuiz(alex, alexLevels);
  await takeQuiz(sam, samLevels);
}

// A request halfway keeps both sessions from lapsing.
async function advanceDays(dayCount) {
  server.clock.advanceBy((dayCount / 2) * DAY_MS);
  await Promise.all([alex.get("/me"), sam.get("/me")]);
  server.clock.advanceBy((dayCount / 2) * DAY_MS);
}

describe("answering", () => {
  test("saved answers accumulate, and the later value wins", async () => {
    await saveAnswers(alex, { "planning-1": 2, "romance-1": 4 });
    await saveAnswers(alex, { "planning-1": 5 });

    expect((await alex.get("/quiz")).myAnswers).toEqual({
      "planning-1": 5,
      "romance-1": 4,
    });
  });

  test.each([
    undefined,
    null,
    "{}",
    { "planning-1": 0 },
    { "planning-1": 6 },
    { "planning-1": 2.5 },
    { "planning-1": "3" },
    { "planning-1": null },
    { unknown: 3 },
  ])("the answers %j are refused", async (answers) => {
    expect(await saveAnswers(alex, answers)).toMatchObject({ status: 400 });
  });

  test("an incomplete quiz cannot be submitted", async () => {
    await saveAnswers(alex, { "planning-1": 2 });

    expect(await alex.request("POST", "/quiz/submission")).toMatchObject({
      status: 409,
      body: { error: "quiz_incomplete" },
    });
  });

  test("submitted answers cannot be changed", async () => {
    await takeQuiz(alex);

    expect(await saveAnswers(alex, { "planning-1": 2 })).toMatchObject({
      status: 409,
      body: { error: "quiz_locked" },
    });
  });

  test("the partner learns only that the other has finished", async () => {
    const statusBefore = await sam.get("/quiz");

    await takeQuiz(alex, { planning: 5 });

    expect(await sam.get("/quiz")).toEqual({
      ...statusBefore,
      partnerSubmitted: true,
    });
  });

  test("there is no result until both have submitted", async () => {
    await takeQuiz(alex);
    await saveAnswers(sam, buildQuizAnswers());

    expect(await alex.get("/quiz")).toMatchObject({ state: "waiting" });
    expect(await listResults(alex)).toEqual([]);
  });

  test("both taking it at once make one result", async () => {
    await Promise.all([takeQuiz(alex), takeQuiz(sam)]);

    expect(await listResults(alex)).toHaveLength(1);
  });

  test("a submission retried after the result changes nothing", async () => {
    await takeQuizTogether();
    const expectedResults = await listResults(sam);

    await sam.post("/quiz/submission");

    expect(await listResults(sam)).toEqual(expectedResults);
  });

  test("the result holds the scores of both", async () => {
    await takeQuizTogether({ planning: 5 }, { planning: 2 });

    const [result] = await listResults(sam);

    expect(result.traits).toContainEqual(
      expect.objectContaining({
        id: "planning",
        scores: { mine: 25, partner: 100 },
        changes: null,
      }),
    );
  });
});

describe("retaking", () => {
  test("the 182 days count from the second submission", async () => {
    await takeQuiz(alex);
    await advanceDays(5);
    await takeQuiz(sam);

    expect(await alex.get("/quiz")).toMatchObject({
      state: "finished",
      retakeOn: "2027-09-13",
    });
  });

  test("it is refused on day 181", async () => {
    await takeQuizTogether();
    await advanceDays(181);

    expect(await saveAnswers(alex, { "planning-1": 2 })).toMatchObject({
      status: 409,
    });
  });

  test("it opens with no answers on day 182", async () => {
    const emptyStatus = await alex.get("/quiz");
    await takeQuizTogether();
    await advanceDays(182);

    expect(await alex.get("/quiz")).toEqual(emptyStatus);
  });

  test("the new result has each partner's change per trait", async () => {
    await takeQuizTogether({ planning: 5 }, { planning: 1 });
    await advanceDays(182);
    await takeQuizTogether({ planning: 4 }, { planning: 3 });

    const [result] = await listResults(alex);

    expect(result.previousTakenOn).toBe("2027-03-10");
    expect(result.traits).toContainEqual(
      expect.objectContaining({
        id: "planning",
        changes: { mine: -25, partner: 50 },
      }),
    );
  });

  test("a page's last result is compared with the next page's first", async () => {
    for (let index = 0; index < 5; index += 1) {
      await takeQuizTogether();
      await advanceDays(182);
    }

    const firstPage = await alex.get("/quiz/results");
    const lastPage = await alex.get(
      `/quiz/results?cursor=${firstPage.nextCursor}`,
    );

    expect(firstPage.results.at(-1).previousTakenOn).toBe("2027-03-10");
    expect(lastPage).toMatchObject({
      results: [{ takenOn: "2027-03-10" }],
      nextCursor: null,
    });
  });
});
