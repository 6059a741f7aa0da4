import { DeleteButton } from "#components/Record/DeleteButton";
import { Button } from "#components/ui/Button";
import { ErrorText } from "#components/ui/ErrorText";
import { Sheet } from "#components/ui/Sheet";
import { confirmDiscard } from "#utils/confirm";

/** The sheet around a `useDraftForm`, with save and delete. Closing it asks before it drops the draft. */
export function RecordSheet({
  noun,
  form,
  submit,
  onDelete,
  onClose,
  children,
}) {
  const { errors, isDirty, isSubmitting } = form.formState;

  async function handleClose() {
    if (isDirty && !(await confirmDiscard())) return;
    form.clearDraft();
    onClose();
  }

  return (
    <Sheet
      visible
      title={`${onDelete ? "Edit" : "New"} ${noun}`}
      onClose={handleClose}
    >
      {children}
      <ErrorText>{errors.root?.message}</ErrorText>
      <Button
        label={`Save ${noun}`}
        loading={isSubmitting}
        onPress={submit}
        className="mt-1"
      />
      {onDelete && <DeleteButton noun={noun} onPress={onDelete} />}
    </Sheet>
  );
}
