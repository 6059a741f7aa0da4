import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { RecordFallback } from "#components/Record/RecordFallback";
import { useTrip } from "#hooks/useTrip";

/** Renders the screen `children(trip)`, or one titled `title` while the trip is loading or deleted. */
export function TripBoundary({ id, title, children }) {
  const { query, trip, isDeleted } = useTrip(id);
  if (trip) return children(trip);
  return (
    <RecordFallback
      screenTitle={title}
      query={query}
      isDeleted={isDeleted}
      icon={MapPinOff}
      title="This trip was deleted"
      message="Its memories are still in your diary."
    />
  );
}
