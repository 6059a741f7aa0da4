import { useDataLayer } from "#hooks/useDataLayer";
import { useDurableValue } from "#hooks/useDurableValue";
import { useMe } from "#hooks/useMe";
import { buildDraftKey } from "#utils/coupleDrafts";

export function useDraftKey(key) {
  return buildDraftKey(useMe().coupleId, key);
}

/** State that survives a restart and a sign-out. Returns `[draft, setDraft, clearDraft]`. */
export function useDraft(key, initialValue) {
  const { drafts } = useDataLayer();
  return useDurableValue(drafts, useDraftKey(key), initialValue);
}
