import { sharing } from "./sharing.js";

/** A browser has no photo library: nothing can be listed, and saving is a download. */
export const gallery = {
  canListDay: false,
  async save(uri) {
    const blob = await (await fetch(uri)).blob();
    await sharing.shareFile(URL.createObjectURL(blob), blob.type);
  },
};
