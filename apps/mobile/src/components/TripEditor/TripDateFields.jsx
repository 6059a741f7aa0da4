import { useController } from "react-hook-form";
import { DateField } from "#components/ui/DateField";

export function TripDateFields({ control }) {
  const start = useController({
    control,
    name: "start",
    rules: { deps: "end" },
  });
  const end = useController({ control, name: "end" });

  function handleStartChange(date) {
    start.field.onChange(date);
    if (!end.field.value) end.field.onChange(date);
  }

  return (
    <>
      <DateField
        label="First day"
        value={start.field.value}
        onChange={handleStartChange}
        error={start.fieldState.error?.message}
      />
      <DateField
        label="Last day"
        min={start.field.value ?? undefined}
        value={end.field.value}
        onChange={end.field.onChange}
        error={end.fieldState.error?.message}
      />
    </>
  );
}
