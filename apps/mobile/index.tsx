import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { AppRoot } from "./src/app-root";
import { deviceServices } from "./src/services/device/device-services";

function ProductionApp(): ReactElement {
  return <AppRoot services={deviceServices} />;
}

registerRootComponent(ProductionApp);
