import { Platform } from "react-native";

// Each widget library needs its own platform's native module at import.
export const { widget } =
  Platform.OS === "ios"
    ? require("./iosWidget.jsx")
    : require("./androidWidget.jsx");
