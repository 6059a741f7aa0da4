import CloudSun from "lucide-react-native/icons/cloud-sun";
import { useState } from "react";
import { MoodConsent } from "#components/QuestionSettings/MoodConsent";
import { Sheet } from "#components/ui/Sheet";
import { SwitchRow } from "#components/ui/SwitchRow";
import { useMoodOptIn, usePreferences } from "#hooks/usePreferences";
import { showErrorToast, showToast } from "#utils/toasts";

export function MoodOptInRow() {
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const { preferences } = usePreferences();
  const optOut = useMoodOptIn({
    onSuccess: () => showToast("Check-ins are off, and yours are deleted."),
    onError: showErrorToast,
  });
  const closeConsent = () => setIsConsentOpen(false);

  return (
    <>
      <SwitchRow
        icon={CloudSun}
        title="Mood check-in"
        subtitle="Gentler questions on low days"
        value={preferences?.sensitiveOptIn ?? false}
        disabled={!preferences || optOut.isPending}
        onChange={(isOn) =>
          isOn ? setIsConsentOpen(true) : optOut.mutate(false)
        }
      />
      <Sheet
        visible={isConsentOpen}
        title="Before you turn it on"
        onClose={closeConsent}
      >
        <MoodConsent onDone={closeConsent} />
      </Sheet>
    </>
  );
}
