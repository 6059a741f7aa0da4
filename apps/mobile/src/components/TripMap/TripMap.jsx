import { useCallback, useMemo, useState } from "react";
import { useColorScheme } from "react-native";
import { MapboxMap } from "#components/TripMap/MapboxMap";
import { StopsOverview } from "#components/TripMap/StopsOverview";
import { useAllPages } from "#hooks/useAllPages";
import { useIsOnline } from "#hooks/useIsOnline";
import { useServices } from "#hooks/useServices";
import { buildRoutes } from "#utils/map/routes";

const LIGHT_STYLE_URL = "mapbox://styles/mapbox/light-v11";
const DARK_STYLE_URL = "mapbox://styles/mapbox/dark-v11";

/** Every trip on Mapbox, or as a drawing with the stops list when Mapbox is unavailable. */
export function TripMap({ query, trips, onOpenTrip }) {
  const { mapboxToken } = useServices().config;
  const isOnline = useIsOnline();
  const styleUrl =
    useColorScheme() === "dark" ? DARK_STYLE_URL : LIGHT_STYLE_URL;
  const routes = useMemo(() => buildRoutes(trips), [trips]);
  const [hasFailed, setHasFailed] = useState(false);
  const handleFailure = useCallback(() => setHasFailed(true), []);
  useAllPages(query);

  const canLoadMapbox = Boolean(mapboxToken) && isOnline && routes.length > 0;
  if (canLoadMapbox && !hasFailed) {
    return (
      <MapboxMap
        key={styleUrl}
        routes={routes}
        styleUrl={styleUrl}
        onOpenTrip={onOpenTrip}
        onFailure={handleFailure}
      />
    );
  }
  return (
    <StopsOverview
      query={query}
      trips={trips}
      routes={routes}
      onOpenTrip={onOpenTrip}
      onRetry={canLoadMapbox ? () => setHasFailed(false) : undefined}
    />
  );
}
