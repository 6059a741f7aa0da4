import { useCallback, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useDataLayer } from "#hooks/useDataLayer";
import { useDraftKey } from "#hooks/useDraft";

/** `useForm(options)` that starts from the draft under `key` and saves each change. */
export function useDraftForm(key, options) {
  const { drafts, outbox } = useDataLayer();
  const draftKey = useDraftKey(key);
  const [initialDraft] = useState(() => drafts.getValue(draftKey));
  const form = useForm({
    ...options,
    defaultValues: { ...options.defaultValues, ...initialDraft },
  });
  const [savedValues] = useState(options.defaultValues);
  const { reset, watch } = form;

  // Restored fields count as dirty, because they differ from the saved values.
  useEffect(() => {
    if (!initialDraft) return;
    reset(savedValues);
    reset({ ...savedValues, ...initialDraft }, { keepDefaultValues: true });
  }, [initialDraft, reset, savedValues]);

  useEffect(() => {
    const subscription = watch((values, { name }) => {
      // A reset names no field.
      if (!name) return;
      // Only edited fields are saved, so that a draft never restores outdated values of the others.
      const [field] = name.split(".");
      const draft = drafts.getValue(draftKey);
      drafts.setValue(draftKey, {
        ...draft,
        [field]: structuredClone(values[field]),
      });
    });
    return subscription.unsubscribe;
  }, [draftKey, drafts, watch]);

  const clearDraft = useCallback(
    () => drafts.removeValue(draftKey),
    [draftKey, drafts],
  );

  /**
   * Awaits `submission`, which saves the form's values, and keeps the draft only if it rejects.
   * Once the outbox has stored the values it alone holds them, so a restart cannot save them twice.
   */
  async function submitDraft(submission) {
    const draft = drafts.getValue(draftKey);
    const unsubscribe = outbox.onSubmitStored(clearDraft);
    try {
      await submission;
    } catch (error) {
      if (draft) {
        drafts.setValue(draftKey, { ...draft, ...drafts.getValue(draftKey) });
      }
      throw error;
    } finally {
      unsubscribe();
    }
    // The fields stay editable during the request.
    clearDraft();
  }

  return Object.assign(form, {
    clearDraft,
    submitDraft,
    isRestored: Boolean(initialDraft),
  });
}
