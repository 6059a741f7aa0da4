import { useEffect, useRef, useState } from "react";
import { useServices } from "#hooks/useServices";
import { useThemeColors } from "#hooks/useThemeColors";
import { MAPBOX_PAGE } from "#utils/map/mapboxPage";

const LOAD_TIMEOUT_MS = 5000;

/** The app's side of the messages with the Mapbox page. `onFailure` must have a stable identity. */
export function useMapboxFrame({ routes, styleUrl, onOpenTrip, onFailure }) {
  const { mapboxToken } = useServices().config;
  const colors = useThemeColors();
  const frame = useRef(null);
  const [isListening, setIsListening] = useState(false);
  const [isLoaded, setIsLoaded] = useState(false);
  const content = JSON.stringify({
    accessToken: mapboxToken,
    style: styleUrl,
    colors,
    routes,
  });

  useEffect(() => {
    if (isListening) frame.current.postMessage(content);
  }, [content, isListening]);

  useEffect(() => {
    if (isLoaded) return;
    const timer = setTimeout(onFailure, LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, onFailure]);

  function handleMessage(text) {
    const { type, id } = JSON.parse(text);
    if (type === "listening") setIsListening(true);
    if (type === "loaded") setIsLoaded(true);
    if (type === "failed") onFailure();
    if (type === "openTrip" && routes.some((route) => route.id === id)) {
      onOpenTrip(id);
    }
  }

  return {
    isLoaded,
    frameProps: {
      ref: frame,
      html: MAPBOX_PAGE,
      onMessage: handleMessage,
      onFailure,
    },
  };
}
