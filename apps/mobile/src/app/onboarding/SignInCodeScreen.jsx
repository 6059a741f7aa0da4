import { CodeStep } from "#components/Onboarding/CodeStep";
import { OnboardingProgress } from "#components/Onboarding/OnboardingProgress";

export default function SignInCodeScreen({ route, signIn }) {
  return (
    <CodeStep
      title="Sign in"
      header={<OnboardingProgress step="code" />}
      email={route.params.email}
      onSubmit={signIn.verifyCode}
      onResend={signIn.requestCode}
    />
  );
}
