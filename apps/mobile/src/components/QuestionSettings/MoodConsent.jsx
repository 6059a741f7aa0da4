import CloudSun from "lucide-react-native/icons/cloud-sun";
import EyeOff from "lucide-react-native/icons/eye-off";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { Button } from "#components/ui/Button";
import { ErrorText } from "#components/ui/ErrorText";
import { ListRow } from "#components/ui/ListRow";
import { useCouple } from "#hooks/useCouple";
import { useMoodOptIn } from "#hooks/usePreferences";

export function MoodConsent({ onDone }) {
  const { partner } = useCouple();
  const { mutate, isPending, error } = useMoodOptIn({ onSuccess: onDone });
  return (
    <>
      <ListRow
        icon={CloudSun}
        title="It has one use"
        subtitle="When you’re feeling low, you both get gentler questions for two days."
      />
      <ListRow
        icon={EyeOff}
        title="It stays yours"
        subtitle={`${partner.name} never sees your mood, or that you check in.`}
      />
      <ListRow
        icon={ShieldCheck}
        title="No history"
        subtitle="We keep only your latest check-in. Turning this off deletes it."
      />
      <ErrorText>{error?.message}</ErrorText>
      <Button
        label="Turn on check-ins"
        loading={isPending}
        onPress={() => mutate(true)}
      />
    </>
  );
}
