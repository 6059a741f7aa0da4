import { AvatarForm } from "#components/AvatarBuilder/AvatarForm";
import { OnboardingProgress } from "#components/Onboarding/OnboardingProgress";

/** A stored name ends onboarding, so the name is saved here, with the avatar. */
export default function AvatarSetupScreen({ route }) {
  return (
    <AvatarForm
      title="Make your avatar"
      header={<OnboardingProgress step="avatar" />}
      actionLabel="That’s me"
      otherChanges={{ name: route.params.name }}
    />
  );
}
