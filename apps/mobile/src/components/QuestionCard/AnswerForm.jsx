import { ANSWER_MAX_LENGTH } from "@twomorrow/rules";
import { View } from "react-native";
import { Button } from "#components/ui/Button";
import { TextField } from "#components/ui/TextField";
import { useAnswerForm } from "#hooks/useAnswerForm";
import { useTw } from "#hooks/useTw";
import { confirmAction } from "#utils/confirm";

export function AnswerForm({ day }) {
  const tw = useTw();
  const form = useAnswerForm(day);
  const hasEarlierAnswer = Boolean(day.myAnswer) && !form.isSubmitting;

  async function cancelEdit() {
    const canDiscard =
      form.text === day.myAnswer.text ||
      (await confirmAction({
        title: "Discard your changes?",
        message: "Your answer stays as you sent it.",
        confirmLabel: "Discard",
        cancelLabel: "Keep writing",
        destructive: true,
      }));
    if (canDiscard) form.discardDraft();
  }

  return (
    <>
      <TextField
        label="Your answer"
        hideLabel
        placeholder="Your answer. A line is plenty."
        multiline
        limit={ANSWER_MAX_LENGTH}
        inputClassName="min-h-22"
        value={form.text}
        onChange={form.setText}
        readOnly={form.isSubmitting}
        error={form.error}
        hint={form.notice}
      />
      <View style={tw("flex-row gap-2")}>
        {hasEarlierAnswer && (
          <Button label="Cancel" variant="soft" onPress={cancelEdit} />
        )}
        <Button
          label="Send answer"
          className="flex-1"
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      </View>
    </>
  );
}
