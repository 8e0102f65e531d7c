import type { Services } from "@standpipe/mobile/src/services/services";
import { AccessibilityInfo, TextInput } from "react-native";
import { createScenarioServices } from "../scenarios/scenarios";
import { BrowserDateTimePicker } from "./browser-date-time-picker";
import { browserPdfService } from "./browser-pdf-service";
import { enlargeText } from "./large-text";

/** Replaces the services that a browser lacks. `?scenario=` replaces the stored data, in memory only. */
export function createBrowserServices(deviceServices: Services): Services {
  // BottomSheetTextInput calls this on blur, and react-native-web has only its deprecated predecessor.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  // A browser cannot detect a screen reader, and react-native-web always reports one.
  Object.assign(AccessibilityInfo, {
    isScreenReaderEnabled: async () => false,
    addEventListener: () => ({ remove: () => undefined }),
  });

  const parameters = new URLSearchParams(window.location.search);
  if (parameters.has("largeText")) enlargeText();

  return {
    ...deviceServices,
    pdf: browserPdfService,
    playHaptic: () => undefined,
    keepScreenAwake: () => () => undefined,
    DateTimePicker: BrowserDateTimePicker,
    ...createScenarioServices(parameters),
  };
}
