import { hasCoordinates } from "@twomorrow/rules";
import { useState } from "react";
import { PlaceNameForm } from "#components/Place/PlaceNameForm";
import { PlaceSearch } from "#components/Place/PlaceSearch";
import { Sheet } from "#components/ui/Sheet";

/** Starts by renaming `place` if it has coordinates, and otherwise by searching. */
export function PlaceSheet({ title, place, footer, onChange, onClose }) {
  const isPinned = Boolean(place) && hasCoordinates(place);
  const [pinnedPlace, setPinnedPlace] = useState(isPinned ? place : null);

  function selectPlace(selectedPlace) {
    onClose();
    onChange(selectedPlace);
  }

  return (
    <Sheet visible title={title} footer={footer} onClose={onClose}>
      {pinnedPlace ? (
        <PlaceNameForm
          place={pinnedPlace}
          onSubmit={selectPlace}
          onSearch={() => setPinnedPlace(null)}
        />
      ) : (
        <PlaceSearch
          initialText={isPinned ? "" : (place?.placeName ?? "")}
          onSelect={selectPlace}
          onPin={setPinnedPlace}
        />
      )}
    </Sheet>
  );
}
