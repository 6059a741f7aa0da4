import { addDays } from "@twomorrow/rules";
import { parseISO } from "date-fns/parseISO";
import { File, Paths } from "expo-file-system";
import { Asset, AssetField, MediaType, Query } from "expo-media-library";
import { Platform } from "react-native";
import { createId } from "#utils/createId";

async function listDayItems(date) {
  const items = await new Query()
    .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
    .gte(AssetField.CREATION_TIME, parseISO(date).getTime())
    .lt(AssetField.CREATION_TIME, parseISO(addDays(date, 1)).getTime())
    .orderBy(AssetField.CREATION_TIME)
    .exeForMetadata();
  return items.map(({ id, mediaType, duration }) => ({
    // An iOS asset's id is a ph:// URI, which expo-image can show.
    galleryUri: id,
    kind: mediaType === MediaType.VIDEO ? "video" : "photo",
    durationSeconds: (duration ?? 0) / 1000,
  }));
}

async function loadAsset({ galleryUri, ...item }) {
  const uri = await new Asset(galleryUri).getUri();
  return { ...item, uri, byteCount: new File(uri).size };
}

async function save(uri) {
  if (uri.startsWith("file:")) return Asset.create(uri);

  // The library takes local files only, and tells photos from videos by extension.
  const extension = new URL(uri).pathname.split(".").at(-1);
  const file = new File(Paths.cache, `${createId()}.${extension}`);
  try {
    await File.downloadFileAsync(uri, file);
    await Asset.create(file.uri);
  } finally {
    if (file.exists) file.delete();
  }
}

export const gallery = {
  // Google Play allows reading the library only where the system's picker would not do.
  canListDay: Platform.OS === "ios",
  listDayItems,
  loadAsset,
  save,
};
