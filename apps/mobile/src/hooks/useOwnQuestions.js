import { useApiQuery } from "#hooks/useApiQuery";
import { usePendingWrites } from "#hooks/usePendingWrites";
import { useRecordWrites } from "#hooks/useRecordWrites";
import { createId } from "#utils/createId";
import { applyRecordWrite } from "#utils/outbox/applyRecordWrite";

const WRITE_KIND = "ownQuestion";

/** The user's own questions that have not been asked yet. */
export function useOwnQuestions() {
  const query = useApiQuery({ queryKey: ["ownQuestions"], url: "/questions" });
  const questions = usePendingWrites(WRITE_KIND).reduce(
    applyRecordWrite,
    query.data?.questions ?? [],
  );
  return { query, questions };
}

export function useOwnQuestionWrites() {
  const writes = useRecordWrites({
    kind: WRITE_KIND,
    label: "Your own question",
    resource: "ownQuestions",
    url: "/questions",
  });
  return {
    addQuestion: (text) => writes.createRecord({ id: createId(), text }),
    editQuestion: (id, text) => writes.updateRecord({ id }, { text }),
    deleteQuestion: (id) => writes.deleteRecord({ id }),
  };
}
