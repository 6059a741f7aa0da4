import { TripBoundary } from "#components/Trip/TripBoundary";
import { TripEditor } from "#components/TripEditor/TripEditor";

export default function TripEditorScreen({ route }) {
  const id = route.params?.id;
  if (!id) return <TripEditor />;
  return (
    <TripBoundary id={id} title="Edit trip">
      {(trip) => <TripEditor trip={trip} />}
    </TripBoundary>
  );
}
