import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { DeleteButton } from "#components/Record/DeleteButton";
import { DraftNotice } from "#components/Record/DraftNotice";
import { Button } from "#components/ui/Button";
import { ErrorText } from "#components/ui/ErrorText";
import { Screen } from "#components/ui/Screen";
import { useDraftToast } from "#hooks/useDraftToast";
import { confirmDiscard } from "#utils/confirm";
import { confirmDeletion } from "./confirmDeletion";

/** The screen around a `useRecordForm`, with save, discard and delete. Going back keeps the draft. */
export function RecordEditor({
  noun,
  form,
  submit,
  deleteMessage,
  onDelete,
  hasChanges = form.formState.isDirty,
  onDiscard = form.clearDraft,
  disabled,
  children,
}) {
  const navigation = useNavigation();
  const route = useRoute();
  const runWithoutToast = useDraftToast(hasChanges);
  const [isRestored] = useState(form.isRestored || hasChanges);
  const { errors, isSubmitting } = form.formState;

  async function discardAndLeave(leaveScreen) {
    if (!(await confirmDiscard())) return;
    onDiscard();
    await runWithoutToast(leaveScreen);
  }

  function handleRestart() {
    return discardAndLeave(() => navigation.replace(route.name, route.params));
  }

  async function handleDelete() {
    if (!(await confirmDeletion(noun, deleteMessage))) return;
    onDiscard();
    await runWithoutToast(onDelete);
  }

  return (
    <Screen
      title={`${onDelete ? "Edit" : "New"} ${noun}`}
      back
      footer={
        <>
          <ErrorText>{errors.root?.message}</ErrorText>
          <Button
            label={`Save ${noun}`}
            loading={isSubmitting}
            disabled={disabled}
            onPress={() => runWithoutToast(submit)}
          />
        </>
      }
    >
      {isRestored && hasChanges && <DraftNotice onRestart={handleRestart} />}
      {children}
      {hasChanges && (
        <Button
          label="Discard changes"
          variant="ghost"
          onPress={() => discardAndLeave(navigation.goBack)}
        />
      )}
      {onDelete && <DeleteButton noun={noun} onPress={handleDelete} />}
    </Screen>
  );
}
