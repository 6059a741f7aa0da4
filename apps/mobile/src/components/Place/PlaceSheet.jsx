import { hasCoordinates } from "@twomorrow/rules";
import { useRef, useState } from "react";
import { PlaceNameForm } from "#components/Place/PlaceNameForm";
import { PlaceSearch } from "#components/Place/PlaceSearch";
import { Sheet } from "#components/ui/Sheet";

/** Starts by renaming `place` if it has coordinates, and otherwise by searching. */
export function PlaceSheet({ title, place, footer, onChange, onClose }) {
  const isPinned = Boolean(place) && hasCoordinates(place);
  const [pinnedPlace, setPinnedPlace] = useState(isPinned ? place : null);
  const searchInput = useRef(null);

  function selectPlace(selectedPlace) {
    onClose();
    onChange(selectedPlace);
  }

  return (
    <Sheet
      visible
      title={title}
      footer={pinnedPlace && footer}
      // Focusing any earlier would scroll to the field while it is still off screen.
      onOpen={() => searchInput.current?.focus()}
      onClose={onClose}
    >
      {pinnedPlace ? (
        <PlaceNameForm
          place={pinnedPlace}
          onSubmit={selectPlace}
          onSearch={() => setPinnedPlace(null)}
        />
      ) : (
        <PlaceSearch
          ref={searchInput}
          autoFocus={isPinned}
          initialText={isPinned ? "" : (place?.placeName ?? "")}
          footer={footer}
          onSelect={selectPlace}
          onPin={setPinnedPlace}
        />
      )}
    </Sheet>
  );
}
