import { randomUUID } from "node:crypto";
import { pressButton } from "./buttons.js";

export function createEmail() {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

export async function requestCode(page, email) {
  await page.getByRole("textbox", { name: "E-mail address" }).fill(email);
  await pressButton(page, "Send my code");
  await page.getByLabel("Six-digit code").waitFor();
}

export function enterMailedCode(page, { mailbox }, email) {
  return page.getByLabel("Six-digit code").fill(mailbox.getLatestCode(email));
}

export async function signInByMail(page, server, email = createEmail()) {
  await pressButton(page, "Continue with e-mail");
  await requestCode(page, email);
  await enterMailedCode(page, server, email);
}

/** Picks `dateText`, such as "15 June 2009", in a date picker that shows its years. */
export async function pickDate(page, dateText) {
  const [, month, year] = dateText.split(" ");
  for (const name of [year, `${month} ${year}`, dateText]) {
    await page.getByRole("button", { name, exact: true }).click();
  }
}

export async function submitBirthDate(page, dateText) {
  await pressButton(page, "Date of birth");
  await pickDate(page, dateText);
  await pressButton(page, "Continue");
}

/** Takes a signed-out phone to the Pairing screen. */
export async function completeOnboarding(page, server, name) {
  await signInByMail(page, server);
  await submitBirthDate(page, "20 August 1994");
  await page.getByLabel("Your name").fill(name);
  await pressButton(page, "Continue");
  await pressButton(page, "That’s me");
}
