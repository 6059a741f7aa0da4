const MAPBOX_URL = "https://api.mapbox.com/mapbox-gl-js/v3.15.0/mapbox-gl";

// A string, because Hermes keeps no function source to serialize.
const PAGE_SCRIPT = `
const TAP_RADIUS = 22;
const FIT_OPTIONS = { padding: 56, maxZoom: 9 };
const FONT = ["DIN Pro Bold", "Arial Unicode MS Bold"];
let map;
let routes = [];
let isLoaded = false;

function sendMessage(message) {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function buildFeature(type, coordinates, properties) {
  return { type: "Feature", geometry: { type, coordinates }, properties };
}

function buildFeatureCollection() {
  const features = routes.flatMap(({ id: tripId, stops }) => {
    const positions = stops.map(({ lng, lat }) => [lng, lat]);
    const points = stops.map(({ placeName }, index) =>
      buildFeature("Point", positions[index], { tripId, placeName }));
    if (stops.length === 1) return points;
    return [buildFeature("LineString", positions, { tripId }), ...points];
  });
  return { type: "FeatureCollection", features };
}

function getBounds() {
  const stops = routes.flatMap((route) => route.stops);
  return [Math.min, Math.max].map((pick) => [
    pick(...stops.map(({ lng }) => lng)),
    pick(...stops.map(({ lat }) => lat)),
  ]);
}

function addLayers(colors) {
  const source = "trips";
  const filter = ["has", "placeName"];
  map.addSource(source, { type: "geojson", data: buildFeatureCollection() });
  map.addLayer({
    id: "legs", type: "line", source,
    layout: { "line-cap": "round", "line-join": "round" },
    paint: { "line-color": colors.brand, "line-width": 3 },
  });
  map.addLayer({
    id: "stops", type: "circle", source, filter,
    paint: {
      "circle-radius": 7, "circle-color": colors.magenta,
      "circle-stroke-width": 2, "circle-stroke-color": colors.white,
    },
  });
  map.addLayer({
    id: "names", type: "symbol", source, filter,
    layout: {
      "text-field": ["get", "placeName"], "text-font": FONT, "text-size": 14,
      "text-variable-anchor": ["left", "right", "top", "bottom"], "text-radial-offset": 0.9,
    },
    paint: { "text-color": colors.ink, "text-halo-color": colors.surface, "text-halo-width": 1.5 },
  });
}

function handleClick({ point: { x, y } }) {
  const box = [[x - TAP_RADIUS, y - TAP_RADIUS], [x + TAP_RADIUS, y + TAP_RADIUS]];
  const [feature] = map.queryRenderedFeatures(box, { layers: ["names", "stops", "legs"] });
  if (feature) sendMessage({ type: "openTrip", id: feature.properties.tripId });
}

function createMap({ accessToken, style, colors }) {
  map = new mapboxgl.Map({
    container: "map", accessToken, style, projection: "mercator",
    bounds: getBounds(), fitBoundsOptions: FIT_OPTIONS, performanceMetricsCollection: false,
  });
  map.on("load", () => {
    addLayers(colors);
    map.on("click", handleClick);
    isLoaded = true;
    sendMessage({ type: "loaded" });
  });
  map.on("error", () => {
    // After the load, an error is one missing tile.
    if (!isLoaded) sendMessage({ type: "failed" });
  });
}

function updateMap() {
  if (isLoaded) map.getSource("trips").setData(buildFeatureCollection());
  map.fitBounds(getBounds(), FIT_OPTIONS);
}

function handleMessage(event) {
  try {
    const message = JSON.parse(event.data);
    routes = message.routes;
    if (map) updateMap();
    else createMap(message);
  } catch {
    // The library did not download, WebGL is missing or the token is malformed.
    sendMessage({ type: "failed" });
  }
}

// iOS dispatches the app's messages on window, and Android on document.
window.addEventListener("message", handleMessage);
document.addEventListener("message", handleMessage);
sendMessage({ type: "listening" });
`;

/**
 * The page is constant: the token and every place name reach it as a JSON message,
 * `{ accessToken, style, colors, routes }`. It sends "listening", "loaded", "failed" and "openTrip".
 */
export const MAPBOX_PAGE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Map of your trips</title>
  <link rel="stylesheet" href="${MAPBOX_URL}.css">
  <style>html, body, #map { height: 100%; margin: 0; }</style>
</head>
<body>
  <div id="map"></div>
  <script src="${MAPBOX_URL}.js"></script>
  <script>${PAGE_SCRIPT}</script>
</body>
</html>`;
