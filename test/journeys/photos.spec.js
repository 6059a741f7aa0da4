import { uploadPicture } from "@twomorrow/dev/media/uploads";
import { listDates } from "@twomorrow/rules";
import {
  checkScreen,
  expect,
  getButton,
  pressButton,
  test,
} from "@twomorrow/test/journey";
import { choosePicture, expectServerImage } from "@twomorrow/test/mediaSteps";

async function postPhoto(user, date) {
  const picture = { seed: `${user.name} ${date}`, width: 480, height: 360 };
  await user.put(`/photos/${date}`, {
    mediaKey: await uploadPicture(user, picture),
  });
}

test("acceptance 6: the partner's photo is blurred until you post", async ({
  alex,
  sam,
}) => {
  await pressButton(sam.page, "Add yours");
  await checkScreen(sam.page, "photo-source");
  await choosePicture(sam.page, { seed: 4, width: 3000, height: 2000 });

  const blurredPhoto = getButton(alex.page, "Post to see Sam’s");
  await expect(blurredPhoto.locator("img")).toHaveAttribute("src", /^data:/);
  await checkScreen(alex.page, "photo-blurred");

  await blurredPhoto.click();
  await choosePicture(alex.page, { seed: 2 });

  await expectServerImage(getButton(alex.page, "Sam’s photo"));
  await expectServerImage(getButton(sam.page, "Alex’s photo"));
  await checkScreen(alex.page, "photo-pair");
});

test("filling in a missed day from the calendar reveals the partner's photo", async ({
  server,
  couple,
  openPhone,
}) => {
  server.clock.setTime("2027-03-18T11:00:00Z");
  for (const date of listDates("2027-03-10", "2027-03-17")) {
    await postPhoto(couple.sam, date);
    if (date !== "2027-03-12") await postPhoto(couple.alex, date);
  }
  const { page } = await openPhone(couple.alex);

  await pressButton(page, "Photo calendar");
  await expect(page.getByText("1 photo to reveal")).toBeVisible();
  await checkScreen(page, "photo-calendar");
  await pressButton(page, "12 March 2027, a photo to reveal");
  await checkScreen(page, "photo-day");
  await pressButton(page, "Post to see Sam’s");
  await choosePicture(page, { seed: 7 });

  await pressButton(page, "Sam’s photo");
  await expect(page.getByText("Sam · 12 March 2027")).toBeVisible();
  await checkScreen(page, "media-viewer");
  await page.mouse.move(40, 420);
  await page.mouse.down();
  await page.mouse.move(360, 420, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByText("You · 12 March 2027")).toBeVisible();

  const download = page.waitForEvent("download");
  await pressButton(page, "Save to gallery");
  expect((await download).suggestedFilename()).toBe("twomorrow.jpeg");
});

test("a photo taken offline survives a restart, and a refusal can be retried", async ({
  alex,
}) => {
  const { page, context } = alex;
  await alex.waitUntilStored("secretText");
  await alex.goOffline();
  await pressButton(page, "Add yours");
  await choosePicture(page, { seed: 1 });
  await expect(getButton(page, "1 upload waiting for network")).toBeVisible();
  await alex.restart();
  await expect(getButton(page, "Your photo, Waiting")).toBeVisible();
  await checkScreen(page, "photo-waiting");

  // The first upload arrives damaged, so the real server refuses it.
  await context.route(
    "**/media",
    (route) => route.continue({ postData: "damaged" }),
    { times: 1 },
  );
  await alex.goOnline();
  await pressButton(page, "1 thing couldn’t be sent");
  await checkScreen(page, "pending-writes");
  await pressButton(page, "Retry");

  await expect(page.getByText("Everything is sent")).toBeVisible();
  expect((await alex.api.get("/today")).photos.mine.width).toBe(1200);
});
