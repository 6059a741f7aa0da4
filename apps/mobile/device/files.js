import { Directory, File, Paths } from "expo-file-system";

// Only names are persisted, because the iOS container's path changes between app versions.
const directory = new Directory(Paths.document, "media");

function getFile({ name }) {
  return new File(directory, name);
}

// Anything outside the cache is the photo library's original.
function isTemporary(uri) {
  return uri.startsWith(Paths.cache.uri);
}

async function store(uri, name) {
  directory.create({ idempotent: true });
  const source = new File(uri);
  if (isTemporary(uri)) await source.move(getFile({ name }));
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

async function removeTemporary(uri) {
  const file = new File(uri);
  if (isTemporary(uri) && file.exists) file.delete();
}

async function listNames() {
  return directory.exists ? directory.list().map(({ name }) => name) : [];
}

export const files = {
  store,
  upload,
  remove,
  removeTemporary,
  listNames,
  getUri: (file) => getFile(file).uri,
};
