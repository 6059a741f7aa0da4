import { useApiQuery } from "#hooks/useApiQuery";
import { useDraft } from "#hooks/useDraft";
import { getMemoryDraftKeys } from "#hooks/useMemoryEditor";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { buildEditWrites, NO_EDITS } from "#utils/memories/edits";
import { EMPTY_MEMORY, overlayMemories } from "#utils/memories/overlay";
import { MEMORY_WRITE_KIND } from "#utils/memories/writes";

function useHasNewMemoryDraft() {
  const draftKeys = getMemoryDraftKeys(EMPTY_MEMORY, { isNew: true });
  const [fields] = useDraft(draftKeys.fields, {});
  const [edits] = useDraft(draftKeys.edits, NO_EDITS);
  const [expense] = useDraft(draftKeys.expense);
  const hasEdits = buildEditWrites(EMPTY_MEMORY, edits).length > 0;
  return (
    Boolean(fields.title || fields.text || fields.place || expense) || hasEdits
  );
}

/** Which of the diary's side lists have anything in them. */
export function useDiarySummary() {
  const { data } = useApiQuery({
    queryKey: ["memories", "summary"],
    url: "/memories/summary",
  });
  const queuedMemories = overlayMemories(
    [],
    usePendingWrites(MEMORY_WRITE_KIND),
  );
  return {
    hasDraft: useHasNewMemoryDraft(),
    hasUnsettled: Boolean(data?.hasUnsettled),
    hasDeleted:
      data?.hasDeleted || queuedMemories.some(({ deletesAt }) => deletesAt),
  };
}
