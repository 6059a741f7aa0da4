import {
  fireEvent,
  render,
  screen,
  waitFor,
} from "@testing-library/react-native";
import { createRef } from "react";
import { Linking, NativeModules, Platform } from "react-native";
import { dispatchCommand } from "react-native/Libraries/ReactNative/RendererProxy";
import { captureView } from "../../device/captureView";
import { location } from "../../device/location";
import { MapFrame } from "../../device/MapFrame";

// Only the native side is replaced, so each library's own JavaScript runs.
jest.mock("expo-location/build/ExpoLocation", () => ({
  getCurrentPositionAsync: async () => ({
    coords: { latitude: 42.1, longitude: 12.18, accuracy: 5 },
    timestamp: 0,
  }),
}));
jest.mock("react-native-webview/lib/NativeRNCWebViewModule", () => ({
  shouldStartLoadWithLockIdentifier() {},
}));
jest.mock("react-native/Libraries/ReactNative/RendererProxy", () => ({
  ...jest.requireActual("react-native/Libraries/ReactNative/RendererProxy"),
  dispatchCommand: jest.fn(),
}));

function renderFrame() {
  const props = {
    ref: createRef(),
    onMessage: jest.fn(),
    onFailure: jest.fn(),
  };
  render(<MapFrame html="<p>Map</p>" {...props} />);
  return { ...props, nativeView: screen.UNSAFE_getByType("RNCWebView") };
}

test("getPosition returns the native fix as lat and lng", async () => {
  expect(await location.getPosition()).toEqual({ lat: 42.1, lng: 12.18 });
});

test("captureView writes a PNG to a temporary file", async () => {
  const viewTag = 7;
  const { captureRef } = NativeModules.RNViewShot;
  captureRef.mockResolvedValue("/cache/capture.png");

  expect(await captureView({ current: viewTag })).toBe("/cache/capture.png");
  expect(captureRef).toHaveBeenCalledWith(
    viewTag,
    expect.objectContaining({ format: "png", result: "tmpfile" }),
  );
});

test("the page has an https origin", () => {
  const { nativeView } = renderFrame();

  expect(nativeView.props.newSource).toMatchObject({
    html: "<p>Map</p>",
    baseUrl: "https://twomorrow.invalid/",
  });
});

test("the app's message reaches the native view", () => {
  const { ref } = renderFrame();

  ref.current.postMessage("hello");

  expect(dispatchCommand).toHaveBeenCalledWith(
    expect.anything(),
    "postMessage",
    ["hello"],
  );
});

test("the page's message reaches the app as text", () => {
  const { nativeView, onMessage } = renderFrame();

  fireEvent(nativeView, "message", { nativeEvent: { data: "hello" } });

  expect(onMessage).toHaveBeenCalledWith("hello");
});

test("a terminated web process is a failure", () => {
  const { nativeView, onFailure } = renderFrame();
  const eventName = Platform.select({
    ios: "contentProcessDidTerminate",
    android: "renderProcessGone",
  });

  fireEvent(nativeView, eventName, { nativeEvent: {} });

  expect(onFailure).toHaveBeenCalledTimes(1);
});

test("an attribution link opens in the system browser", async () => {
  const url = "https://maps.example/about";
  const { nativeView } = renderFrame();

  fireEvent(nativeView, "shouldStartLoadWithRequest", {
    nativeEvent: { url, lockIdentifier: 1 },
  });

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(url));
});
