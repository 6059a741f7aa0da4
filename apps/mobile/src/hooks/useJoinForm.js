import { joinSchema } from "@twomorrow/rules";
import { useApiMutation } from "#hooks/useApiMutation";
import { useFieldForm } from "#hooks/useFieldForm";
import { useListener } from "#hooks/useListener";
import { confirmAction } from "#utils/confirm";
import { subscribeToInviteLinks } from "#utils/inviteLink";

/** The form for the partner's code. An invite link fills it in and asks before joining. */
export function useJoinForm({ onInviteLink }) {
  const { mutateAsync: joinCouple } = useApiMutation({
    request: (code) => ({
      method: "POST",
      url: "/couple/join",
      data: { code },
    }),
    resources: ["me"],
  });
  const form = useFieldForm({
    name: "code",
    schema: joinSchema,
    onSubmit: joinCouple,
  });

  useListener(subscribeToInviteLinks, async (code) => {
    form.setValue(code);
    onInviteLink();
    const isConfirmed = await confirmAction({
      title: `Join with code ${code}?`,
      message:
        "Only join if your partner sent you this link. You’ll share everything here with them.",
      confirmLabel: "Join",
      cancelLabel: "Not now",
    });
    if (isConfirmed) await form.submit();
  });

  return form;
}
