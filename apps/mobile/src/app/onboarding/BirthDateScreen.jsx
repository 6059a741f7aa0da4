import Cake from "lucide-react-native/icons/cake";
import { AdultsOnlyNotice } from "#components/Onboarding/AdultsOnlyNotice";
import { FormStep } from "#components/Onboarding/FormStep";
import { OnboardingProgress } from "#components/Onboarding/OnboardingProgress";
import { DateField } from "#components/ui/DateField";
import { FormField } from "#components/ui/FormField";
import { useBirthDateForm } from "#hooks/useBirthDateForm";
import { useConfirmedSignOut } from "#hooks/useConfirmedSignOut";
import { useLocalDate } from "#hooks/useNow";

const EARLIEST_BIRTH_DATE = "1910-01-01";
const TYPICAL_AGE = 28;

export default function BirthDateScreen() {
  const today = useLocalDate();
  const confirmSignOut = useConfirmedSignOut();
  const { form, underAgeDate, clearUnderAgeDate } = useBirthDateForm();

  if (underAgeDate)
    return (
      <AdultsOnlyNotice
        birthDate={underAgeDate}
        onCorrect={clearUnderAgeDate}
      />
    );
  return (
    <FormStep
      form={form}
      title="About you"
      header={<OnboardingProgress step="birthDate" />}
      onBack={confirmSignOut}
      icon={Cake}
      heading="When were you born?"
      message="Twomorrow is for adults, so we check your age. You may also get a birthday question."
    >
      <FormField
        {...form.fieldProps}
        as={DateField}
        label="Date of birth"
        min={EARLIEST_BIRTH_DATE}
        max={today}
        initialDate={`${parseInt(today, 10) - TYPICAL_AGE}-01-01`}
        startWithYear
      />
    </FormStep>
  );
}
