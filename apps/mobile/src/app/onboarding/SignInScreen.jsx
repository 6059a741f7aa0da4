import { EmailStep } from "#components/Onboarding/EmailStep";
import { OnboardingProgress } from "#components/Onboarding/OnboardingProgress";

export default function SignInScreen({ navigation, signIn }) {
  async function requestCode(email) {
    await signIn.requestCode(email);
    navigation.navigate("SignInCode", { email });
  }

  return (
    <EmailStep
      title="Sign in"
      header={<OnboardingProgress step="email" />}
      heading="What’s your e-mail?"
      message="New here or coming back, we’ll send you a code. There’s no password to remember."
      onSubmit={requestCode}
    />
  );
}
