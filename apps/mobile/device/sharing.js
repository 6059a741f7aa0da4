import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

async function shareText(text) {
  await Share.share({ message: text });
}

function shareFile(uri, mimeType) {
  // react-native-view-shot returns a bare path on iOS.
  const fileUri = uri.startsWith("/") ? `file://${uri}` : uri;
  return shareAsync(fileUri, { mimeType });
}

async function shareTextFile({ name, text, mimeType }) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareFile(file.uri, mimeType);
}

export const sharing = { shareText, shareFile, shareTextFile };
