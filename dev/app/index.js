import "@expo/metro-runtime";
import App from "@twomorrow/mobile/App";
import { registerRootComponent } from "expo";
import { use } from "react";
import { createServices } from "./services.js";

const pendingServices = createServices(new URLSearchParams(location.search));

function DevApp() {
  return <App services={use(pendingServices)} />;
}

registerRootComponent(DevApp);
