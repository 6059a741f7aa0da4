import { View } from "react-native";
import { RouteDrawing } from "#components/RouteDrawing/RouteDrawing";
import { Spinner } from "#components/ui/Spinner";
import { useMapboxFrame } from "#hooks/useMapboxFrame";
import { useServices } from "#hooks/useServices";
import { useTw } from "#hooks/useTw";

/** Our own drawing covers the frame until Mapbox has loaded. */
export function MapboxMap({ routes, styleUrl, onOpenTrip, onFailure }) {
  const tw = useTw();
  const { MapFrame } = useServices();
  const { isLoaded, frameProps } = useMapboxFrame({
    routes,
    styleUrl,
    onOpenTrip,
    onFailure,
  });
  return (
    <View
      style={tw(
        "mx-4 mb-4 mt-1 flex-1 overflow-hidden rounded-card border border-line",
      )}
    >
      <MapFrame {...frameProps} />
      {!isLoaded && (
        <>
          <RouteDrawing
            routes={routes}
            label="Map of your trips"
            className="absolute inset-0"
          />
          <Spinner
            aria-label="Loading the detailed map"
            style={tw("absolute right-4 top-4")}
          />
        </>
      )}
    </View>
  );
}
