import BookHeart from "lucide-react-native/icons/book-heart";
import { EmptyState } from "#components/ui/EmptyState";
import { QueryFallback } from "#components/ui/QueryFallback";
import { Screen } from "#components/ui/Screen";

/** The screen for a `useMemory` result that has no memory. */
export function MemoryFallback({ query, isPurged }) {
  return (
    <Screen title="Memory" back>
      {isPurged ? (
        <EmptyState
          icon={BookHeart}
          title="This memory is gone"
          message="It’s no longer in your diary or in Recently deleted."
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
