import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";

function readAssets(result) {
  return (result?.assets ?? []).map(({ uri, type, duration, fileSize }) => ({
    uri,
    kind: type === "video" ? "video" : "photo",
    durationSeconds: (duration ?? 0) / 1000,
    byteCount: fileSize,
  }));
}

async function pickFromLibrary({ limit, allowsVideos }) {
  const result = await launchImageLibraryAsync({
    mediaTypes: allowsVideos ? ["images", "videos"] : ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    // Asks iOS for H.264 instead of HEVC, which the partner's phone may not play.
    preferredAssetRepresentationMode:
      UIImagePickerPreferredAssetRepresentationMode.Compatible,
    shouldDownloadFromNetwork: true,
  });
  return readAssets(result);
}

export const picker = {
  pickFromLibrary,
  takePhoto: async () => readAssets(await launchCameraAsync()),
  recoverAssets: async () => readAssets(await getPendingResultAsync()),
};
