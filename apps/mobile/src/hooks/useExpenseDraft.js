import { useDraft } from "#hooks/useDraft";
import { getMemoryDraftKeys } from "#hooks/useMemoryEditor";

/** The unfinished new expense of `memory`, whose form is drafted under `key`. */
export function useExpenseDraft(memory, { isNew }) {
  const key = getMemoryDraftKeys(memory, { isNew }).expense;
  const [draft, , clearDraft] = useDraft(key);
  const [, setSavedMemoryDraft] = useDraft(
    getMemoryDraftKeys(memory, { isNew: false }).expense,
  );

  /** Call it when a new memory is saved, or the next new memory would inherit the draft. */
  function moveToSavedMemory() {
    if (!draft) return;
    setSavedMemoryDraft(draft);
    clearDraft();
  }

  return { key, hasDraft: Boolean(draft), clearDraft, moveToSavedMemory };
}
