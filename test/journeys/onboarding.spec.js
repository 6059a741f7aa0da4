import {
  checkScreen,
  expect,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import {
  createEmail,
  enterMailedCode,
  pickDate,
  requestCode,
  signInByMail,
  submitBirthDate,
} from "@twomorrow/test/onboarding";

test("acceptance 1: a 17-year-old is stopped with an adults-only message", async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone();
  await signInByMail(page, server);

  await submitBirthDate(page, "10 March 2010");

  await expect(page.getByText("Twomorrow is for adults only")).toBeVisible();
  await checkScreen(page, "adults-only");
  await page.reload();
  await expect(page.getByText("When were you born?")).toBeVisible();
});

test("a newcomer signs in by mailed code and builds a profile", async ({
  server,
  openPhone,
}) => {
  const email = createEmail();
  const { page } = await openPhone();
  await checkScreen(page, "welcome");

  await pressButton(page, "Continue with e-mail");
  await checkScreen(page, "sign-in");
  await requestCode(page, ` ${email.toUpperCase()} `);
  await page.getByLabel("Six-digit code").fill("4271");
  await pressButton(page, "Continue");
  await expect(page.getByRole("alert")).toContainText("all six digits");
  await checkScreen(page, "sign-in-code");
  await enterMailedCode(page, server, email);

  await pressButton(page, "Date of birth");
  await checkScreen(page, "year-picker");
  await pickDate(page, "29 February 1996");
  await checkScreen(page, "birth-date");
  await pressButton(page, "Date of birth");
  await checkScreen(page, "date-picker");
  await pressButton(page, "Close");
  await pressButton(page, "Continue");

  await page.getByLabel("Your name").fill("Noor");
  await checkScreen(page, "name");
  await pressButton(page, "Continue");
  await page.getByRole("tab", { name: "Hair" }).click();
  await page.getByRole("radio", { name: "hijab" }).click();
  await checkScreen(page, "avatar-builder");
  await pressButton(page, "That’s me");

  await expect(
    page.getByRole("heading", { name: "Your code is" }),
  ).toBeVisible();
  await checkScreen(page, "pairing");
});
