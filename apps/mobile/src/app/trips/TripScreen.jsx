import Pencil from "lucide-react-native/icons/pencil";
import { TripMemories } from "#components/Memories/TripMemories";
import { TripBoundary } from "#components/Trip/TripBoundary";
import { TripStops } from "#components/Trip/TripStops";
import { TripCard } from "#components/Trips/TripCard";
import { IconButton } from "#components/ui/IconButton";
import { Screen } from "#components/ui/Screen";
import { useLocalDate } from "#hooks/useNow";

export default function TripScreen({ navigation, route }) {
  const { id } = route.params;
  const today = useLocalDate();
  const editTrip = () => navigation.navigate("TripEditor", { id });
  return (
    <TripBoundary id={id} title="Trip">
      {(trip) => (
        <Screen
          title="Trip"
          back
          actions={
            <IconButton icon={Pencil} label="Edit trip" onPress={editTrip} />
          }
        >
          <TripCard trip={trip} today={today} />
          <TripStops
            stops={trip.stops}
            onEdit={editTrip}
            onShare={() => navigation.navigate("TripShare", { id })}
          />
          <TripMemories tripId={id} />
        </Screen>
      )}
    </TripBoundary>
  );
}
