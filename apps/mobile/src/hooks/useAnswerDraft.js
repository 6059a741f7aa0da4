import { useEffect } from "react";
import { useDraft } from "#hooks/useDraft";
import { useOutbox } from "#hooks/useOutbox";
import { usePendingWrites } from "#hooks/usePendingWrites";

/** The draft is null or `{dayId, questionId, text}`, where `questionId` is what it was written for. */
export function useAnswerDraft(date) {
  return useDraft(`answer:${date}`, null);
}

/** Moves a queued answer that the server refused from the outbox back into the day's draft. */
export function useRefusedAnswerRecovery(day) {
  const outbox = useOutbox();
  const [, setDraft] = useAnswerDraft(day.date);
  const refusedWrite = usePendingWrites("answer", { includeFailed: true }).find(
    ({ recordKey, status }) => recordKey === day.id && status === "failed",
  );

  useEffect(() => {
    if (!refusedWrite) return;
    const { id, recordKey, body } = refusedWrite;
    const recoveredDraft = { ...body, dayId: recordKey, isRecovered: true };
    // A typed draft is an edit of the refused text, so it is the newer of the two.
    const selectNewerDraft = (draft) =>
      draft && !draft.isRecovered ? draft : recoveredDraft;
    setDraft(selectNewerDraft).then(() => outbox.discard(id));
  }, [outbox, refusedWrite, setDraft]);
}
