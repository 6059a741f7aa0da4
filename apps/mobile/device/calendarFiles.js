import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";

// Android's file providers label .ics files inconsistently, so the picker filters by no type.
async function pickFile(maxBytes) {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const file = new File(assets[0].uri);
  try {
    return { bytes: file.size > maxBytes ? null : await file.arrayBuffer() };
  } finally {
    // The picker's copy in the cache holds the user's whole calendar.
    file.delete();
  }
}

export const calendarFiles = { pickFile };
