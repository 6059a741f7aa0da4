import { registerRootComponent } from "expo";
import App from "#app/App";
import { reloadOnTimeZoneChange } from "./device/clock";
import { services } from "./device/services";

function ProductionApp() {
  return <App services={services} />;
}

reloadOnTimeZoneChange();
registerRootComponent(ProductionApp);
