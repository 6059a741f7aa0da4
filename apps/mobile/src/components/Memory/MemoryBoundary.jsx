import BookHeart from "lucide-react-native/icons/book-heart";
import { RecordFallback } from "#components/Record/RecordFallback";
import { useMemory } from "#hooks/useMemory";

/** Renders the screen `children(memory, query)`, or one that says why it cannot. */
export function MemoryBoundary({ id, children }) {
  const { query, memory, isPurged } = useMemory(id);
  if (memory) return children(memory, query);
  return (
    <RecordFallback
      screenTitle="Memory"
      query={query}
      isDeleted={isPurged}
      icon={BookHeart}
      title="This memory is gone"
      message="It’s no longer in your diary or in Recently deleted."
    />
  );
}
