import { useState } from "react";
import { MemoryFallback } from "#components/Memory/MemoryFallback";
import { MemoryForm } from "#components/MemoryEditor/MemoryForm";
import { useMemory } from "#hooks/useMemory";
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

function ExistingMemoryForm({ id }) {
  const { query, memory, isPurged } = useMemory(id);
  if (!memory) return <MemoryFallback query={query} isPurged={isPurged} />;
  return <MemoryForm memory={memory} />;
}

export default function MemoryEditorScreen({ route }) {
  const { id, tripId } = route.params ?? {};
  return id ? (
    <ExistingMemoryForm id={id} />
  ) : (
    <NewMemoryForm tripId={tripId} />
  );
}
