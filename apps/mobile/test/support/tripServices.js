import { createElement, useImperativeHandle } from "react";
import { View } from "react-native";

/** The frame is found by its test id "map-frame"; `MapFrame.postMessage` records what the app sends. */
function createMapFrame() {
  const postMessage = jest.fn();
  function MapFrame({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ postMessage }));
    return createElement(View, { testID: "map-frame", ...props });
  }
  return Object.assign(MapFrame, { postMessage });
}

export function createTripServices() {
  return {
    captureView: jest.fn(async () => "/cache/capture.png"),
    location: {
      getPosition: jest.fn(async () => ({ lat: 42.10273, lng: 12.17561 })),
    },
    MapFrame: createMapFrame(),
  };
}
