/** Deletes the local files of `userId` that no value of the zustand `stores` refers to. */
export function createFileCleanup({ files, userId, stores }) {
  // A file's name contains a UUID, so a substring search finds it at any depth of a value.
  function serializeReferences() {
    return JSON.stringify(stores.map((store) => store.getState()));
  }

  /** Call this after removing a reference to `file`. A draft and a write can share a file. */
  async function releaseFile(file) {
    if (!serializeReferences().includes(file.name)) await files.remove(file);
  }

  /** Unsafe during an import, whose files are not referenced yet. */
  async function removeUnreferencedFiles() {
    const names = await files.listNames();
    const references = serializeReferences();
    await Promise.all(
      names
        .filter((name) => name.startsWith(userId) && !references.includes(name))
        .map((name) => files.remove({ name })),
    );
  }

  return { releaseFile, removeUnreferencedFiles };
}
