import { DAY_MS } from "@twomorrow/rules";
import {
  checkScreen,
  expect,
  getButton,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import { answerToday, createCouple } from "@twomorrow/test/server";

const ALEX_ANSWER =
  "Coffee on the back step, before either of us finds a phone.";
const SAM_ANSWER = "You reading me the worst reviews of wherever we’re eating.";

async function sendAnswer(page, text) {
  await page
    .getByRole("textbox", { name: "Your answer", exact: true })
    .fill(text);
  await pressButton(page, "Send answer");
}

test("acceptance 3: after one answer the card is waiting", async ({
  alex,
  sam,
}) => {
  await sam.page.getByLabel("Your answer").fill(SAM_ANSWER);
  await checkScreen(sam.page, "today-open");

  await sendAnswer(alex.page, ALEX_ANSWER);

  const card = alex.page.getByRole("group", { name: "Daily question" });
  await expect(card).toContainText("Waiting for Sam");
  await expect(alex.page.getByText(SAM_ANSWER)).toHaveCount(0);
  await expect(sam.page.getByText("Alex has answered.")).toBeVisible();
  await expect(sam.page.getByText(ALEX_ANSWER)).toHaveCount(0);
  await checkScreen(alex.page, "today-waiting");
});

test("acceptance 4: the second answer unlocks both and adds to the streak", async ({
  couple,
  openPhone,
  sam,
}) => {
  // Motion is on, so that a console error from the reveal's animations fails the journey.
  const alex = await openPhone(couple.alex, { reducedMotion: "no-preference" });
  await sendAnswer(alex.page, ALEX_ANSWER);
  await expect(alex.page.getByText("0 days", { exact: true })).toBeVisible();

  await sendAnswer(sam.page, SAM_ANSWER);

  for (const { page } of [alex, sam]) {
    await expect(page.getByText("1 day", { exact: true })).toBeVisible();
    await expect(page.getByText(ALEX_ANSWER)).toBeVisible();
    await expect(page.getByText(SAM_ANSWER)).toBeVisible();
  }
  await pressButton(sam.page, "80 harmony");
  await expect(sam.page.getByText("60 of 60")).toBeVisible();
  await checkScreen(sam.page, "harmony");
});

test("acceptance 5: a question flagged “not for us” stays away for 30 days", async ({
  server,
  alex,
}) => {
  const { page, api } = alex;
  const { question } = await api.get("/today");

  await pressButton(page, "Flag this question");
  await checkScreen(page, "flag-sheet");
  await pressButton(page, "Not for us");
  await expect(page.getByText(question.text)).toHaveCount(0);

  for (let dayCount = 0; dayCount < 30; dayCount += 1) {
    server.clock.advanceBy(DAY_MS);
    expect((await api.get("/today")).question.id).not.toBe(question.id);
  }
  await pressButton(page, "Settings");
  await pressButton(page, "My flags");
  await expect(page.getByText(question.text)).toBeVisible();
  await checkScreen(page, "flags");
});

test("a reaction and a reply reach the partner live", async ({ alex, sam }) => {
  await answerToday(alex.api, sam.api);

  await pressButton(sam.page, "React");
  await checkScreen(sam.page, "reaction-sheet");
  await sam.page.getByRole("radio", { name: "Love" }).click();
  await pressButton(alex.page, "Reply");
  await alex.page.getByLabel("Your reply").fill("Same time tomorrow?");
  await pressButton(alex.page, "Send reply");

  await expect(alex.page.getByText("Love this")).toBeVisible();
  await expect(sam.page.getByText("Same time tomorrow?")).toBeVisible();
  await checkScreen(sam.page, "today-unlocked");
});

test("yesterday's question can be answered from Today until its deadline", async ({
  server,
  openPhone,
}) => {
  const timezoneId = "America/New_York";
  const { alex, sam } = await createCouple(server, {
    alex: { tz: timezoneId },
  });
  await answerToday(sam);
  server.clock.setTime("2027-03-11T06:40:00Z");
  const { page } = await openPhone(alex, { timezoneId });
  await expect(page.getByText("07:40 there")).toBeVisible();
  await checkScreen(page, "today-yesterday");

  await page.getByText("Counts for your streak until 07:00").click();
  await sendAnswer(page, ALEX_ANSWER);

  await expect(page.getByText("Sam on 2027-03-10")).toBeVisible();
  await checkScreen(page, "day");
  await pressButton(page, "Back");
  await expect(page.getByText("1 day", { exact: true })).toBeVisible();
});

test("search finds a past answer", async ({ server, couple, openPhone }) => {
  for (let dayCount = 0; dayCount < 3; dayCount += 1) {
    await answerToday(couple.alex, couple.sam);
    server.clock.advanceBy(DAY_MS);
  }
  await answerToday(couple.sam);
  server.clock.advanceBy(DAY_MS);
  const { page } = await openPhone(couple.alex);
  await pressButton(page, "Past questions");
  await expect(page.getByText("Answer to see Sam’s")).toBeVisible();
  await checkScreen(page, "past-questions");

  await page.getByLabel("Search your answers").fill("03-11");

  await expect(page.getByText(/^Sam on/)).toHaveText(["Sam on 2027-03-11"]);
});

test("the mood check-in appears only after the opt-in", async ({ alex }) => {
  const { page, api } = alex;
  await expect(page.getByLabel("Your answer")).toBeVisible();
  await expect(page.getByText("How are you today?")).toHaveCount(0);

  await pressButton(page, "Settings");
  await page.getByRole("switch", { name: "Mood check-in" }).click();
  await checkScreen(page, "mood-consent");
  await pressButton(page, "Turn on check-ins");
  await pressButton(page, "Back");
  await page.getByRole("radio", { name: "Low" }).click();

  await expect
    .poll(() => api.get("/preferences"))
    .toMatchObject({ mood: { value: 2 } });
  await checkScreen(page, "today-mood");
});

test("a question of one's own waits for a coming day", async ({ alex }) => {
  const { page, api } = alex;
  const text = "What were you thinking on the ferry?";

  await pressButton(page, "Ask your own");
  await page.getByLabel("Your question").fill(text);
  await pressButton(page, "Save for a coming day");

  await expect(page.getByLabel("Your question")).toBeEmpty();
  await expect(getButton(page, text)).toBeVisible();
  await expect
    .poll(() => api.get("/questions"))
    .toMatchObject({ questions: [{ text }] });
  await checkScreen(page, "own-questions");
});

test("pressing the selected tab scrolls back to the top", async ({ alex }) => {
  const status = alex.page.getByRole("heading", { name: "Just beginning" });
  await getButton(alex.page, "Ask your own").scrollIntoViewIfNeeded();
  await expect(status).not.toBeInViewport();

  await alex.openTab("Today");

  await expect(status).toBeInViewport();
});
