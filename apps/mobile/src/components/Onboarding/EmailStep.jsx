import { emailSchema } from "@twomorrow/rules";
import Mail from "lucide-react-native/icons/mail";
import { FormStep } from "#components/Onboarding/FormStep";
import { FormField } from "#components/ui/FormField";
import { useFieldForm } from "#hooks/useFieldForm";

export function EmailStep({ onSubmit, ...stepProps }) {
  const form = useFieldForm({ name: "email", schema: emailSchema, onSubmit });
  return (
    <FormStep form={form} icon={Mail} actionLabel="Send my code" {...stepProps}>
      <FormField
        {...form.fieldProps}
        label="E-mail address"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </FormStep>
  );
}
