import { useApiQuery } from "#hooks/useApiQuery";
import { useOutbox } from "#hooks/useOutbox";
import { usePagedQuery } from "#hooks/usePagedQuery";
import { usePendingWrites } from "#hooks/usePendingWrites";

const QUIZ_WRITE = {
  kind: "quiz",
  label: "Quiz",
  resources: ["quiz"],
  recordKey: "quiz",
};

function applyQuizWrite(quiz, { method, body }) {
  if (quiz.state !== "open") return quiz;
  if (method === "POST") return { ...quiz, state: "waiting" };
  return { ...quiz, myAnswers: { ...quiz.myAnswers, ...body.answers } };
}

/** The query for the viewer's progress, with pending writes applied to its data. */
export function useQuiz() {
  const query = useApiQuery({ queryKey: ["quiz"], url: "/quiz" });
  const writes = usePendingWrites(QUIZ_WRITE.kind);
  return {
    ...query,
    data: query.data && writes.reduce(applyQuizWrite, query.data),
  };
}

export function useQuizActions() {
  const outbox = useOutbox();
  return {
    saveAnswer: (statementId, value) =>
      outbox.enqueue({
        ...QUIZ_WRITE,
        method: "PUT",
        url: "/quiz/answers",
        body: { answers: { [statementId]: value } },
      }),
    submitQuiz: () =>
      outbox.enqueue({
        ...QUIZ_WRITE,
        method: "POST",
        url: "/quiz/submission",
      }),
  };
}

export function useQuizResults() {
  return usePagedQuery({
    queryKey: ["quizResults"],
    url: "/quiz/results",
    field: "results",
  });
}
