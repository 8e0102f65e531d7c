import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import "../global.css";
import { ServicesContext, type Services } from "./services/services";

const routeContext = require.context("../app");

// The root layout hides the splash screen once the fonts and the records are loaded.
void preventAutoHideAsync();

interface AppRootProps {
  readonly services: Services;
}

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
