import { buildQuizAnswers, takeQuiz } from "@twomorrow/dev/demo/games";
import { DAY_MS } from "@twomorrow/rules";
import {
  checkScreen,
  expect,
  getButton,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import { answerToday } from "@twomorrow/test/server";

const ALEX_LEVELS = { adventure: 5, openness: 4, planning: 5, romance: 2 };
const SAM_LEVELS = { adventure: 5, openness: 5, planning: 2, directness: 2 };

async function openFromConnect(phone, rowName) {
  await phone.openTab("Connect");
  await pressButton(phone.page, rowName);
}

test("a round is revealed on both phones once both have tapped", async ({
  alex,
  sam,
}) => {
  await alex.openTab("Connect");
  await sam.openTab("Connect");

  await sam.page.getByRole("radio", { name: "I have", exact: true }).click();
  await expect(
    alex.page.getByText("Sam has tapped. Yours reveals both."),
  ).toBeVisible();
  await checkScreen(alex.page, "connect");

  await alex.page.getByRole("radio", { name: "I haven’t" }).click();
  await expect(
    alex.page.getByLabel("Sam: I have", { exact: true }),
  ).toBeVisible();
  await expect(sam.page.getByLabel("Alex: I haven’t")).toBeVisible();
  await checkScreen(alex.page, "round-reveal");

  await pressButton(alex.page, "Next round");
  await expect(
    alex.page.getByText("Revealed once you’ve both tapped."),
  ).toBeVisible();
  await pressButton(alex.page, "Past rounds");
  await expect(
    alex.page.getByRole("group", { name: "You: I haven’t" }),
  ).toBeVisible();
  await checkScreen(alex.page, "round-history");
});

test("the quiz resumes where it stopped and opens once both have finished", async ({
  couple,
  openPhone,
}) => {
  const answers = Object.fromEntries(
    Object.entries(buildQuizAnswers(ALEX_LEVELS)).slice(0, -1),
  );
  await couple.alex.put("/quiz/answers", { answers });
  const alex = await openPhone(couple.alex);
  await openFromConnect(alex, "Your quiz");
  await checkScreen(alex.page, "quiz-intro");

  await pressButton(alex.page, "Continue the quiz");
  await expect(
    alex.page.getByRole("heading", { name: "30 of 30" }),
  ).toBeVisible();
  await checkScreen(alex.page, "quiz-statement");
  await alex.page.getByRole("radio", { name: "Very much me" }).click();
  await pressButton(alex.page, "Finish");
  await expect(alex.page.getByText("once Sam has finished")).toBeVisible();

  await takeQuiz(couple.sam, SAM_LEVELS);

  await expect(
    alex.page.getByRole("heading", { name: "Open-hearted explorers" }),
  ).toBeVisible();
  await checkScreen(alex.page, "quiz-result");
});

test("acceptance 11: a quiz taken 30 days ago shows its retake date", async ({
  server,
  couple,
  openPhone,
}) => {
  await takeQuiz(couple.alex, ALEX_LEVELS);
  await takeQuiz(couple.sam, SAM_LEVELS);
  server.clock.advanceBy(30 * DAY_MS);
  const alex = await openPhone(couple.alex);

  await openFromConnect(alex, "Your quiz");

  await expect(
    alex.page.getByText("Retake from 8 September 2027"),
  ).toBeVisible();
  await expect(alex.page.getByRole("button", { name: "the quiz" })).toHaveCount(
    0,
  );
});

test("the quiz history shows the change per trait after a retake", async ({
  server,
  couple,
  openPhone,
}) => {
  await takeQuiz(couple.alex, ALEX_LEVELS);
  await takeQuiz(couple.sam, SAM_LEVELS);
  for (const dayCount of [100, 82]) {
    server.clock.advanceBy(dayCount * DAY_MS);
    await answerToday(couple.alex, couple.sam);
  }
  await takeQuiz(couple.alex, { ...ALEX_LEVELS, planning: 4 });
  await takeQuiz(couple.sam, { ...SAM_LEVELS, planning: 3 });
  const alex = await openPhone(couple.alex);

  await openFromConnect(alex, "Your quiz");
  await pressButton(alex.page, "Quiz history");

  await expect(
    alex.page.getByRole("group", {
      name: "Planning: You 75 (−25), Sam 50 (+25)",
    }),
  ).toBeVisible();
  await checkScreen(alex.page, "quiz-history");
});

async function answerSixDays(server, { alex, sam }) {
  for (let index = 0; index < 6; index += 1) {
    await answerToday(alex, sam);
    server.clock.advanceBy(DAY_MS);
  }
}

test("a seventh day shows both answers, then its sticker goes into the album", async ({
  server,
  couple,
  openPhone,
}) => {
  await answerSixDays(server, couple);
  const alex = await openPhone(couple.alex);

  await answerToday(couple.alex, couple.sam);
  const stickerCard = getButton(alex.page, "A new sticker");
  await expect(stickerCard).toBeVisible();
  await expect(getButton(alex.page, "React")).toBeVisible();
  await checkScreen(alex.page, "today-new-sticker");
  await stickerCard.click();
  await expect(
    alex.page.getByRole("heading", { name: "First spark" }),
  ).toBeVisible();
  await checkScreen(alex.page, "sticker-celebration");
  await pressButton(alex.page, "Lovely");
  await expect(stickerCard).toBeHidden();

  await openFromConnect(alex, "Extras");
  await expect(alex.page.getByLabel("First spark, 16 March")).toBeVisible();
  await expect(alex.page.getByText("23 more days in a row")).toBeVisible();
  await expect
    .poll(async () => (await alex.api.get("/stickers")).stickers[0].seen)
    .toBe(true);
  await checkScreen(alex.page, "extras");
});

test("a dismissed sticker stays dismissed after an immediate restart", async ({
  server,
  couple,
  openPhone,
}) => {
  await answerSixDays(server, couple);
  await answerToday(couple.alex, couple.sam);
  const alex = await openPhone(couple.alex);
  await alex.waitUntilStored('"state":"unlocked"');
  await alex.waitUntilStored('"seen":false');
  await pressButton(alex.page, "A new sticker");
  const refetch = alex.page.waitForResponse(/\/stickers$/);
  await pressButton(alex.page, "Lovely");
  await refetch;

  // Offline, no refetch can correct what the phone has stored.
  await alex.goOffline();
  await alex.restart();

  await expect(getButton(alex.page, "React")).toBeVisible();
  await expect(getButton(alex.page, "A new sticker")).toBeHidden();
});
