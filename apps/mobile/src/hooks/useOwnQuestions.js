import { useApiQuery } from "#hooks/useApiQuery";
import { useOutbox } from "#hooks/useOutbox";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { createId } from "#utils/createId";
import { applyRecordWrite } from "#utils/outbox/applyRecordWrite";

const WRITE_DEFAULTS = {
  kind: "ownQuestion",
  label: "Your own question",
  resources: ["ownQuestions"],
};

/** The user's own questions that have not been asked yet. */
export function useOwnQuestions() {
  const query = useApiQuery({ queryKey: ["ownQuestions"], url: "/questions" });
  const questions = usePendingWrites(WRITE_DEFAULTS.kind).reduce(
    applyRecordWrite,
    query.data?.questions ?? [],
  );
  return { query, questions };
}

export function useOwnQuestionWrites() {
  const outbox = useOutbox();

  function submitWrite(id, write) {
    return outbox.submit({
      ...WRITE_DEFAULTS,
      recordKey: id,
      url: `/questions/${id}`,
      text: write.body?.text,
      ...write,
    });
  }

  return {
    addQuestion(text) {
      const body = { id: createId(), text };
      const request = { method: "POST", url: "/questions", body };
      return submitWrite(body.id, { ...request, isCreate: true });
    },
    editQuestion: (id, text) =>
      submitWrite(id, { method: "PATCH", body: { text } }),
    deleteQuestion: (id) => submitWrite(id, { method: "DELETE" }),
  };
}
