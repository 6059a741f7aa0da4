import { mkdir, open, rm, stat } from "node:fs/promises";
import path from "node:path";

/**
 * @typedef {object} MediaStore
 * @property {(name: string, chunks: AsyncIterable<Buffer>) => Promise<void>} write Resolves once the file is durable.
 * @property {(name: string) => Promise<number>} getSize
 * @property {(name: string, position: number, length: number) => Promise<Buffer>} read
 * @property {(name: string) => Promise<void>} remove Succeeds if the file does not exist.
 */

async function runWithHandle(filePath, flags, callback) {
  const handle = await open(filePath, flags, 0o600);
  try {
    return await callback(handle);
  } finally {
    await handle.close();
  }
}

function syncDirectory(directory) {
  return runWithHandle(directory, "r", (handle) => handle.sync());
}

/** @returns {MediaStore} */
export function createDiskMediaStore(rootDirectory) {
  // Names start with a random UUID, so this spreads them evenly over 256 directories.
  function getFilePath(name) {
    return path.join(rootDirectory, name.slice(0, 2), name);
  }

  async function write(name, chunks) {
    const directory = path.dirname(getFilePath(name));
    const createdDirectory = await mkdir(directory, { recursive: true });
    if (createdDirectory) await syncDirectory(rootDirectory);
    await runWithHandle(getFilePath(name), "w", async (handle) => {
      await handle.writeFile(chunks);
      await handle.sync();
    });
    // A new file survives a power cut only once its directory entry does.
    await syncDirectory(directory);
  }

  function read(name, position, length) {
    return runWithHandle(getFilePath(name), "r", async (handle) => {
      const buffer = Buffer.allocUnsafe(length);
      const { bytesRead } = await handle.read(buffer, 0, length, position);
      return buffer.subarray(0, bytesRead);
    });
  }

  return {
    write,
    read,
    getSize: async (name) => (await stat(getFilePath(name))).size,
    remove: (name) => rm(getFilePath(name), { force: true }),
  };
}
