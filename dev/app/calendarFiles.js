import { getDocumentAsync } from "expo-document-picker";

export const calendarFiles = {
  async pickFile(maxBytes) {
    const { assets } = await getDocumentAsync();
    const file = assets?.[0].file;
    if (!file) return null;
    return { bytes: file.size > maxBytes ? null : await file.arrayBuffer() };
  },
};
