import { UiProvider, useThemeFonts } from "@standpipe/ui";
import type { ReactElement } from "react";
import { AppStoreProvider } from "../../state/app-store-context";
import { DisplaySettingsProvider } from "../../state/display-settings-provider";
import { RootNavigator } from "./root-navigator";

export function RootLayout(): ReactElement {
  const areFontsLoaded = useThemeFonts();
  return (
    <AppStoreProvider>
      <DisplaySettingsProvider>
        <UiProvider>{areFontsLoaded && <RootNavigator />}</UiProvider>
      </DisplaySettingsProvider>
    </AppStoreProvider>
  );
}
