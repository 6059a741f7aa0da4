import { useStore } from "zustand";
import { useDataLayer } from "#hooks/useDataLayer";
import { useDraftKey } from "#hooks/useDraft";
import { getMemoryDraftKeys } from "#hooks/useMemoryEditor";

/** The unfinished new expense of `memory`, whose form is drafted under `key`. */
export function useExpenseDraft(memory, { isNew }) {
  const { drafts } = useDataLayer();
  const key = getMemoryDraftKeys(memory, { isNew }).expense;
  const storeKey = useDraftKey(key);
  const savedMemoryStoreKey = useDraftKey(
    getMemoryDraftKeys(memory, { isNew: false }).expense,
  );
  // Subscribing to the draft itself would render the whole editor on every keystroke.
  const hasDraft = useStore(drafts.store, (values) =>
    Boolean(values[storeKey]),
  );
  const clearDraft = () => drafts.removeValue(storeKey);

  /** Call it when a new memory is saved, or the next new memory would inherit the draft. */
  function moveToSavedMemory() {
    if (!hasDraft) return;
    drafts.setValue(savedMemoryStoreKey, drafts.getValue(storeKey));
    clearDraft();
  }

  return { key, hasDraft, clearDraft, moveToSavedMemory };
}
