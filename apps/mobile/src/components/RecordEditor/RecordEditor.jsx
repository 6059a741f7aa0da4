import { useNavigation } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { Button } from "#components/ui/Button";
import { ErrorText } from "#components/ui/ErrorText";
import { Screen } from "#components/ui/Screen";
import { confirmAction, confirmDiscard } from "#utils/confirm";

/** The screen around a `useRecordForm`, with save, discard and delete. Going back keeps the draft. */
export function RecordEditor({
  noun,
  form,
  submit,
  deleteMessage,
  onDelete,
  isNew = !onDelete,
  hasChanges = form.formState.isDirty,
  onDiscard = form.clearDraft,
  disabled,
  children,
}) {
  const navigation = useNavigation();
  const { errors, isSubmitting } = form.formState;
  // The field with the error may be scrolled out of view.
  const fieldNotice =
    Object.keys(errors).length > 0 && "Check the marked field above.";

  async function handleDiscard() {
    if (!(await confirmDiscard())) return;
    onDiscard();
    navigation.goBack();
  }

  async function handleDelete() {
    const isConfirmed = await confirmAction({
      title: `Delete this ${noun}?`,
      message: deleteMessage,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!isConfirmed) return;
    form.clearDraft();
    await onDelete();
  }

  return (
    <Screen
      title={`${isNew ? "New" : "Edit"} ${noun}`}
      back
      footer={
        <>
          <ErrorText>{errors.root?.message ?? fieldNotice}</ErrorText>
          <Button
            label={`Save ${noun}`}
            loading={isSubmitting}
            disabled={disabled}
            onPress={submit}
          />
        </>
      }
    >
      {children}
      {hasChanges && (
        <Button
          label="Discard changes"
          variant="ghost"
          onPress={handleDiscard}
        />
      )}
      {onDelete && (
        <Button
          label={`Delete ${noun}`}
          variant="danger"
          icon={Trash}
          onPress={handleDelete}
        />
      )}
    </Screen>
  );
}
