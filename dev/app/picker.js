import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

// In a browser the picker reports durations in seconds, not milliseconds.
async function launchPicker(launch, options) {
  const { assets } = await launch(options);
  return (assets ?? []).map((asset) => ({
    uri: asset.uri,
    kind: asset.type === "video" ? "video" : "photo",
    durationSeconds: asset.duration,
    byteCount: asset.fileSize,
  }));
}

export const picker = {
  pickFromLibrary: ({ limit, allowsVideos }) =>
    launchPicker(launchImageLibraryAsync, {
      allowsMultipleSelection: limit > 1,
      mediaTypes: allowsVideos ? ["images", "videos"] : ["images"],
    }),
  takePhoto: () => launchPicker(launchCameraAsync),
  recoverAssets: async () => [],
};
