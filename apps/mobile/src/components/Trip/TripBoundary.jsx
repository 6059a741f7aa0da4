import { useNavigation } from "@react-navigation/native";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { EmptyState } from "#components/ui/EmptyState";
import { QueryFallback } from "#components/ui/QueryFallback";
import { Screen } from "#components/ui/Screen";
import { useTrip } from "#hooks/useTrip";

/** Renders the screen `children(trip)`, or one titled `title` while the trip is loading or deleted. */
export function TripBoundary({ id, title, children }) {
  const navigation = useNavigation();
  const { query, trip, isDeleted } = useTrip(id);
  if (trip) return children(trip);
  return (
    <Screen title={title} back>
      {isDeleted ? (
        <EmptyState
          icon={MapPinOff}
          title="This trip was deleted"
          message="Its memories are still in your diary."
          actionLabel="See your trips"
          onAction={() => navigation.popTo("Tabs", { screen: "Trips" })}
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
