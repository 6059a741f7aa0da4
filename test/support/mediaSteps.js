import { expect } from "@playwright/test";
import { drawPicture } from "@twomorrow/dev/media/pictures";

/** Answers the open photo source sheet with a picture drawn from `pictureOptions`. */
export async function choosePicture(page, pictureOptions) {
  const buffer = await drawPicture(pictureOptions);
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Choose from gallery" }).click();
  await (
    await fileChooser
  ).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
}

/** Waits until `locator` contains a decoded image that came from the server. */
export function expectServerImage(locator) {
  const image = locator.locator("img[src*='/media/']").last();
  return expect(image).not.toHaveJSProperty("naturalWidth", 0);
}
