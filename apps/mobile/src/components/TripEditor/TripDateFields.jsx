import { DateField } from "#components/ui/DateField";
import { FormField } from "#components/ui/FormField";

export function TripDateFields({ form }) {
  const { control, formState, getValues, setValue, watch } = form;

  // Setting `end` again also validates it against the new `start`.
  function handleStartChange(date) {
    const options = {
      shouldDirty: true,
      shouldValidate: formState.isSubmitted,
    };
    setValue("start", date, options);
    setValue("end", getValues("end") ?? date, options);
  }

  return (
    <>
      <FormField
        control={control}
        name="start"
        as={DateField}
        label="First day"
        onChange={handleStartChange}
      />
      <FormField
        control={control}
        name="end"
        as={DateField}
        label="Last day"
        min={watch("start") ?? undefined}
      />
    </>
  );
}
