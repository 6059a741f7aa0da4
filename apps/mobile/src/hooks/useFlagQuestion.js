import { useAnswerDraft } from "#hooks/useAnswerDraft";
import { useApiMutation } from "#hooks/useApiMutation";
import { useCouple } from "#hooks/useCouple";
import { useDayWrites } from "#hooks/useDayWrites";
import { confirmAction } from "#utils/confirm";
import { showErrorToast, showToast } from "#utils/toasts";

const PASS_ANSWER = "Pass";

/** The mutation takes a reason. If the question stays unanswered, it then offers to pass. */
export function useFlagQuestion(day, { onDone }) {
  const { partner } = useCouple();
  const { sendAnswer } = useDayWrites(day);
  const [draft, , clearDraft] = useAnswerDraft(day.date);

  async function offerPass() {
    const isConfirmed = await confirmAction({
      title: "Pass on this one?",
      message: `It won’t come up again. ${partner.name} has already answered, so it stays this time. Answering “${PASS_ANSWER}” counts like any other answer.`,
      confirmLabel: PASS_ANSWER,
      cancelLabel: "Not now",
    });
    if (!isConfirmed) return;
    await sendAnswer(PASS_ANSWER);
    if (!draft?.text) await clearDraft();
  }

  return useApiMutation({
    request: (reason) => ({
      method: "POST",
      url: "/flags",
      data: { questionId: day.question.id, reason },
    }),
    resources: ["flags", "today", "days"],
    async onSuccess({ swapped }) {
      if (swapped) showToast("Here’s a different question.");
      else if (day.myAnswer || !day.partnerAnswered) {
        showToast("It won’t come up again.");
      } else await offerPass().catch(showErrorToast);
      onDone();
    },
  });
}
