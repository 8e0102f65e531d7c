import { UiProvider, useThemeFonts } from "@standpipe/ui";
import type { ReactElement } from "react";
import { AppStoreProvider } from "../../state/app-store-context";
import { RootNavigator } from "./root-navigator";

export function RootLayout(): ReactElement {
  const areFontsLoaded = useThemeFonts();
  return (
    <AppStoreProvider>
      <UiProvider>{areFontsLoaded && <RootNavigator />}</UiProvider>
    </AppStoreProvider>
  );
}
