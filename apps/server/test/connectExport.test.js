import { playRound, takeQuiz } from "@twomorrow/dev/demo/games";
import { createCouple } from "@twomorrow/test/server";
import { setUpSuiteServer } from "@twomorrow/test/suiteServer";
import { beforeEach, describe, expect, test } from "vitest";
import { collectRecords } from "#api/export/collectRecords";
import { loadViewerByToken } from "#utils/viewer";

const server = setUpSuiteServer();
let alex, sam;

beforeEach(async () => {
  ({ alex, sam } = await createCouple(server));
});

async function exportAsAlex({ ownOnly = false } = {}) {
  const viewer = await loadViewerByToken(server.services, alex.token);
  const partner = ownOnly ? null : viewer.partner;
  return collectRecords(server.db, { ...viewer, partner }, { ownOnly });
}

describe("a couple's export", () => {
  test("holds finished rounds and not the partner's waiting tap", async () => {
    await playRound([alex, true], [sam, false]);
    const openRound = await sam.get("/rounds/current");
    await sam.put(`/rounds/${openRound.id}/response`, { response: true });

    expect((await exportAsAlex()).rounds).toMatchObject([
      { myResponse: true, partnerResponse: false },
    ]);
  });

  test("holds nothing of a quiz that only the partner took", async () => {
    await takeQuiz(sam);

    expect(await exportAsAlex()).toMatchObject({
      quizAnswers: [],
      quizResults: [],
    });
  });

  test("holds a finished quiz's result", async () => {
    await takeQuiz(sam);
    await takeQuiz(alex);

    expect((await exportAsAlex()).quizResults).toMatchObject([
      { takenOn: "2027-03-10", closeness: 1 },
    ]);
  });

  test("holds earned stickers", async () => {
    await sam.post("/trips", {
      title: "North",
      start: "2027-05-03",
      end: "2027-05-09",
    });

    expect((await exportAsAlex()).stickers).toEqual([
      { code: "first_trip", earnedOn: "2027-03-10" },
    ]);
  });

  test("holds the to-dos that are not deleted", async () => {
    await sam.post("/todos", { text: "Milk" });
    const { id } = await alex.post("/todos", { text: "Eggs" });
    await alex.delete(`/todos/${id}`);

    expect((await exportAsAlex()).todos).toMatchObject([{ text: "Milk" }]);
  });
});

describe("an export of one's own content", () => {
  test("leaves out the partner's taps", async () => {
    const { prompt } = await playRound([alex, true], [sam, false]);

    expect((await exportAsAlex({ ownOnly: true })).rounds).toEqual([
      { prompt, finishedAt: expect.any(Date), myResponse: true },
    ]);
  });

  test("holds one's quiz answers and no result", async () => {
    await takeQuiz(sam);
    await takeQuiz(alex);

    const { quizAnswers, quizResults } = await exportAsAlex({ ownOnly: true });

    expect(quizAnswers[0].answers).toHaveLength(30);
    expect(quizResults).toBeUndefined();
  });

  test("holds the to-dos whose current text one wrote", async () => {
    const ownTodo = await alex.post("/todos", { text: "Milk" });
    const partnerTodo = await sam.post("/todos", { text: "Eggs" });
    await sam.patch(`/todos/${ownTodo.id}`, { text: "By Sam" });
    await alex.patch(`/todos/${partnerTodo.id}`, { text: "By Alex" });

    expect((await exportAsAlex({ ownOnly: true })).todos).toMatchObject([
      { text: "By Alex" },
    ]);
  });
});
