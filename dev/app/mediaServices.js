import { createFiles } from "./files.js";
import { gallery } from "./gallery.js";
import { images } from "./images.js";
import { permissions } from "./permissions.js";
import { picker } from "./picker.js";

export async function createMediaServices() {
  return { files: await createFiles(), gallery, images, permissions, picker };
}
