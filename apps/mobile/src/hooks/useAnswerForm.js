import { useMutation } from "@tanstack/react-query";
import { answerSchema, QUESTION_CHANGED_MESSAGE } from "@twomorrow/rules";
import { useAnswerDraft } from "#hooks/useAnswerDraft";
import { useDayWrites } from "#hooks/useDayWrites";

/** The draft is the field's only state, because a refused write can also fill it. */
export function useAnswerForm(day) {
  const [draft, setDraft, clearDraft] = useAnswerDraft(day.date);
  const { sendAnswer } = useDayWrites(day);
  const text = draft?.text ?? "";
  const submission = useMutation({
    async mutationFn() {
      const answer = await answerSchema.validate({ text });
      await sendAnswer(answer.text);
      await clearDraft();
    },
  });

  function setText(newText) {
    if (submission.isError) submission.reset();
    const questionId = text ? draft.questionId : day.question.id;
    setDraft({ dayId: day.id, questionId, text: newText });
  }

  const hasQuestionChanged = text && draft.questionId !== day.question.id;
  return {
    text,
    setText,
    error: submission.error?.message,
    notice: hasQuestionChanged ? QUESTION_CHANGED_MESSAGE : undefined,
    isSubmitting: submission.isPending,
    submit: () => submission.mutate(),
    discardDraft: clearDraft,
  };
}
