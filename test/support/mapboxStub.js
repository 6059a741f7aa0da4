/** Runs in the map page. Implements the documented calls that the page makes, and draws nothing. */
function defineMapboxStub() {
  class MapStub {
    listeners = {};
    sources = {};
    layers = [];

    constructor(options) {
      this.options = options;
      this.bounds = options.bounds;
      window.mapStub = this;
      document.getElementById(options.container).onclick = ({ x, y }) =>
        this.listeners.click({ point: { x, y } });
      setTimeout(() => this.listeners.load());
    }
    on(type, listener) {
      this.listeners[type] = listener;
    }
    addSource(id, { data }) {
      this.sources[id] = data;
    }
    getSource(id) {
      return { setData: (data) => this.addSource(id, { data }) };
    }
    addLayer(layer) {
      this.layers.push(layer);
    }
    fitBounds(bounds) {
      this.bounds = bounds;
    }
    queryRenderedFeatures(_box, { layers }) {
      return layers
        .map((layerId) => this.layers.find(({ id }) => id === layerId))
        .flatMap(({ source }) => this.sources[source].features);
    }
  }
  window.mapboxgl = { Map: MapStub };
}

/** Answers every request to Mapbox from the browser `context` locally. */
export function stubMapbox(context, script = `(${defineMapboxStub})();`) {
  return context.route("https://api.mapbox.com/**", (route) =>
    route.fulfill(
      route.request().url().endsWith(".js")
        ? { contentType: "text/javascript", body: script }
        : { contentType: "text/css", body: "" },
    ),
  );
}
