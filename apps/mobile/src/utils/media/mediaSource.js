// `media` is an item from the server, a LocalFile, or an item of the gallery service.

export function getMediaId(media) {
  return media.mediaKey ?? media.name ?? media.galleryUri;
}

export function isLocalFile(media) {
  return Boolean(media.name);
}

export function getMediaUri(files, media) {
  return isLocalFile(media) ? files.getUri(media) : media.url;
}

/** The expo-image source; null for a locked photo and for a video without a poster. */
export function getImageSource(files, media, { full }) {
  if (media.galleryUri) return { uri: media.galleryUri };
  if (isLocalFile(media)) {
    const image = media.kind === "photo" ? media : media.poster;
    return image ? { uri: files.getUri(image) } : null;
  }
  const urlField = full && media.kind === "photo" ? "url" : "thumbnailUrl";
  if (!media[urlField]) return null;
  // The signed URL changes daily, so it would make a poor cache key.
  return { uri: media[urlField], cacheKey: `${media.mediaKey}/${urlField}` };
}
