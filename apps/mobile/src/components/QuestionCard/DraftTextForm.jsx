import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect } from "react";
import { Button } from "#components/ui/Button";
import { FormField } from "#components/ui/FormField";
import { useDraftForm } from "#hooks/useDraftForm";
import { setFormError } from "#utils/setFormError";

/** One `text` field and its button. The text is kept as a draft until `onSubmit(text)` queues it. */
export function DraftTextForm({
  draftKey,
  schema,
  savedText,
  shouldFocus,
  submitLabel,
  onSubmit,
  onDone,
  ...fieldProps
}) {
  const form = useDraftForm(draftKey, {
    resolver: yupResolver(schema),
    defaultValues: { text: savedText ?? "" },
  });

  const { setFocus } = form;

  useEffect(() => {
    if (shouldFocus) setFocus("text");
  }, [shouldFocus, setFocus]);

  const submitText = form.handleSubmit(async ({ text }) => {
    try {
      await form.submitDraft(onSubmit(text));
    } catch (error) {
      setFormError(form, error, "text");
      return;
    }
    form.reset();
    onDone();
  });

  return (
    <>
      <FormField
        control={form.control}
        name="text"
        multiline
        inputClassName="min-h-22"
        {...fieldProps}
      />
      <Button
        label={submitLabel}
        loading={form.formState.isSubmitting}
        onPress={submitText}
      />
    </>
  );
}
