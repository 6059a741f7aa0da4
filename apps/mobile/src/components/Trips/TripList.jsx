import MapIcon from "lucide-react-native/icons/map";
import { TripCard } from "#components/Trips/TripCard";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { useLocalDate } from "#hooks/useNow";

export function TripList({ query, trips, onOpenTrip, onPlanTrip }) {
  const today = useLocalDate();
  return (
    <PagedList
      query={query}
      items={trips}
      // Each card lays out a map, and three fill a screen.
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      renderItem={({ item }) => (
        <TripCard
          trip={item}
          today={today}
          onPress={() => onOpenTrip(item.id)}
        />
      )}
      empty={
        <EmptyState
          icon={MapIcon}
          title="Where to, you two?"
          message="Plan the next trip or add one you loved. We’ll draw the route."
          actionLabel="Plan your first trip"
          onAction={onPlanTrip}
        />
      }
    />
  );
}
