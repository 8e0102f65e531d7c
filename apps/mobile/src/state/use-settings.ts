import {
  createQuantityFormatter,
  resolveUnits,
  type DisplaySettings,
  type QuantityFormatter,
  type UnitSystem,
} from "@standpipe/engine";
import { useMemo } from "react";
import { type Settings } from "../storage/schemas/settings";
import { useAppState } from "./app-store-context";
import { getSettings, getUnitSelection } from "./settings";

export function useSettings(): Settings {
  return useAppState(({ records }) => getSettings(records));
}

export function useIsDisclaimerAccepted(): boolean {
  return useAppState(
    ({ records, isDisclaimerDismissed }) =>
      isDisclaimerDismissed || getSettings(records).disclaimerAcceptedAt !== undefined,
  );
}

export function useDisplaySettings(): DisplaySettings {
  const settings = useSettings();
  return useMemo(() => ({ units: resolveUnits(getUnitSelection(settings)), decimals: settings.decimals }), [settings]);
}

/** Returns the formatter that shows values of `unitSystem` in the user's display units. */
export function useQuantityFormatter(unitSystem: UnitSystem): QuantityFormatter {
  const display = useDisplaySettings();
  return useMemo(() => createQuantityFormatter(unitSystem, display), [unitSystem, display]);
}
