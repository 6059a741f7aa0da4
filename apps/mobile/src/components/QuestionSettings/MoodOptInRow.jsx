import CloudSun from "lucide-react-native/icons/cloud-sun";
import { useState } from "react";
import { MoodConsent } from "#components/QuestionSettings/MoodConsent";
import { Button } from "#components/ui/Button";
import { ListRow } from "#components/ui/ListRow";
import { Sheet } from "#components/ui/Sheet";
import { SwitchRow } from "#components/ui/SwitchRow";
import { useMoodOptIn, usePreferences } from "#hooks/usePreferences";
import { showErrorToast, showToast } from "#utils/toasts";

const ROW_PROPS = {
  icon: CloudSun,
  title: "Mood check-in",
  subtitle: "Gentler questions on low days",
};

/** Has no switch, because one in the off position would misreport a consent that is unknown. */
function UnloadedRow({ query }) {
  return (
    <ListRow
      {...ROW_PROPS}
      loading={query.isFetching}
      value={query.isPaused && "Offline"}
      trailing={
        query.isError && (
          <Button
            label="Retry"
            variant="ghost"
            small
            onPress={() => query.refetch()}
          />
        )
      }
    />
  );
}

export function MoodOptInRow() {
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const { query, preferences } = usePreferences();
  const optOut = useMoodOptIn({
    onSuccess: () => showToast("Check-ins are off, and yours are deleted."),
    onError: showErrorToast,
  });
  const closeConsent = () => setIsConsentOpen(false);

  if (!preferences) return <UnloadedRow query={query} />;
  return (
    <>
      <SwitchRow
        {...ROW_PROPS}
        value={preferences.sensitiveOptIn}
        disabled={optOut.isPending}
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
