import { useMutation } from "@tanstack/react-query";
import {
  CALENDAR_FILE_SIZE_MESSAGE,
  MAX_CALENDAR_FILE_BYTES,
  MINUTE_MS,
} from "@twomorrow/rules";
import { useApi } from "#hooks/useApi";
import { useApiMutation } from "#hooks/useApiMutation";
import { useServices } from "#hooks/useServices";

const MIME_TYPE = "text/calendar";
const TRANSFER_TIMEOUT_MS = 5 * MINUTE_MS;

/** Picks a file and imports it. The mutation's `data` is the result, or null after a cancel. */
export function useCalendarImport() {
  const { calendarFiles } = useServices();
  const upload = useApiMutation({
    resources: ["events", "ideas"],
    request: ({ bytes, shareTitles }) => ({
      method: "POST",
      url: "/events/import",
      params: { shareTitles },
      headers: { "Content-Type": MIME_TYPE },
      data: bytes,
      timeout: TRANSFER_TIMEOUT_MS,
    }),
  });
  const mutation = useMutation({
    async mutationFn({ shareTitles }) {
      const file = await calendarFiles.pickFile(MAX_CALENDAR_FILE_BYTES);
      if (!file) return null;
      if (!file.bytes) throw new Error(CALENDAR_FILE_SIZE_MESSAGE);
      return upload.mutateAsync({ bytes: file.bytes, shareTitles });
    },
  });
  return { ...mutation, isUploading: upload.isPending };
}

export function useCalendarExport() {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const { data: text } = await api.get("/events/export", {
        timeout: TRANSFER_TIMEOUT_MS,
      });
      await sharing.shareTextFile({
        name: "twomorrow.ics",
        text,
        mimeType: MIME_TYPE,
      });
    },
  });
}

export function useImportRemoval() {
  return useApiMutation({
    resources: ["events", "ideas"],
    request: () => ({ method: "DELETE", url: "/events/import" }),
  });
}
