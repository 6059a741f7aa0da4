import { registerRootComponent } from "expo";
import App from "#app/App";
import { services } from "./device/services";

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
