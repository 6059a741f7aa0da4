import MapIcon from "lucide-react-native/icons/map";
import { useState } from "react";
import { NextPageButton } from "#components/Record/NextPageButton";
import { Field } from "#components/ui/Field";
import { FieldButton } from "#components/ui/FieldButton";
import { ListRow } from "#components/ui/ListRow";
import { Sheet } from "#components/ui/Sheet";
import { useTrip } from "#hooks/useTrip";
import { useTrips } from "#hooks/useTrips";
import { formatDateRange } from "#utils/format";

/** `value` is a trip id or null. Hidden while the couple has no trips. */
export function TripField({ label, value, onChange }) {
  const { query, trips } = useTrips();
  const { trip } = useTrip(value);
  const [isOpen, setIsOpen] = useState(false);

  function selectTrip(id) {
    setIsOpen(false);
    onChange(id);
  }

  if (trips.length === 0) return null;
  return (
    <Field label={label}>
      <FieldButton
        label={label}
        text={trip?.title}
        placeholder="Link to a trip"
        icon={MapIcon}
        onPress={() => setIsOpen(true)}
        onClear={() => onChange(null)}
      />
      <Sheet
        visible={isOpen}
        title="Link to a trip"
        onClose={() => setIsOpen(false)}
      >
        {trips.map(({ id, title, start, end }) => (
          <ListRow
            key={id}
            icon={MapIcon}
            title={title}
            subtitle={formatDateRange(start, end)}
            onPress={() => selectTrip(id)}
          />
        ))}
        <NextPageButton query={query} label="Show earlier trips" />
      </Sheet>
    </Field>
  );
}
