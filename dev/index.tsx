import { AppRoot } from "@standpipe/mobile/src/app-root";
import { deviceServices } from "@standpipe/mobile/src/services/device/device-services";
import { registerRootComponent } from "expo";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { createBrowserServices } from "./browser-services/browser-services";
import { isDesktopWindow, PhoneFrame } from "./phone-frame";

const isBrowser = Platform.OS === "web";
const services = isBrowser ? createBrowserServices(deviceServices) : deviceServices;

function DevelopmentApp(): ReactElement {
  return isBrowser && isDesktopWindow() ? <PhoneFrame /> : <AppRoot services={services} />;
}

registerRootComponent(DevelopmentApp);
