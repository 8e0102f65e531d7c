import { OverlayProvider } from "@gluestack-ui/core/overlay/creator";
import type { PropsWithChildren, ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { ConfirmationProvider } from "./overlays/confirmation";
import { SheetHost } from "./overlays/sheet-host";
import { ToastProvider } from "./overlays/toast";
import { ThemeColorsProvider } from "./theme/theme-colors";

/** Sheets render at this level, so their content can read only the contexts that are provided above it. */
export function UiProvider({ children }: PropsWithChildren): ReactElement {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeColorsProvider>
          <OverlayProvider>
            <ToastProvider>
              <ConfirmationProvider>
                <SheetHost>{children}</SheetHost>
              </ConfirmationProvider>
            </ToastProvider>
          </OverlayProvider>
        </ThemeColorsProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
