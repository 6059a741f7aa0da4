import { nameSchema } from "@twomorrow/rules";
import UserRound from "lucide-react-native/icons/user-round";
import { FormStep } from "#components/Onboarding/FormStep";
import { NameField } from "#components/Onboarding/NameField";
import { OnboardingProgress } from "#components/Onboarding/OnboardingProgress";
import { useConfirmedSignOut } from "#hooks/useConfirmedSignOut";
import { useFieldForm } from "#hooks/useFieldForm";

export default function NameScreen({ navigation }) {
  const confirmSignOut = useConfirmedSignOut();
  const form = useFieldForm({
    name: "name",
    schema: nameSchema,
    onSubmit: (name) => navigation.navigate("AvatarSetup", { name }),
  });
  return (
    <FormStep
      form={form}
      title="About you"
      header={<OnboardingProgress step="name" />}
      onBack={confirmSignOut}
      icon={UserRound}
      heading="What does your partner call you?"
      message="A first name or a nickname. You can change it whenever you like."
    >
      <NameField form={form} autoFocus />
    </FormStep>
  );
}
