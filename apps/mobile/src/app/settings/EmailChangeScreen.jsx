import { EmailStep } from "#components/Onboarding/EmailStep";
import { useEmailChange } from "#hooks/useEmailChange";
import { useMe } from "#hooks/useMe";

export default function EmailChangeScreen({ navigation }) {
  const me = useMe();
  const emailChange = useEmailChange();

  async function requestCode(email) {
    if (email === me.email) throw new Error("That’s already your address.");
    await emailChange.requestCode(email);
    navigation.navigate("EmailChangeCode", { email });
  }

  return (
    <EmailStep
      title="Change e-mail"
      heading="What’s your new address?"
      message={`You sign in with ${me.email}. It changes once you enter the code we send to the new one.`}
      onSubmit={requestCode}
    />
  );
}
