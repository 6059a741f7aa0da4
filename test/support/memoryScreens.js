import { drawPicture } from "@twomorrow/dev/media/pictures";
import { pressButton } from "./buttons.js";

export async function openMemory(phone, title) {
  await phone.openTab("Memories");
  await pressButton(phone.page, title);
}

export async function startMemory(phone, title) {
  await phone.openTab("Memories");
  await pressButton(phone.page, "New memory");
  await phone.page.getByRole("textbox", { name: "Title" }).fill(title);
}

export async function buildPhotoFile(seed, size) {
  const buffer = await drawPicture({ seed, ...size });
  return { name: `${seed}.jpg`, mimeType: "image/jpeg", buffer };
}

export async function pickFiles(page, files) {
  const pendingChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Add photos and videos");
  await (await pendingChooser).setFiles(files);
}
