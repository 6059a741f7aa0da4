import { View } from "react-native";
import { RouteDrawing } from "#components/RouteDrawing/RouteDrawing";
import { Spinner } from "#components/ui/Spinner";
import { Text } from "#components/ui/Text";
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
        "mx-4 mb-4 mt-1 flex-1 overflow-hidden rounded-card border border-line bg-sea",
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
          <View
            style={tw(
              "absolute top-2 flex-row items-center gap-2 self-center rounded-full border border-line bg-surface py-1 pl-1.5 pr-3",
            )}
          >
            <Spinner aria-hidden />
            <Text className="font-bold text-label text-muted">
              Loading the full map
            </Text>
          </View>
        </>
      )}
    </View>
  );
}
