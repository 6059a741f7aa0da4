import { createVideo } from "@twomorrow/dev/media/video";
import { expect, pressButton, test } from "@twomorrow/test/journey";
import { expectServerImage } from "@twomorrow/test/mediaSteps";

test("a picked video gets a poster and plays from the server", async ({
  alex,
}) => {
  const { page } = alex;
  const buffer = await createVideo({ durationSeconds: 180 });
  await alex.openTab("Memories");
  await pressButton(page, "New memory");
  await page.getByRole("textbox", { name: "Title" }).fill("Sunset");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Add photos");
  await (
    await fileChooser
  ).setFiles({ name: "sunset.webm", mimeType: "video/webm", buffer });
  await expect(page.getByText("3:00")).toBeVisible();
  await pressButton(page, "Save memory");

  const thumbnail = page.getByRole("button", { name: "Video 1 of 1" });
  await expectServerImage(thumbnail);
  await thumbnail.click();
  await pressButton(page, "Play video");

  await expect(page.locator("video[src*='/media/']")).not.toHaveJSProperty(
    "currentTime",
    0,
  );
});
