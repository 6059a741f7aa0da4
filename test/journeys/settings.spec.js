import {
  checkScreen,
  expect,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import {
  createEmail,
  enterMailedCode,
  requestCode,
} from "@twomorrow/test/onboarding";

test.beforeEach(({ alex }) => pressButton(alex.page, "Settings"));

test("a new name and avatar reach the partner", async ({
  alex: { page },
  couple,
}) => {
  await checkScreen(page, "settings");
  await pressButton(page, "Your name and avatar");
  await pressButton(page, "Change avatar");
  await page.getByRole("radio", { name: "Glasses: round" }).click();
  await checkScreen(page, "avatar-editor");
  await pressButton(page, "Save avatar");
  await page
    .getByRole("textbox", { name: "Your name" })
    .fill("Alexandria Wolfeschlegelsteinhausen");
  await checkScreen(page, "profile");
  await pressButton(page, "Save");

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
  const profile = await couple.sam.get("/me");
  expect(profile.couple.partner).toMatchObject({
    name: "Alexandria Wolfeschlegelsteinhausen",
    avatar: { glasses: "round" },
  });
});

test("the e-mail address changes with a code mailed to the new one", async ({
  alex: { page },
  server,
}) => {
  const email = createEmail();

  await pressButton(page, "E-mail address");
  await requestCode(page, email);
  await enterMailedCode(page, server, email);

  await expect(page.getByRole("button", { name: email })).toBeVisible();
  await checkScreen(page, "settings-account");
});

test("signing out everywhere else ends the other phone’s session at once", async ({
  alex: { page },
  couple,
  openPhone,
}) => {
  const otherPhone = await openPhone(couple.alex);
  await pressButton(page, "Signed-in devices");
  await expect(page.getByText("This device")).toBeVisible();
  await checkScreen(page, "devices");

  await pressButton(page, "Sign out everywhere else");
  await pressButton(page.getByRole("dialog"), "Sign out");

  await expect(otherPhone.page.getByText("Continue with e-mail")).toBeVisible();
  await expect(page.getByText("not signed in anywhere else")).toBeVisible();
});

test("a picked topic is avoided", async ({ alex: { page, api } }) => {
  await pressButton(page, "Topics to avoid");

  await page.getByRole("checkbox", { name: "Money" }).click();

  await expect
    .poll(() => api.get("/preferences"))
    .toMatchObject({ avoidedTopics: ["money"] });
  await checkScreen(page, "avoided-topics");
});

test("the privacy screen says what the operator could read", async ({
  alex: { page },
}) => {
  await pressButton(page, "Privacy");

  await expect(
    page.getByText("its database and that key could read them"),
  ).toBeVisible();
  await checkScreen(page, "privacy");
});
