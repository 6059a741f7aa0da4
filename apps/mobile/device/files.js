import { Directory, File, Paths } from "expo-file-system";

// Only names are persisted, because the iOS container's path changes between app versions.
const directory = new Directory(Paths.document, "media");

function getFile({ name }) {
  return new File(directory, name);
}

async function store(uri, name) {
  directory.create({ idempotent: true });
  const source = new File(uri);
  // Anything outside the cache is the photo library's original.
  if (uri.startsWith(Paths.cache.uri)) await source.move(getFile({ name }));
  else await source.copy(getFile({ name }));
}

async function upload(file, { url, headers, onProgress, signal }) {
  return getFile(file).upload(url, {
    headers: { ...headers, "Content-Type": file.mimeType },
    onProgress: ({ bytesSent, totalBytes }) =>
      onProgress?.(bytesSent / totalBytes),
    signal,
  });
}

async function remove(file) {
  if (file.poster) await remove(file.poster);
  if (getFile(file).exists) getFile(file).delete();
}

async function removeAll(userId) {
  if (!directory.exists) return;
  directory
    .list()
    .filter(({ name }) => name.startsWith(userId))
    .forEach((file) => file.delete());
}

export const files = {
  store,
  upload,
  remove,
  removeAll,
  getUri: (file) => getFile(file).uri,
};
