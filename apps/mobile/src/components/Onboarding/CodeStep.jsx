import { useMutation } from "@tanstack/react-query";
import { signInCodeSchema } from "@twomorrow/rules";
import MailCheck from "lucide-react-native/icons/mail-check";
import { FormStep } from "#components/Onboarding/FormStep";
import { Button } from "#components/ui/Button";
import { CodeField } from "#components/ui/CodeField";
import { FormField } from "#components/ui/FormField";
import { useFieldForm } from "#hooks/useFieldForm";
import { showErrorToast, showToast } from "#utils/toasts";

export function CodeStep({ email, onSubmit, onResend, ...stepProps }) {
  const form = useFieldForm({
    name: "code",
    schema: signInCodeSchema,
    onSubmit,
  });
  const resend = useMutation({
    mutationFn: () => onResend(email),
    onSuccess() {
      form.reset();
      showToast("A new code is on its way.");
    },
    onError: showErrorToast,
  });

  function handleCodeChange(code) {
    form.setValue(code);
    if (signInCodeSchema.isValidSync({ code })) form.submit();
  }

  return (
    <FormStep
      form={form}
      icon={MailCheck}
      heading="Check your inbox"
      message={`We sent a six-digit code to ${email}. It works for 10 minutes.`}
      {...stepProps}
    >
      <FormField
        {...form.fieldProps}
        as={CodeField}
        label="Six-digit code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChange={handleCodeChange}
        onSubmitEditing={form.submit}
      />
      <Button
        label="Send a new code"
        variant="ghost"
        small
        loading={resend.isPending}
        onPress={() => resend.mutate()}
        className="-my-2"
      />
    </FormStep>
  );
}
