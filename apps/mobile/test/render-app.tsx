import { screen } from "@testing-library/react-native";
import { getMockContext, renderRouter } from "expo-router/testing-library";
import path from "node:path";
import { createStoredValues } from "../../../dev/scenarios/stored-values";
import { ServicesContext } from "../src/services/services";
import { createFakeServices, START_TIMESTAMP } from "./fake-services";
import { advanceTimers } from "./screen-actions";

const ROUTES_DIRECTORY = path.join(__dirname, "../app");

// Loading the routes here keeps their first transform out of a test's timeout.
const routeContext = getMockContext(ROUTES_DIRECTORY);
routeContext.keys().forEach(routeContext);

/** Starts the app on `services`, and returns them. */
export async function launchApp(services, initialUrl = "/") {
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTimers();
  return services;
}

/** Returns fake services whose store has the disclaimer accepted and `updates` (RecordUpdates) applied. */
export function createSeededServices(updates = []) {
  return createFakeServices(createStoredValues(updates, START_TIMESTAMP));
}

/** Starts the app at `initialUrl` with the records that `updates` create, and returns its fake services. */
export function renderApp(initialUrl, updates = []) {
  return launchApp(createSeededServices(updates), initialUrl);
}

/** Closes the app and starts it again, keeping only what was stored. */
export async function restartApp(services, initialUrl = "/") {
  screen.unmount();
  await advanceTimers();
  await launchApp(services, initialUrl);
}
