import { CodeStep } from "#components/Onboarding/CodeStep";
import { useEmailChange } from "#hooks/useEmailChange";
import { showToast } from "#utils/toasts";

export default function EmailChangeCodeScreen({ navigation, route }) {
  const { requestCode, verifyCode } = useEmailChange();

  async function confirmChange(code) {
    await verifyCode(code);
    showToast("Your e-mail address has changed.");
    navigation.popTo("Settings");
  }

  return (
    <CodeStep
      title="Change e-mail"
      email={route.params.email}
      onSubmit={confirmChange}
      onResend={requestCode}
    />
  );
}
