import {
  createQuantityFormatter,
  type DisplaySettings,
  type QuantityFormatter,
  type UnitSystem,
} from "@standpipe/engine";
import { useRequiredContext } from "@standpipe/ui";
import { createContext, useMemo } from "react";
import { type Settings } from "../storage/schemas/settings";
import { useAppState } from "./app-store-context";
import { getSettings } from "./settings";

export function useSettings(): Settings {
  return useAppState(({ records }) => getSettings(records));
}

export function useIsDisclaimerAccepted(): boolean {
  return useAppState(
    ({ records, isDisclaimerDismissed }) =>
      isDisclaimerDismissed || getSettings(records).disclaimerAcceptedAt !== undefined,
  );
}

export const DisplaySettingsContext = createContext<DisplaySettings | undefined>(undefined);

export function useDisplaySettings(): DisplaySettings {
  return useRequiredContext(DisplaySettingsContext, "DisplaySettingsProvider");
}

/** Returns the formatter that shows values of `unitSystem` in the user's display units. */
export function useQuantityFormatter(unitSystem: UnitSystem): QuantityFormatter {
  const display = useDisplaySettings();
  return useMemo(() => createQuantityFormatter(unitSystem, display), [unitSystem, display]);
}
