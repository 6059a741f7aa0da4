import { Button } from "#components/ui/Button";
import { DateField } from "#components/ui/DateField";
import { FormField } from "#components/ui/FormField";
import { TimeField } from "#components/ui/TimeField";
import { useCountdownForm } from "#hooks/useCountdownForm";
import { useLocalDate } from "#hooks/useNow";

export function CountdownForm({ meetAt, onDone }) {
  const localDate = useLocalDate();
  const { control, isPending, saveCountdown, removeCountdown } =
    useCountdownForm(meetAt, { onDone });
  return (
    <>
      <FormField
        control={control}
        name="date"
        as={DateField}
        label="Day"
        min={localDate}
      />
      <FormField
        control={control}
        name="time"
        as={TimeField}
        label="Time"
        hint="In your time. You’ll both see the countdown."
      />
      <Button
        label="Save countdown"
        loading={isPending}
        onPress={saveCountdown}
      />
      {meetAt && (
        <Button
          label="Remove countdown"
          variant="ghost"
          disabled={isPending}
          onPress={removeCountdown}
        />
      )}
    </>
  );
}
