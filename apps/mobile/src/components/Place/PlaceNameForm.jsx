import { formatCoordinates, placeSchema } from "@twomorrow/rules";
import Search from "lucide-react-native/icons/search";
import { Button } from "#components/ui/Button";
import { FormField } from "#components/ui/FormField";
import { useFieldForm } from "#hooks/useFieldForm";

/** Renames `place` and keeps its coordinates. */
export function PlaceNameForm({ place, onSubmit, onSearch }) {
  const { fieldProps, submit } = useFieldForm({
    name: "placeName",
    schema: placeSchema,
    defaultValue: place.placeName,
    onSubmit: (placeName) => onSubmit({ ...place, placeName }),
  });
  return (
    <>
      <FormField
        {...fieldProps}
        label="Name"
        placeholder="Our picnic spot"
        hint={`Pinned at ${formatCoordinates(place)}, whatever you call it.`}
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Button label="Done" onPress={submit} />
      <Button
        label="Choose another place"
        variant="soft"
        icon={Search}
        onPress={onSearch}
      />
    </>
  );
}
