import { useState } from "react";
import { MemoryBoundary } from "#components/Memory/MemoryBoundary";
import { MemoryForm } from "#components/MemoryEditor/MemoryForm";
import { useLocalDate } from "#hooks/useNow";
import { useTrip } from "#hooks/useTrip";
import { createId } from "#utils/createId";
import { EMPTY_MEMORY } from "#utils/memories/overlay";

function NewMemoryForm({ tripId = null }) {
  const today = useLocalDate();
  const { trip } = useTrip(tripId);
  const [memory] = useState(() => ({
    ...EMPTY_MEMORY,
    id: createId(),
    date: trip && trip.end < today ? trip.start : today,
    tripId,
  }));
  return <MemoryForm memory={memory} isNew />;
}

export default function MemoryEditorScreen({ route }) {
  const { id, tripId } = route.params ?? {};
  return id ? (
    <MemoryBoundary id={id}>
      {(memory) => <MemoryForm memory={memory} />}
    </MemoryBoundary>
  ) : (
    <NewMemoryForm tripId={tripId} />
  );
}
