import { captureRef } from "react-native-view-shot";

/** A browser has no temporary files, so the image is a data URI. */
export function captureView(viewRef) {
  return captureRef(viewRef, { format: "png", result: "data-uri" });
}
