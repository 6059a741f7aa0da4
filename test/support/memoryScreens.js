import { drawPicture } from "@twomorrow/dev/media/pictures";

export async function openMemory(phone, title) {
  await phone.openTab("Memories");
  await phone.page.getByRole("button", { name: title }).click();
}

export async function startMemory(phone, title) {
  await phone.openTab("Memories");
  await phone.page.getByRole("button", { name: "New memory" }).click();
  await phone.page.getByRole("textbox", { name: "Title" }).fill(title);
}

export async function buildPhotoFile(seed, size) {
  const buffer = await drawPicture({ seed, ...size });
  return { name: `${seed}.jpg`, mimeType: "image/jpeg", buffer };
}

export async function pickFiles(page, files) {
  const pendingChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add photos and videos" }).click();
  await (await pendingChooser).setFiles(files);
}
