import { HOUR_MS } from "@twomorrow/rules";
import {
  checkScreen,
  expect,
  getButton,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import { answerToday, createCouple } from "@twomorrow/test/server";

test("acceptance 12: one partner's subscription unlocks a premium question for the other", async ({
  alex,
  sam,
}) => {
  await pressButton(sam.page, "Go deeper");
  await expect(sam.page.getByText("You’re on the free plan")).toBeVisible();
  await checkScreen(sam.page, "subscription-free");

  await pressButton(alex.page, "Settings");
  await pressButton(alex.page, "Subscription");
  await pressButton(alex.page, "Subscribe for both of you");
  await expect(
    sam.page.getByText("Alex’s subscription covers you both until"),
  ).toBeVisible();
  await checkScreen(sam.page, "subscription-covered");

  await pressButton(sam.page, "Back");
  await pressButton(sam.page, "Go deeper");
  await expect(sam.page.getByText("A deeper question")).toBeVisible();
});

test("a nudge arrives live, once a minute, and is never queued", async ({
  alex,
  sam,
}) => {
  await pressButton(alex.page, "thinking of you");
  await expect(sam.page.getByText("Alex is thinking of you")).toBeVisible();
  await checkScreen(sam.page, "nudge");

  await pressButton(alex.page, "thinking of you");
  await expect(alex.page.getByText("another in a minute")).toBeVisible();

  await sam.goOffline();
  await pressButton(sam.page, "Dismiss");
  await pressButton(sam.page, "thinking of you");
  await expect(sam.page.getByText("This needs network")).toBeVisible();
  await sam.goOnline();
  await expect.poll(() => sam.api.get("/nudges")).toEqual({ nudge: null });
  expect(await alex.api.get("/nudges")).toEqual({ nudge: null });
});

test("a nudge waits for the partner's next opening", async ({
  server,
  openPhone,
}) => {
  const name = "Maximiliana Wolfeschlegelsteinhausenberg";
  const { alex, sam } = await createCouple(server, { alex: { name } });
  await alex.post("/nudges");
  server.clock.advanceBy(HOUR_MS);

  const phone = await openPhone(sam);
  const title = phone.page.getByText(`${name} was thinking of you`);
  await expect(title).toBeVisible();
  await checkScreen(phone.page, "nudge-long-name");

  await pressButton(phone.page, "Send one back");
  await expect(title).toBeHidden();
  expect((await alex.get("/nudges")).nudge).not.toBeNull();
});

test("the reminder, widget and app lock are set up", async ({
  couple,
  openPhone,
}) => {
  await answerToday(couple.alex);
  const phone = await openPhone(couple.alex);
  const { page } = phone;
  await getButton(page, "Remind me").scrollIntoViewIfNeeded();
  await checkScreen(page, "reminder-primer");
  await pressButton(phone.page, "Remind me");
  await expect
    .poll(() => couple.alex.get("/me"))
    .toMatchObject({ reminderTime: "20:00", pushToken: expect.any(String) });

  await pressButton(phone.page, "Settings");
  await pressButton(phone.page, "Home-screen widget");
  await checkScreen(page, "widget-guide");
  await pressButton(phone.page, "Back");

  page.once("dialog", (dialog) => dialog.accept());
  await page.getByRole("switch", { name: "App lock" }).click();
  await checkScreen(page, "device-settings");
  await phone.restart();
  await expect(page.getByText("Twomorrow is locked")).toBeVisible();
  await checkScreen(page, "app-lock");

  page.once("dialog", (dialog) => dialog.accept());
  await pressButton(phone.page, "Unlock");
  await expect(
    page.getByText("Today’s question", { exact: true }),
  ).toBeVisible();
});
