import { uploadPicture } from "@twomorrow/dev/media/uploads";
import { DAY_MS } from "@twomorrow/rules";
import {
  checkScreen,
  expect,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import { expectServerImage } from "@twomorrow/test/mediaSteps";
import { startMemory } from "@twomorrow/test/memoryScreens";

const NOTE = "The morning we missed the ferry on purpose.";

test("acceptance 7: a capsule stays hidden until both have tapped", async ({
  server,
  couple,
  openPhone,
}) => {
  await couple.sam.post("/capsules", {
    type: "photo",
    body: NOTE,
    openOn: "2027-03-11",
    mediaKey: await uploadPicture(couple.sam, { scene: "sea" }),
  });
  await couple.alex.post("/capsules", {
    type: "text",
    body: "Later",
    openOn: "2028-02-14",
  });
  server.clock.advanceBy(DAY_MS);
  const [alex, sam] = await Promise.all([
    openPhone(couple.alex),
    openPhone(couple.sam),
  ]);
  await alex.openTab("Connect");
  await sam.openTab("Connect");

  await pressButton(alex.page, /^A photo from Sam/);
  await pressButton(alex.page, "Open", { exact: true });

  await expect(alex.page.getByText("Your tap is in")).toBeVisible();
  await expect(alex.page.getByText(NOTE)).toHaveCount(0);
  await expect(
    sam.page.getByText("Alex has tapped. Yours opens it."),
  ).toBeVisible();
  await checkScreen(alex.page, "capsule-waiting");
  await checkScreen(sam.page, "capsules-card");

  await pressButton(sam.page, "Open", { exact: true });

  await expect(alex.page.getByText("You opened it together")).toBeVisible();
  await checkScreen(alex.page, "capsule-opening");
  for (const phone of [alex, sam]) {
    await pressButton(phone.page, "See it");
    await expect(phone.page.getByText(NOTE)).toBeVisible();
    await expectServerImage(phone.page.getByLabel("The capsule’s photo"));
  }
  await checkScreen(alex.page, "capsule-opened");
});

test("a capsule’s opening is celebrated only after the editor is left", async ({
  server,
  couple,
  openPhone,
}) => {
  const { id } = await couple.sam.post("/capsules", {
    type: "text",
    body: NOTE,
    openOn: "2027-03-11",
  });
  server.clock.advanceBy(DAY_MS);
  await couple.alex.post(`/capsules/${id}/taps`);
  const alex = await openPhone(couple.alex);
  await startMemory(alex, "The lake");
  await alex.page.getByRole("textbox", { name: "Title" }).blur();
  const celebration = alex.page.getByText("You opened it together");

  await couple.sam.post(`/capsules/${id}/taps`);
  await alex.waitUntilStored('"state":"opened"');
  await expect(celebration).toBeHidden();

  await pressButton(alex.page, "Back", { exact: true });
  await expect(celebration).toBeVisible();
});

test("a recorded voice note is sealed, and plays on its day", async ({
  server,
  couple,
  openPhone,
}) => {
  const alex = await openPhone(couple.alex, { permissions: ["microphone"] });
  const { page } = alex;
  await alex.openTab("Connect");
  await pressButton(alex.page, "See all capsules");
  await pressButton(alex.page, "Seal a capsule");
  await page.getByRole("tab", { name: "Voice" }).click();
  await pressButton(alex.page, "Record a voice note");
  await expect(page.getByRole("timer")).toHaveText(/0:0[2-9]/);
  await checkScreen(page, "voice-recording");
  await pressButton(alex.page, "Stop recording");
  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await checkScreen(page, "capsule-editor");
  await pressButton(alex.page, "Seal capsule");
  await pressButton(alex.page, "Seal it");
  await expect(
    page.getByRole("button", { name: "Sealed until 11 March" }),
  ).toBeVisible();
  await checkScreen(page, "capsules");

  server.clock.advanceBy(DAY_MS);
  const [{ id }] = (await couple.sam.get("/capsules")).capsules;
  await couple.alex.post(`/capsules/${id}/taps`);
  await couple.sam.post(`/capsules/${id}/taps`);
  await pressButton(alex.page, "Listen to it");
  await pressButton(alex.page, "Play voice note");

  await expect(page.getByRole("slider")).not.toHaveAttribute(
    "aria-valuenow",
    "0",
  );
});

test("a form scrolls back to a date that is missing", async ({
  couple,
  openPhone,
}) => {
  const alex = await openPhone(couple.alex, {
    viewport: { width: 320, height: 440 },
  });
  const { page } = alex;
  await alex.openTab("Connect");
  await pressButton(page, "Seal a capsule");
  await page.getByLabel("Your letter").fill(NOTE);
  await page.getByText(`${NOTE.length} /`).scrollIntoViewIfNeeded();
  await expect(page.getByText("Opens on")).not.toBeInViewport();

  await pressButton(page, "Seal capsule");

  await expect(page.getByText("Opens on")).toBeInViewport();
  await expect(page.getByRole("alert")).toBeInViewport();
});
