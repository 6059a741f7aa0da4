import { openSealedFile, writeSealedFile } from "#utils/sealedFiles";

// A video or voice note is served as uploaded. A photo's upload is removed once it is resized.
const FILE_ROLES = ["upload", "resized", "thumbnail"];

function getFileName(key, role) {
  return `${key}.${role}`;
}

/** The sealed files of the media item `key`. Each method takes one of FILE_ROLES. */
export function getMediaFiles({ mediaStore }, { sealer }, key) {
  return {
    open: (role) => openSealedFile(mediaStore, sealer, getFileName(key, role)),
    write: (role, source) =>
      writeSealedFile(mediaStore, sealer, getFileName(key, role), source),
    remove: (role) => mediaStore.remove(getFileName(key, role)),
  };
}

export async function removeMediaFiles({ mediaStore }, key) {
  for (const role of FILE_ROLES)
    await mediaStore.remove(getFileName(key, role));
}
