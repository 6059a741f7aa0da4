import { captureRef } from "react-native-view-shot";

export function captureView(viewRef) {
  return captureRef(viewRef, { format: "png", result: "tmpfile" });
}
