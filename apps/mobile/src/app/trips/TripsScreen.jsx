import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { TripMap } from "#components/TripMap/TripMap";
import { TripList } from "#components/Trips/TripList";
import { IconButton } from "#components/ui/IconButton";
import { Screen } from "#components/ui/Screen";
import { SegmentedControl } from "#components/ui/SegmentedControl";
import { useTrips } from "#hooks/useTrips";

const VIEWS = [
  { value: "list", label: "List" },
  { value: "map", label: "Map" },
];

export default function TripsScreen({ navigation }) {
  const { query, trips } = useTrips();
  const [view, setView] = useState("list");
  const hasTrips = trips.length > 0;
  const openTrip = (id) => navigation.navigate("Trip", { id });
  const planTrip = () => navigation.navigate("TripEditor");

  return (
    <Screen
      title="Trips"
      scroll={false}
      refreshing={query.isRefetching}
      actions={<IconButton icon={Plus} label="New trip" onPress={planTrip} />}
      header={
        hasTrips && (
          <SegmentedControl
            label="View"
            options={VIEWS}
            value={view}
            onChange={setView}
          />
        )
      }
    >
      {hasTrips && view === "map" ? (
        <TripMap query={query} trips={trips} onOpenTrip={openTrip} />
      ) : (
        <TripList
          query={query}
          trips={trips}
          onOpenTrip={openTrip}
          onPlanTrip={planTrip}
        />
      )}
    </Screen>
  );
}
