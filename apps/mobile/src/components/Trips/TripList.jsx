import MapIcon from "lucide-react-native/icons/map";
import { CoverCardSkeleton } from "#components/Record/CoverCardSkeleton";
import { GroupHeading } from "#components/Record/GroupHeading";
import { TripCard } from "#components/Trips/TripCard";
import { EmptyState } from "#components/ui/EmptyState";
import { PagedList } from "#components/ui/PagedList";
import { useLocalDate } from "#hooks/useNow";

export function TripList({ query, trips, onOpenTrip, onPlanTrip }) {
  const today = useLocalDate();

  function renderTrip({ item: trip, index }) {
    const isUpcoming = trip.start > today;
    const isFirstOfGroup =
      index === 0 || (!isUpcoming && trips[index - 1].start > today);
    return (
      <>
        {isFirstOfGroup && (
          <GroupHeading>{isUpcoming ? "Still to come" : "So far"}</GroupHeading>
        )}
        <TripCard
          trip={trip}
          today={today}
          onPress={() => onOpenTrip(trip.id)}
        />
      </>
    );
  }

  return (
    <PagedList
      query={query}
      items={trips}
      // Each card lays out a map, and three fill a screen.
      initialNumToRender={3}
      maxToRenderPerBatch={3}
      renderItem={renderTrip}
      skeleton={<CoverCardSkeleton />}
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
