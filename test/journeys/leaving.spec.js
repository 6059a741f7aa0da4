import { readFile } from "node:fs/promises";
import {
  checkScreen,
  expect,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import { strFromU8, unzipSync } from "fflate";
import { signInByMail } from "@twomorrow/test/onboarding";
import { answerToday } from "@twomorrow/test/server";

async function downloadDiary(page, buttonName) {
  const download = page.waitForEvent("download");
  await pressButton(page, buttonName);
  const archive = await readFile(await (await download).path());
  return strFromU8(unzipSync(archive)["diary.html"]);
}

function readStoredText(page) {
  return page.evaluate(() => Object.values(localStorage).join());
}

test("the export downloads both partners’ answers", async ({
  couple,
  openPhone,
}) => {
  await answerToday(couple.alex, couple.sam);
  const { page } = await openPhone(couple.alex);
  await pressButton(page, "Settings");
  await pressButton(page, "Export");

  const diary = await downloadDiary(page, "Export everything");

  expect(diary).toContain("Alex on 2027-03-10");
  expect(diary).toContain("Sam on 2027-03-10");
  await checkScreen(page, "export");
});

test("unpairing returns both to Pairing and clears the partner’s phone", async ({
  alex,
  sam,
}) => {
  await answerToday(alex.api, sam.api);
  await sam.waitUntilStored("Alex on");
  await pressButton(alex.page, "Settings");
  await pressButton(alex.page, "Unpair");
  await expect(alex.page.getByText("Take a copy first")).toBeVisible();
  await checkScreen(alex.page, "unpair");

  await pressButton(alex.page, "Unpair us");
  await pressButton(alex.page, "Unpair now");

  await expect(
    alex.page.getByText("You and Sam are no longer paired"),
  ).toBeVisible();
  await expect(
    sam.page.getByText("You and Alex are no longer paired"),
  ).toBeVisible();
  await expect.poll(() => readStoredText(sam.page)).not.toContain("Alex on");
  await checkScreen(sam.page, "pairing-former-couple");
});

test("after unpairing, the export holds only one’s own answers", async ({
  couple,
  openPhone,
}) => {
  await answerToday(couple.alex, couple.sam);
  await couple.alex.delete("/couple");
  const { page } = await openPhone(couple.sam);

  const diary = await downloadDiary(page, "Export what I added");

  expect(diary).toContain("Sam on 2027-03-10");
  expect(diary).not.toContain("Alex on 2027-03-10");
});

test("a deleted account starts again from nothing, and its partner is unpaired", async ({
  alex,
  sam,
  server,
}) => {
  await pressButton(alex.page, "Settings");
  await pressButton(alex.page, "Delete account");
  await checkScreen(alex.page, "delete-account");

  await pressButton(alex.page, "Delete my account");
  await pressButton(alex.page, "Delete for good");

  await expect(sam.page.getByText("You’re no longer paired")).toBeVisible();
  await signInByMail(alex.page, server, alex.api.email);
  await expect(alex.page.getByText("When were you born?")).toBeVisible();
});
