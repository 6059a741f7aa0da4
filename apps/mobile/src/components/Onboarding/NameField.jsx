import { FormField } from "#components/ui/FormField";

export function NameField({ form, ...props }) {
  return (
    <FormField
      {...form.fieldProps}
      label="Your name"
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={form.submit}
      {...props}
    />
  );
}
