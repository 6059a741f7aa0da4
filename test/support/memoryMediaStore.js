import { buffer } from "node:stream/consumers";

/** A MediaStore (see the disk store) whose `files` maps each name to its bytes. */
export function createMemoryMediaStore() {
  const files = new Map();
  return {
    files,
    async write(name, chunks) {
      // As on a disk, an interrupted write leaves a file behind.
      files.set(name, Buffer.alloc(0));
      files.set(name, await buffer(chunks));
    },
    async read(name, position, length) {
      return files.get(name).subarray(position, position + length);
    },
    async getSize(name) {
      return files.get(name).length;
    },
    async remove(name) {
      files.delete(name);
    },
  };
}
