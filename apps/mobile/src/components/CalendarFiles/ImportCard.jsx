import FileUp from "lucide-react-native/icons/file-up";
import { useState } from "react";
import { ImportResult } from "#components/CalendarFiles/ImportResult";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { ErrorText } from "#components/ui/ErrorText";
import { SwitchRow } from "#components/ui/SwitchRow";
import { Text } from "#components/ui/Text";
import { useCalendarImport } from "#hooks/useCalendarFiles";
import { useCouple } from "#hooks/useCouple";

export function ImportCard() {
  const { partner } = useCouple();
  const {
    mutate: importFile,
    data: result,
    error,
    isPending,
    isUploading,
  } = useCalendarImport();
  const [shareTitles, setShareTitles] = useState(false);

  return (
    <>
      <Card>
        <Text variant="heading" role="heading">
          Bring your calendar in
        </Text>
        <Text className="text-muted">
          Then Ideas knows when you’re really free. Import again any time;
          nothing is added twice.
        </Text>
        <SwitchRow
          title="Share the titles"
          subtitle={
            shareTitles
              ? `${partner.name} sees what each event is called, unless you marked it private.`
              : `${partner.name} sees only “Busy”.`
          }
          value={shareTitles}
          disabled={isPending}
          onChange={setShareTitles}
        />
        <Button
          label={isUploading ? "Bringing it in…" : "Choose an .ics file"}
          icon={FileUp}
          loading={isPending}
          onPress={() => importFile({ shareTitles })}
        />
        <ErrorText>{error?.message}</ErrorText>
      </Card>
      {result && <ImportResult result={result} />}
    </>
  );
}
