import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { PlaceSheet } from "#components/Place/PlaceSheet";
import { Field } from "#components/ui/Field";
import { FieldButton } from "#components/ui/FieldButton";

/** `value` is `{ placeName, lat, lng }` or null. */
export function PlaceField({ label, value, onChange, error, hint }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} error={error} hint={hint}>
      <FieldButton
        label={label}
        text={value?.placeName}
        placeholder="Add a place"
        icon={MapPin}
        invalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <PlaceSheet
          title={label}
          place={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
